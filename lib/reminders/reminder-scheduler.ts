import type { PendingReminder, PushGateway } from './push-gateway';

export type ReminderScheduler = {
  /** Makes the phone's pending reminders exactly `reminders`. The latest call wins. */
  replaceReminders: (reminders: readonly PendingReminder[]) => Promise<void>;
};

export function createReminderScheduler(gateway: PushGateway): ReminderScheduler {
  let lastRun: Promise<void> = Promise.resolve();
  let latestReminders: readonly PendingReminder[] = [];
  let registration: Promise<boolean> | undefined;

  async function applyReminders(reminders: readonly PendingReminder[]): Promise<void> {
    // Asked once per launch, when there is first something to remind of. Reminders are scheduled
    // whatever the answer, so that they fire if permission is granted later in the settings.
    if (reminders.length > 0) await (registration ??= gateway.register());

    const pending = await gateway.listPending();
    const expectedIds = new Set(reminders.map(({ sessionId }) => sessionId));
    for (const { sessionId } of pending) {
      if (!expectedIds.has(sessionId)) await gateway.cancel(sessionId);
    }
    for (const reminder of reminders) {
      if (pending.some((other) => isSameReminder(other, reminder))) continue;
      await gateway.schedule(reminder.sessionId, reminder.at, reminder.content);
    }
  }

  return {
    replaceReminders(reminders) {
      latestReminders = reminders;
      const run = async (): Promise<void> => {
        if (reminders === latestReminders) await applyReminders(reminders);
      };
      lastRun = lastRun.then(run, run);
      return lastRun;
    },
  };
}

function isSameReminder(first: PendingReminder, second: PendingReminder): boolean {
  return (
    first.sessionId === second.sessionId &&
    first.at.getTime() === second.at.getTime() &&
    first.content.title === second.content.title &&
    first.content.body === second.content.body
  );
}
