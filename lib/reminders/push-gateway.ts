export type ReminderContent = { title: string; body: string };

export type PendingReminder = { sessionId: string; at: Date; content: ReminderContent };

/** The phone's local notifications. A reminder has the id of its review session. */
export type PushGateway = {
  /** Asks for permission if the system still allows it. Returns whether it is granted. */
  register: () => Promise<boolean>;
  /** Replaces any reminder of the same session. */
  schedule: (sessionId: string, at: Date, content: ReminderContent) => Promise<void>;
  cancel: (sessionId: string) => Promise<void>;
  listPending: () => Promise<PendingReminder[]>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (sessionId: string) => void) => () => void;
};
