import type { Schema } from '@/lib/api/api-request';
import { randomUUID } from 'node:crypto';

import type { SeedAccount } from './create-account';
import { PENDING_SHEET, PUBLISHED_SHEETS, REJECTED_SHEET, type DemoSheet } from './demo-sheets';

const COMMENTS = [
  'Merci, j’ai enfin compris !',
  'Tu aurais un deuxième exemple, un peu plus dur ?',
];

/** Returns the id of a new pending sheet. */
export async function submitSheet(author: SeedAccount, sheet: DemoSheet): Promise<string> {
  const id = randomUUID();
  await author.api.request('post', '/sheets', { body: { ...sheet, id, submit: true } });
  return id;
}

export async function publishSheet(
  author: SeedAccount,
  moderator: SeedAccount,
  sheet: DemoSheet,
): Promise<string> {
  const id = await submitSheet(author, sheet);
  await moderator.api.request('post', '/moderation/sheets/{id}/approve', {
    path: { id },
    body: { version: 1 },
  });
  return id;
}

export function createComment(
  author: SeedAccount,
  sheetId: string,
  text: string,
): Promise<Schema<'Comment'>> {
  return author.api.request('post', '/comments', {
    body: { id: randomUUID(), sheet_id: sheetId, text },
  });
}

export async function reportComment(reporter: SeedAccount, id: string): Promise<void> {
  await reporter.api.request('post', '/comments/{id}/report', {
    path: { id },
    body: { reason: 'spam' },
  });
}

/** Fills the library with the classmates' sheets, and gives `student` a pending and a rejected one. */
export async function seedLibrary(
  student: SeedAccount,
  classmates: SeedAccount[],
  moderator: SeedAccount,
): Promise<string[]> {
  const sheetIds: string[] = [];
  for (const [index, sheet] of PUBLISHED_SHEETS.entries()) {
    const author = classmates[index % classmates.length] ?? student;
    const id = await publishSheet(author, moderator, sheet);
    const readers = classmates
      .filter((classmate) => classmate !== author)
      .slice(Math.min(index, 1));
    for (const [readerIndex, reader] of readers.entries()) {
      await reader.api.request('post', '/sheets/{id}/like', { path: { id } });
      const text = COMMENTS[readerIndex];
      if (text && index < 2) await createComment(reader, id, text);
    }
    sheetIds.push(id);
  }

  const [author, offender] = classmates;
  if (author && offender && sheetIds[0]) {
    const comment = await createComment(offender, sheetIds[0], 'Qui joue en ligne ce soir ?');
    await reportComment(author, comment.id);
  }

  await moderator.api.request('post', '/moderation/sheets/{id}/reject', {
    path: { id: await submitSheet(student, REJECTED_SHEET) },
    body: {
      version: 1,
      reason: 'Bon début ! Ajoute l’épicentre et la magnitude, puis renvoie ta fiche.',
    },
  });
  await submitSheet(student, PENDING_SHEET);
  return sheetIds;
}
