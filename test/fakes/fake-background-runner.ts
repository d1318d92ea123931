import type { BackgroundRunner } from "@/adapters/background-runner";

interface FakeBackgroundRunner extends BackgroundRunner {
  isKeepAliveRunning(): boolean;
  isPeriodicTaskScheduled(): boolean;
  /** Runs the periodic task as the system would, which is only while it is scheduled. */
  runPeriodicTask(): Promise<void>;
}

export function createFakeBackgroundRunner({
  hasForegroundService = false,
} = {}): FakeBackgroundRunner {
  let isKeepAliveRunning = false;
  let isPeriodicTaskScheduled = false;
  let periodicTask: (() => Promise<void>) | undefined;

  return {
    hasForegroundService,
    async startKeepAlive() {
      isKeepAliveRunning = true;
    },
    async stopKeepAlive() {
      isKeepAliveRunning = false;
    },
    definePeriodicTask(task) {
      periodicTask = task;
    },
    async schedulePeriodicTask() {
      isPeriodicTaskScheduled = true;
    },
    async cancelPeriodicTask() {
      isPeriodicTaskScheduled = false;
    },
    isKeepAliveRunning: () => isKeepAliveRunning,
    isPeriodicTaskScheduled: () => isPeriodicTaskScheduled,
    async runPeriodicTask() {
      if (isPeriodicTaskScheduled) await periodicTask?.();
    },
  };
}
