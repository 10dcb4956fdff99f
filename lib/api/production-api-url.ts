/** Returns the API address of a release build. Tokens and children's data never travel in clear. */
export function parseProductionApiUrl(apiUrl: unknown): string {
  if (typeof apiUrl !== 'string' || !/^https:\/\/[^\s/]+/i.test(apiUrl)) {
    throw new Error(`BUVARD_API_URL must be an https:// address, got ${JSON.stringify(apiUrl)}`);
  }
  return apiUrl;
}
