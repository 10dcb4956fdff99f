import { toWallClock } from '@/lib/dates/time-zone';

import { runSql } from '@/dev/launcher/database';
import type { ServerAddresses } from '@/dev/launcher/server-process';

import { seedChapters } from './chapters';
import { createAccount, createModerator, type SeedAccount } from './create-account';
import { DEMO_ACCOUNTS } from './demo-accounts';
import { seedLibrary } from './library';
import { seedParentLinks } from './parent-links';
import { seedPlanner } from './planner';
import { seedProgress } from './progress';

/** The empty student is created last, so its age tells whether a seed finished today. */
async function isSeededToday({ databaseUrl }: ServerAddresses): Promise<boolean> {
  const rows = await runSql(
    databaseUrl,
    'SELECT 1 FROM profiles WHERE login = $1 AND (created_at AT TIME ZONE time_zone)::date = (now() AT TIME ZONE time_zone)::date',
    [DEMO_ACCOUNTS.emptyStudent.login],
  );
  return rows.length > 0;
}

/** Makes the demo accounts anew, dated from today, once a day. Other accounts are left alone. */
export async function seedDemoData(
  server: ServerAddresses,
  { isForced }: { isForced: boolean },
): Promise<void> {
  if (!isForced && (await isSeededToday(server))) return;

  const logins = Object.values(DEMO_ACCOUNTS).map(({ login }) => login);
  await runSql(server.databaseUrl, 'DELETE FROM profiles WHERE login = ANY($1)', [logins]);

  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const createStudent = ({ login }: { login: string }, displayName: string): Promise<SeedAccount> =>
    createAccount(server, { login, display_name: displayName, time_zone: timeZone });

  const student = await createStudent(DEMO_ACCOUNTS.student, 'Plume');
  const classmates: [SeedAccount, ...SeedAccount[]] = [
    await createStudent(DEMO_ACCOUNTS.firstClassmate, 'Comète'),
    await createStudent(DEMO_ACCOUNTS.secondClassmate, 'Pixel'),
    await createStudent(DEMO_ACCOUNTS.thirdClassmate, 'Lune_42'),
  ];
  const parent = await createAccount(server, {
    login: DEMO_ACCOUNTS.parent.login,
    role: 'parent',
    display_name: 'Maman',
  });
  const moderator = await createModerator(server, DEMO_ACCOUNTS.moderator.login);

  const today = toWallClock(new Date(), timeZone).date;
  await seedPlanner(student, today);
  await seedChapters(student, today);
  await seedProgress(student, classmates, today);
  await seedParentLinks(parent, classmates[0], today);
  await seedLibrary(student, classmates, moderator);
  await createStudent(DEMO_ACCOUNTS.emptyStudent, 'Nouveau');
}
