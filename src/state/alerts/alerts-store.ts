import { observe } from "@legendapp/state";
import { z } from "zod";

import type { Adapters } from "@/adapters/adapters";
import type {
  NotificationContent,
  NotificationPermission,
  SessionReference,
} from "@/adapters/notifier";
import {
  alertRecordSchema,
  getBannerSessionIds,
  reconcileAlerts,
  type AlertingSession,
  type AlertRecord,
} from "@/lib/alert-records";
import type { Unsubscribe } from "@/lib/emitter";
import { createTaskQueue } from "@/lib/task-queue";
import type { ProfilesStore } from "@/state/server/profiles-store";
import type { ServerStore } from "@/state/server/server-store";
import type { ServersStore } from "@/state/server/servers-store";
import type { SettingsStore } from "@/state/settings-store";
import type { ToastStore } from "@/state/toast-store";
import { createValue, type ReadonlyValue, type Value } from "@/state/value";

import { createBackgroundActivity } from "./background-activity";

const RECORDS_KEY = "alertRecords";
const MUTED_SESSION_IDS_KEY = "mutedSessionIds";

export interface AlertsStore {
  /** Undefined until the system has answered. */
  permission$: ReadonlyValue<NotificationPermission | undefined>;
  requestPermission: () => void;
  /** Tracked. */
  isMuted: (session: SessionReference) => boolean;
  /** A muted session has no banners, and still counts toward the badge. */
  setMuted: (session: SessionReference, isMuted: boolean) => void;
  /** Keeps the session's banner and share of the badge cleared while the app is in the foreground. */
  markSessionOpen: (session: SessionReference) => Unsubscribe;
  dispose: () => void;
}

interface AlertsStoreOptions {
  adapters: Adapters;
  profiles: ProfilesStore;
  servers: ServersStore;
  settings: SettingsStore;
  toasts: ToastStore;
}

interface ServerAlerts {
  records: AlertRecord[] | undefined;
  mutedSessionIds$: Value<string[]>;
}

