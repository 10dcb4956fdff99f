import type { Schema } from '@/lib/api/api-request';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { runSql } from '@/dev/launcher/database';

import { seedChapters } from './chapters';
import type { SeedAccount } from './create-account';
import { seedPlanner } from './planner';

export const EXPIRED_PARENT_CODE = 'EXP3R3D9';

export async function createParentCode({ api }: SeedAccount): Promise<string> {
  const { id, code } = await api.request('post', '/parent-links');
  if (code === null) throw new Error(`new parent link ${id} has no code`);
  return code;
}

export async function linkParent(
  parent: SeedAccount,
  student: SeedAccount,
): Promise<Schema<'LinkedStudent'>> {
  const code = await createParentCode(student);
  return parent.api.request('post', '/parent-links/redeem', { body: { code } });
}

/** Returns a code whose 48 hours have passed. It is random unless `fixedCode` is given. */
export async function createExpiredParentCode(
  student: SeedAccount,
  fixedCode?: string,
): Promise<string> {
  const code = await createParentCode(student);
  await runSql(
    student.server.databaseUrl,
    "UPDATE parent_links SET code = $2, expires_at = now() - interval '1 minute' WHERE code = $1",
    [code, fixedCode ?? code],
  );
  return fixedCode ?? code;
}

/** Links `parent` to `child`, who gets tests and quizzes to show, and makes `EXPIRED_PARENT_CODE`. */
export async function seedParentLinks(
  parent: SeedAccount,
  child: SeedAccount,
  today: CalendarDate,
): Promise<void> {
  await seedPlanner(child, today);
  await seedChapters(child, today);
  await linkParent(parent, child);
  await createExpiredParentCode(child, EXPIRED_PARENT_CODE);
}
