import type { BackgroundRunner } from "@/adapters/background-runner";
import type { NotificationPermission, SessionReference } from "@/adapters/notifier";
import type { ServerStore } from "@/state/server/server-store";
import type { ServersStore } from "@/state/server/servers-store";
import type { SettingsStore } from "@/state/settings-store";
import { createValue, type ReadonlyValue } from "@/state/value";

/** A shorter interval reports inactive profiles sooner, and wakes the radio more often. */
const POLL_INTERVAL_MS = 60_000;
/** A longer timeout outlasts longer outages, and holds Android's wake lock for as long. */
const UNREACHABLE_TIMEOUT_MS = 30 * 60_000;

type KeepAliveAction = "start" | "continue" | "stop";

interface BackgroundActivity {
  /** Tracked. Starts or stops the keep-alive and the periodic task. */
  updateTasks: () => void;
  dispose: () => void;
}

interface BackgroundActivityOptions {
  backgroundRunner: BackgroundRunner;
  /** Runs `call` after the pending notifier calls. Never rejects. */
  enqueueCall: (call: () => Promise<void>) => Promise<void>;
  isForeground$: ReadonlyValue<boolean>;
  isMuted: (session: SessionReference) => boolean;
  permission$: ReadonlyValue<NotificationPermission | undefined>;
  servers: ServersStore;
  settings: SettingsStore;
}

/** Keeps every profile's sessions current enough to alert on: keep-alive, polls and periodic task. */
export function createBackgroundActivity({
  backgroundRunner,
  enqueueCall,
  isForeground$,
  isMuted,
  permission$,
  servers,
  settings,
}: BackgroundActivityOptions): BackgroundActivity {
  const lastPollAt$ = createValue(Date.now());
  let lastKeepAliveAction: KeepAliveAction = "stop";
  let isPeriodicTaskScheduled: boolean | undefined;

  /** Tracked. Undefined until the permission is known. */
  function areAlertsEnabled(): boolean | undefined {
    const permission = permission$.get();
    if (permission === undefined) return undefined;
    const { notifyFinished, notifyNeedsInput } = settings.settings$.get();
    const hasProfile = servers.servers$.get().length > 0;
    return hasProfile && permission === "granted" && (notifyFinished || notifyNeedsInput);
  }

  /** Tracked. */
  function hasRunningAgent({ profileId, projects, status$ }: ServerStore): boolean {
    const { state } = status$.get();
    const isRecent = lastPollAt$.get() - (projects.syncedAt$.get() ?? 0) < UNREACHABLE_TIMEOUT_MS;
    if (state === "authFailed" || (state !== "connected" && !isRecent)) return false;
    return Array.from(projects.index$.get()?.sessions.values() ?? []).some(
      ({ id, kind, status }) =>
        kind === "agent" && status === "running" && !isMuted({ profileId, sessionId: id }),
    );
  }

  /** Tracked. Android refuses to start a service from the background, but lets one continue. */
  function getKeepAliveAction(): KeepAliveAction {
    const isNeeded =
      areAlertsEnabled() &&
      settings.settings$.get().isKeepAliveEnabled &&
      servers.servers$.get().some(hasRunningAgent);
    if (!isNeeded) return "stop";
    return isForeground$.get() ? "start" : "continue";
  }

  function updateTasks(): void {
    const action = getKeepAliveAction();
    if (action !== lastKeepAliveAction) {
      lastKeepAliveAction = action;
      if (action === "start") void enqueueCall(backgroundRunner.startKeepAlive);
      if (action === "stop") void enqueueCall(backgroundRunner.stopKeepAlive);
    }
    const shouldSchedule = areAlertsEnabled();
    if (shouldSchedule !== isPeriodicTaskScheduled) {
      isPeriodicTaskScheduled = shouldSchedule;
      const { schedulePeriodicTask, cancelPeriodicTask } = backgroundRunner;
      void enqueueCall(shouldSchedule ? schedulePeriodicTask : cancelPeriodicTask);
    }
  }

  async function pollServers(serversToPoll: ServerStore[]): Promise<void> {
    const authorizedServers = serversToPoll.filter(
      ({ status$ }) => status$.peek().state !== "authFailed",
    );
    await Promise.all(authorizedServers.map(({ projects }) => projects.refresh()));
    lastPollAt$.set(Date.now());
  }

  function pollInactiveServers(): void {
    if (!isForeground$.peek() && lastKeepAliveAction === "stop") return;
    const activeServer = servers.getActiveServer();
    void pollServers(servers.servers$.peek().filter((server) => server !== activeServer));
  }

  backgroundRunner.definePeriodicTask(async () => {
    // The active profile is included, because its socket does not survive a suspension.
    await pollServers(servers.servers$.peek());
    // The system can suspend the process once the task resolves, so the banners must be posted first.
    await enqueueCall(async () => {});
  });

  if (isForeground$.peek()) pollInactiveServers();
  const pollTimer = setInterval(pollInactiveServers, POLL_INTERVAL_MS);
  const unsubscribe = isForeground$.onChange((isForeground) => {
    if (isForeground) pollInactiveServers();
  });

  return {
    updateTasks,
    dispose() {
      clearInterval(pollTimer);
      unsubscribe();
    },
  };
}
