export { createFakeNotifier as createPreviewNotifier } from "../../test/fakes/fake-notifier";
