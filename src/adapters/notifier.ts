import type { Unsubscribe } from "@/lib/emitter";

export type NotificationKind = "needsInput" | "finished";
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface SessionReference {
  profileId: string;
  sessionId: string;
}

export interface NotificationContent {
  profileId: string;
  title: string;
  body: string;
}

/** Local banners and the app badge. A session has at most one banner. */
export interface Notifier {
  notify(sessionId: string, kind: NotificationKind, content: NotificationContent): Promise<void>;
  dismiss(session: SessionReference): Promise<void>;
  setBadge(count: number): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tapped banner, including the one that launched the app. */
  subscribeToTaps(listener: (session: SessionReference) => void): Unsubscribe;
}
