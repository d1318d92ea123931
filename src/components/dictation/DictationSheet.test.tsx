import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { DictationError, type DictationErrorCode } from "@/adapters/dictation";

import { createFakeDictation, DICTATED_TEXT } from "../../../test/fakes/fake-dictation";
import { createFakePhone } from "../../../test/fakes/fake-phone";
import {
  fillField,
  pressButton,
  renderApp,
  renderConnectedApp,
} from "../../../test/support/render-app";

const FIELD_LABEL = "Dictated text";
const SESSION_ID = "postgres-17";
const SESSION_ROW = /^Migrate to Postgres 17, /;

function createPhoneThatFailsToRecord(code: DictationErrorCode) {
  const phone = createFakePhone();
  const error = new DictationError(code, code);
  jest.spyOn(phone.adapters.dictation.device, "startRecording").mockRejectedValue(error);
  return phone;
}

function createPhoneThatUploads() {
  const phone = createFakePhone();
  phone.adapters.dictation.server = createFakeDictation({ isUploading: true });
  return phone;
}

async function openSheet({ dictationDefault = "device", ...options } = {}) {
  const app = await renderConnectedApp(options);
  app.stores.settings.updateSettings({ dictationDefault });

  async function getUserTexts() {
    const { entries } = await app.server.api.getTranscript(SESSION_ID, { limit: 200 });
    return entries.filter(({ role }) => role === "user").map(({ text }) => text);
  }
  const initialCount = (await getUserTexts()).length;
  await pressButton(SESSION_ROW);
  await pressButton("Dictate");
  return {
    ...app,
    ...app.phone.adapters.dictation,
    backend: app.server,
    getSentTexts: async () => (await getUserTexts()).slice(initialCount),
  };
}

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByLabelText(FIELD_LABEL)).not.toBeOnTheScreen());
}

test("sends the edited text on Send", async () => {
  const { getSentTexts } = await openSheet();
  await pressButton("Stop");
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(DICTATED_TEXT);
  await fillField(FIELD_LABEL, "Run the tests twice");

  await pressButton("Send");

  await waitForSheetToClose();
  await waitFor(async () => expect(await getSentTexts()).toEqual(["Run the tests twice"]));
});

test("disables Send while the text is blank", async () => {
  await openSheet();
  await pressButton("Stop");
  await screen.findByRole("button", { name: "Send", disabled: false });

  await fillField(FIELD_LABEL, " \n");

  expect(await screen.findByRole("button", { name: "Send", disabled: true })).toBeOnTheScreen();
});

test("keeps the text when the session refuses it", async () => {
  const { backend, serverStore } = await openSheet();
  await pressButton("Stop");
  await fillField(FIELD_LABEL, "Run the tests twice");
  backend.removeSession(SESSION_ID);
  await waitFor(() =>
    expect(serverStore.projects.index$.peek()!.sessions.has(SESSION_ID)).toBe(false),
  );

  await pressButton("Send");

  expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("Run the tests twice");
});

test("shows the level meter, the timer and the partial text while it records", async () => {
  await openSheet();

  expect(await screen.findByText(DICTATED_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Microphone level")).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent(/^\d:\d\d$/);
});

test("releases the microphone when a recording is discarded", async () => {
  const { device } = await openSheet();
  await screen.findByRole("timer");

  await pressButton("Discard");

  await waitFor(() => expect(device.getOpenCount()).toBe(0));
});

test("says that a recording was interrupted", async () => {
  const { device } = await openSheet();
  await screen.findByRole("timer");

  device.interrupt();

  expect(await screen.findByText(/^The recording was interrupted/)).toBeOnTheScreen();
});

test("starts with the default source from Settings", async () => {
  const { device, server } = await openSheet({ dictationDefault: "server" });

  await screen.findByRole("timer");

  expect(screen.getByRole("radio", { name: "On my server" })).toBeChecked();
  expect([device.getStartCount(), server.getStartCount()]).toEqual([0, 1]);
});

test("records with the source that the user chooses", async () => {
  const { device, server } = await openSheet();

  fireEvent.press(await screen.findByRole("radio", { name: "On my server" }));

  await waitFor(() => expect([device.getOpenCount(), server.getOpenCount()]).toEqual([0, 1]));
});

test("hides the server source unless the server reports it", async () => {
  const { device } = await openSheet({ canTranscribe: false, dictationDefault: "server" });

  await screen.findByRole("timer");

  expect(screen.queryByRole("radio", { name: "On my server" })).not.toBeOnTheScreen();
  expect(device.getStartCount()).toBe(1);
});

test("shows the transcribing state until the server answers", async () => {
  const { backend } = await openSheet({
    phone: createPhoneThatUploads(),
    dictationDefault: "server",
  });
  let resolveText;
  const text = new Promise((resolve) => (resolveText = resolve));
  jest.spyOn(backend.api, "transcribeAudio").mockReturnValue(text);

  await pressButton("Stop");

  expect(await screen.findByText("Transcribing on your server…")).toBeOnTheScreen();
  resolveText("Deploy to staging");
  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue("Deploy to staging");
});

test("retries a failed upload without recording again", async () => {
  const { phone, server } = await openSheet({
    phone: createPhoneThatUploads(),
    dictationDefault: "server",
  });
  await screen.findByRole("timer");
  phone.setNetworkAvailable(false);
  await pressButton("Stop");
  await screen.findByText(/Your recording is kept/);
  phone.setNetworkAvailable(true);

  await pressButton("Upload again");

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(/^Sample text/);
  expect(server.getStartCount()).toBe(1);
});

test("explains a denied permission and links to system settings", async () => {
  const { phone } = await openSheet({ phone: createPhoneThatFailsToRecord("permissionDenied") });
  await screen.findByText(/^Panehop needs the microphone/);

  await pressButton("Open settings");

  expect(phone.openedUrls).toEqual(["app-settings:"]);
});

test("offers the server, without starting it, where the phone cannot recognise speech", async () => {
  const { server } = await openSheet({ phone: createPhoneThatFailsToRecord("unsupportedDevice") });

  expect(await screen.findByText("Not available on this phone")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use my server" })).toBeOnTheScreen();
  expect(server.getStartCount()).toBe(0);
});

test("downloads a missing model only on a tap", async () => {
  const phone = createPhoneThatFailsToRecord("modelMissing");
  const downloadModel = jest.fn().mockResolvedValue(true);
  Object.assign(phone.adapters.dictation.device, { downloadModel });
  await openSheet({ phone });
  await screen.findByText("Download your language");
  expect(downloadModel).not.toHaveBeenCalled();

  await pressButton("Download");

  expect(await screen.findByText("Your language is ready")).toBeOnTheScreen();
});

test("gives labelled sample text in demo mode, without the microphone", async () => {
  const { phone } = renderApp();
  await pressButton("Explore a demo");
  await pressButton(/^Webhook retries, /);
  await pressButton("Dictate");

  await pressButton("Stop");

  expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue(/^Sample dictation: /);
  expect(phone.adapters.dictation.device.getStartCount()).toBe(0);
});
