import type {
  NotificationContent,
  NotificationKind,
  NotificationPermission,
  Notifier,
  SessionReference,
} from "@/adapters/notifier";
import { createEmitter, type Unsubscribe } from "@/lib/emitter";

interface FakeBanner extends NotificationContent {
  sessionId: string;
  kind: NotificationKind;
}

interface FakeNotifier extends Notifier {
  /** Every `notify` call, oldest first. */
  getNotifications(): FakeBanner[];
  /** The banners that have not been replaced, dismissed or tapped. */
  getBanners(): FakeBanner[];
  getBadge(): number;
  getPermissionRequestCount(): number;
  /** Changes the permission as the system settings would. */
  setPermission(permission: NotificationPermission): void;
  /** A tap that has no subscriber is kept for the first one, as in a cold start. */
  tapBanner(session: SessionReference): void;
  /** Reports each change of the banners or the badge. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

/** The permission starts undetermined, and the first request grants it. */
export function createFakeNotifier(): FakeNotifier {
  const changes = createEmitter();
  const notifications: FakeBanner[] = [];
  let banners: FakeBanner[] = [];
  let badge = 0;
  let permission: NotificationPermission = "undetermined";
  let permissionRequestCount = 0;
  let tapListener: ((session: SessionReference) => void) | undefined;
  let launchTap: SessionReference | undefined;

  function removeBanner({ profileId, sessionId }: SessionReference): void {
    banners = banners.filter(
      (banner) => banner.profileId !== profileId || banner.sessionId !== sessionId,
    );
    changes.emit();
  }

  return {
    async notify(sessionId, kind, content) {
      const banner = { sessionId, kind, ...content };
      notifications.push(banner);
      removeBanner(banner);
      if (permission === "granted") banners = [...banners, banner];
      changes.emit();
    },
    async dismiss(session) {
      removeBanner(session);
    },
    async setBadge(count) {
      if (permission === "granted") badge = count;
      changes.emit();
    },
    permission: async () => permission,
    async requestPermission() {
      permissionRequestCount += 1;
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = undefined;
      return () => {
        if (tapListener === listener) tapListener = undefined;
      };
    },
    getNotifications: () => [...notifications],
    getBanners: () => banners,
    getBadge: () => badge,
    getPermissionRequestCount: () => permissionRequestCount,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    tapBanner({ profileId, sessionId }) {
      const session = { profileId, sessionId };
      removeBanner(session);
      if (tapListener) tapListener(session);
      else launchTap = session;
    },
    subscribeToChanges: changes.subscribe,
  };
}
