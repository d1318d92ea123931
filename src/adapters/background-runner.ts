export interface BackgroundRunner {
  /** True if the keep-alive has no time limit (Android), false if it is a grace period (iOS). */
  hasForegroundService: boolean;
  /** Keeps the process running after it leaves the foreground. Call it in the foreground. */
  startKeepAlive(): Promise<void>;
  stopKeepAlive(): Promise<void>;
  /** Defines the periodic task. Must be called while the entry module is evaluated. */
  definePeriodicTask(task: () => Promise<void>): void;
  /** Asks the system to run the periodic task, also after the process ends. */
  schedulePeriodicTask(): Promise<void>;
  cancelPeriodicTask(): Promise<void>;
}
