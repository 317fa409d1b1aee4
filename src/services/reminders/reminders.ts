export interface ReminderText {
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
}

/** Local notifications for the daily reminder. Entry points provide it on phones only. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has already answered it permanently. */
  requestPermission(text: ReminderText): Promise<void>;
  /** Replaces all scheduled reminders with one per element of `timesMs` (milliseconds since the Unix epoch). */
  replaceSchedule(timesMs: readonly number[], text: ReminderText): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
