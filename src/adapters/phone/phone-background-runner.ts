import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";

import type { BackgroundRunner } from "@/adapters/background-runner";
import { colors } from "@/constants/theme";

const PERIODIC_TASK_NAME = "poll-servers";
/** The shortest interval that Android accepts. iOS treats it as a lower bound only. */
const PERIODIC_TASK_INTERVAL_MINUTES = 15;

export function createPhoneBackgroundRunner(): BackgroundRunner {
  let isKeepAliveRequested = false;
  let isServiceStarted = false;
  let resumeTask: (() => void) | undefined;

  /**
   * The library stops the service when this task returns. Calling its `stop` instead could stop the
   * service before `startForeground` has run, for which Android ends the process.
   */
  async function runKeepAliveTask(): Promise<void> {
    while (isKeepAliveRequested) {
      await new Promise<void>((resolve) => {
        resumeTask = resolve;
      });
    }
    isServiceStarted = false;
  }

  async function stopKeepAlive(): Promise<void> {
    isKeepAliveRequested = false;
    resumeTask?.();
  }

  // iOS ends the grace period by itself, and the next startKeepAlive must begin a new one.
  BackgroundService.on("expiration", stopKeepAlive);

  return {
    hasForegroundService: Platform.OS === "android",
    async startKeepAlive() {
      isKeepAliveRequested = true;
      if (isServiceStarted) return;
      isServiceStarted = true;
      try {
        await BackgroundService.start(runKeepAliveTask, {
          taskName: "keep-alive",
          taskTitle: "Watching your agents",
          taskDesc: "Panehop stays connected while an agent is running.",
          // The expo-notifications config plugin generates this drawable.
          taskIcon: { name: "notification_icon", type: "drawable" },
          color: colors.warning,
          foregroundServiceType: ["specialUse"],
        });
      } catch (error) {
        isServiceStarted = false;
        throw error;
      }
    },
    stopKeepAlive,
    definePeriodicTask(task) {
      defineTask(PERIODIC_TASK_NAME, async () => {
        await task();
        return BackgroundTaskResult.Success;
      });
    },
    schedulePeriodicTask: () =>
      registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_TASK_INTERVAL_MINUTES }),
    cancelPeriodicTask: () => unregisterTaskAsync(PERIODIC_TASK_NAME),
  };
}
