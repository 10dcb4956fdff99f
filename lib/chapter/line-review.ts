import type { Schema } from '@/lib/api/api-request';

import type { ChapterPage, LineCorrection } from './types';

export type PendingLine = Schema<'UncertainLine'> & {
  key: string;
  pageId: string;
  pageNumber: number;
  imageUrl: string | null;
};

export type LineDecision = { action: 'keep' | 'discard'; text: string };

/** The student's decisions, by the key of their line. */
export type LineDecisions = Partial<Record<string, LineDecision>>;

export function listPendingLines(pages: readonly ChapterPage[]): PendingLine[] {
  return pages.flatMap((page, pageIndex) =>
    page.uncertain_lines.map((line) => ({
      ...line,
      key: `${page.id}.${line.index}`,
      pageId: page.id,
      pageNumber: pageIndex + 1,
      imageUrl: page.image_url,
    })),
  );
}

/** A line without a decision gets no correction, so it stays out of the cards. */
export function buildCorrections(
  lines: readonly PendingLine[],
  decisions: LineDecisions,
): LineCorrection[] {
  return lines.flatMap(({ key, pageId, index }) => {
    const decision = decisions[key];
    if (!decision) return [];
    return { page_id: pageId, index, text: decision.action === 'keep' ? decision.text : '' };
  });
}