export function createAlertsStore({
  adapters,
  profiles,
  servers,
  settings,
  toasts,
}: AlertsStoreOptions): AlertsStore {
  const { backgroundRunner, lifecycle, notifier } = adapters;
  const permission$ = createValue<NotificationPermission | undefined>(undefined);
  const isForeground$ = createValue(lifecycle.isForeground());
  const openSession$ = createValue<SessionReference | undefined>(undefined);
  const alertsByServer = new WeakMap<ServerStore, ServerAlerts>();
  const enqueue = createTaskQueue();
  let lastBadgeCount: number | undefined;
  let profileCount = profiles.profiles$.peek().length;

  /** Calls run in order, so that a banner is posted before the keep-alive stops or a poll ends. */
  function enqueueCall(call: () => Promise<void>): Promise<void> {
    return enqueue(call).catch(reportError);
  }

  function reportError(error: unknown): void {
    console.warn(error);
    toasts.showToast("The phone refused a request for alerts. Some may be late or missing.");
  }

  function refreshPermission(): void {
    void enqueueCall(async () => permission$.set(await notifier.permission()));
  }

  function requestPermission(): void {
    notifier.requestPermission().then(refreshPermission, reportError);
  }

  function getServerAlerts(server: ServerStore): ServerAlerts {
    const alerts = alertsByServer.get(server) ?? readServerAlerts(server);
    alertsByServer.set(server, alerts);
    return alerts;
  }

  function isMuted({ profileId, sessionId }: SessionReference): boolean {
    const server = servers.getServer(profileId);
    return (
      server !== undefined && getServerAlerts(server).mutedSessionIds$.get().includes(sessionId)
    );
  }

  function shouldNotify(profileId: string, { id, status }: AlertingSession): boolean {
    const { notifyFinished, notifyNeedsInput } = settings.settings$.peek();
    const isEnabled = status === "finished" ? notifyFinished : notifyNeedsInput;
    return isEnabled && !isForeground$.peek() && !isMuted({ profileId, sessionId: id });
  }

  function dismissBanners(profileId: string, sessionIds: string[]): void {
    for (const sessionId of sessionIds) {
      void enqueueCall(() => notifier.dismiss({ profileId, sessionId }));
    }
  }

  /** Tracked. Updates one server's banners, and returns its share of the badge. */
  function updateServerAlerts(server: ServerStore): number {
    const { profileId, persistence } = server;
    const index = server.projects.index$.get();
    if (!index) return 0;
    const alerts = getServerAlerts(server);
    const visibleSession = isForeground$.get() ? openSession$.get() : undefined;
    const { records, sessionsToNotify, sessionIdsToDismiss, badgeCount } = reconcileAlerts({
      previousRecords: alerts.records,
      sessions: index.sessions,
      visibleSessionId:
        visibleSession?.profileId === profileId ? visibleSession.sessionId : undefined,
      shouldNotify: (session) => shouldNotify(profileId, session),
    });

    if (records !== alerts.records) {
      alerts.records = records;
      // The records share a batch with the project cache, so a restart finds the two consistent.
      persistence.scheduleWrite(RECORDS_KEY, () => records);
    }
    // A server can reuse the id of a removed session, and the new session must not start muted.
    if (!index.hasSkippedSessions) {
      updateMutedSessionIds(alerts, (ids) => ids.filter((id) => index.sessions.has(id)));
    }

    dismissBanners(profileId, sessionIdsToDismiss);
    for (const session of sessionsToNotify) {
      const location = [
        index.projects.get(session.projectId)?.name,
        profiles.getProfile(profileId)?.name,
      ];
      const content = { profileId, ...describeAlert(session, location) };
      void enqueueCall(async () => {
        if (permission$.peek() === "granted")
          await notifier.notify(session.id, session.status, content);
      });
    }
    return badgeCount;
  }

  /** Tracked. Every socket event and poll reaches the notifier through this function. */
  function updateAlerts(): void {
    const badgeCount = servers.servers$
      .get()
      .reduce((sum, server) => sum + updateServerAlerts(server), 0);
    if (permission$.get() !== "granted") lastBadgeCount = undefined;
    else if (badgeCount !== lastBadgeCount) {
      lastBadgeCount = badgeCount;
      void enqueueCall(() => notifier.setBadge(badgeCount));
    }
  }

  refreshPermission();
  const backgroundActivity = createBackgroundActivity({
    backgroundRunner,
    enqueueCall,
    isForeground$,
    isMuted,
    permission$,
    servers,
    settings,
  });
  const subscriptions = [
    lifecycle.subscribe((isForeground) => {
      refreshPermission();
      isForeground$.set(isForeground);
    }),
    profiles.profiles$.onChange(({ length }) => {
      if (profileCount === 0 && length > 0) requestPermission();
      profileCount = length;
    }),
    servers.subscribeToDeletions((server) => {
      dismissBanners(server.profileId, getBannerSessionIds(getServerAlerts(server).records));
    }),
    observe(() => {
      updateAlerts();
      backgroundActivity.updateTasks();
    }),
    backgroundActivity.dispose,
  ];

  return {
    permission$,
    requestPermission,
    isMuted,
    setMuted({ profileId, sessionId }, shouldMute) {
      const server = servers.getServer(profileId);
      if (!server) return;
      updateMutedSessionIds(getServerAlerts(server), (ids) =>
        shouldMute ? [...new Set([...ids, sessionId])] : ids.filter((id) => id !== sessionId),
      );
    },
    markSessionOpen(session) {
      openSession$.set(session);
      return () => {
        if (openSession$.peek() === session) openSession$.set(undefined);
      };
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}

function readServerAlerts({ persistence }: ServerStore): ServerAlerts {
  return {
    records: persistence.read(RECORDS_KEY, z.array(alertRecordSchema)),
    mutedSessionIds$: persistence.createStoredValue(MUTED_SESSION_IDS_KEY, z.array(z.string()), []),
  };
}

function updateMutedSessionIds(
  { mutedSessionIds$ }: ServerAlerts,
  update: (ids: string[]) => string[],
): void {
  const ids = update(mutedSessionIds$.peek());
  if (ids.length !== mutedSessionIds$.peek().length) mutedSessionIds$.set(ids);
}

/** The request's `detail` is left out, because a command can hold a secret and banners reach the lock screen. */
function describeAlert(
  { status, title, inputRequest }: AlertingSession,
  location: (string | undefined)[],
): Pick<NotificationContent, "title" | "body"> {
  const question = status === "needsInput" ? inputRequest?.question : undefined;
  return {
    title: `${status === "needsInput" ? "Needs you" : "Finished"}: ${title}`,
    body: [question, location.filter(Boolean).join(" on ")].filter(Boolean).join("\n"),
  };
}
