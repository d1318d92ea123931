import { createFakeNotifier } from "../../test/fakes/fake-notifier";

export const previewNotifier = createFakeNotifier();

// Opening the preview with ?notifications=denied shows the app without permission.
const isDenied = new URLSearchParams(location.search).get("notifications") === "denied";
previewNotifier.setPermission(isDenied ? "denied" : "granted");
