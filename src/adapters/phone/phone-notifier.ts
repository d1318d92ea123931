import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import type {
  NotificationKind,
  NotificationPermission,
  Notifier,
  SessionReference,
} from "@/adapters/notifier";

/** Android's notification channels, by id. The system settings show these names. */
const CHANNEL_NAMES: Record<NotificationKind, string> = {
  needsInput: "Needs you",
  finished: "Finished",
};

const sessionReferenceSchema = z.object({ profileId: z.string(), sessionId: z.string() });

export function createPhoneNotifier(): Notifier {
  // The caller decides when to notify. Without a handler, a banner is dropped if the library still
  // considers the app to be in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async notify(sessionId, kind, { profileId, title, body }) {
      await createChannels();
      await scheduleNotificationAsync({
        identifier: getIdentifier({ profileId, sessionId }),
        content: { title, body, sound: true, data: { profileId, sessionId } },
        trigger: { channelId: kind },
      });
    },
    dismiss: (session) => dismissNotificationAsync(getIdentifier(session)),
    async setBadge(count) {
      // On Android a count of 0 cancels every banner, and the launcher derives its badge from them.
      if (Platform.OS === "ios") await setBadgeCountAsync(count);
    },
    permission: async () => convertPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only if a channel exists.
      await createChannels();
      return convertPermission(await requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse): void {
        clearLastNotificationResponse();
        const session = sessionReferenceSchema.safeParse(
          response.notification.request.content.data,
        );
        if (session.success) listener(session.data);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

function getIdentifier({ profileId, sessionId }: SessionReference): string {
  return `${profileId}/${sessionId}`;
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
  }
}

/** Android 13 reports the status "denied" before the first request, so `canAskAgain` decides. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  // `granted` remains true on Android if notifications are blocked without revoking the permission.
  return canAskAgain && !granted ? "undetermined" : "denied";
}
