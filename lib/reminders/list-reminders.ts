import { formatLongDate } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { compareSessions } from '@/lib/planner/scheduled-sessions';

import type { PendingReminder } from './push-gateway';

/** iOS keeps 64 pending notifications and drops the others. */
const MAX_REMINDER_COUNT = 60;

/** Lists a reminder for each of the soonest planned sessions that start after `now`. */
export function listReminders(items: readonly PlannerItem[], now: Date): PendingReminder[] {
  return items
    .flatMap((test) => test.sessions.map((session) => ({ test, session })))
    .filter(({ session }) => session.status === 'planned' && new Date(session.scheduled_at) > now)
    .sort((first, second) => compareSessions(first.session, second.session))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ test, session }) => ({
      sessionId: session.id,
      at: new Date(session.scheduled_at),
      content: {
        title: i18n.t('session:reminder.title', { subject: test.subject }),
        body: i18n.t('session:reminder.body', {
          title: test.title,
          date: formatLongDate(test.due_date),
          minutes: session.duration_min,
        }),
      },
    }));
}
