/** Invalidating `all` refreshes every list and sheet, after a change that can show in any of them. */
export const libraryKeys = {
  all: ['library'],
  searches: ['library', 'search'],
  ownSheets: ['library', 'own-sheets'],
  blockedAuthors: ['library', 'blocked-authors'],
  getSheetKey: (sheetId: string): string[] => ['library', 'sheet', sheetId],
  getCommentsKey: (sheetId: string): string[] => ['library', 'comments', sheetId],
};
