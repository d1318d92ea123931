export interface BackgroundRunner {
  /** Keeps the process running: a foreground service on Android, the grace period on iOS. */
  startKeepAlive(): Promise<void>;
  stopKeepAlive(): Promise<void>;
  /** Defines the periodic task. Must be called while the entry module is evaluated. */
  definePeriodicTask(task: () => Promise<void>): void;
}
