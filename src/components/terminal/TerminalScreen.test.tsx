import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";

import { ApiError } from "@/lib/protocol/api-error";

import { DICTATED_TEXT } from "../../../test/fakes/fake-dictation";
import { pressButton } from "../../../test/support/render-app";
import {
  renderTerminal,
  SESSION_ID,
  typeText,
} from "../../../test/support/terminal/terminal-screen";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
}));

const getKey = (name: string) => screen.getByRole("button", { name });

function fireOnWebView(eventName: string, ...values: unknown[]) {
  fireEvent(screen.getByLabelText("Terminal output"), eventName, ...values);
}

async function renderTerminalWithOutput(output: string) {
  const app = await renderTerminal();
  app.server.writeOutput(SESSION_ID, `\r\n${output}\r\nend of output\r\n`);
  await screen.findByText("end of output");
  return app;
}

async function renderOfflineTerminal() {
  const app = await renderTerminal();
  act(() => app.phone.setNetworkAvailable(false));
  await screen.findByText("Waiting for a network.");
  return app;
}

describe("key bar", () => {
  test("sends the bytes of each key", async () => {
    const { getSentText } = await renderTerminal();
    const arrows = ["Left arrow", "Up arrow", "Down arrow", "Right arrow"];

    for (const name of [
      "Esc",
      ...arrows,
      "Tab",
      "Pipe",
      "Shift-Tab",
      "Ctrl-C",
      "Slash",
      "Hyphen",
      "Enter",
    ]) {
      fireEvent.press(getKey(name));
    }

    await waitFor(() =>
      expect(getSentText()).toBe("\x1b\x1b[D\x1b[A\x1b[B\x1b[C\t|\x1b[Z\x03/-\r"),
    );
  });

  test("gives haptic feedback", async () => {
    await renderTerminal();
    jest.mocked(selectionAsync).mockClear();

    await pressButton("Esc");

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("follows application cursor mode", async () => {
    const { getSentText } = await renderTerminalWithOutput("\x1b[?1h");

    await pressButton("Up arrow");

    await waitFor(() => expect(getSentText()).toBe("\x1bOA"));
  });

  test("repeats an arrow while it is held", async () => {
    const { getSentText } = await renderTerminal();

    fireEvent(getKey("Left arrow"), "longPress");

    await waitFor(() => expect(getSentText()).toContain("\x1b[D".repeat(3)));
  });

  test("tells a screen reader that Ctrl is latched", async () => {
    await renderTerminal();

    await pressButton("Ctrl");

    expect(getKey("Ctrl")).toHaveAccessibilityValue({ text: "On for the next key" });
  });

  test("applies a locked Ctrl to every key", async () => {
    const { getSentText } = await renderTerminal();
    fireEvent(getKey("Ctrl"), "accessibilityAction", { nativeEvent: { actionName: "lock" } });

    typeText("a");
    typeText("k");

    await waitFor(() => expect(getSentText()).toBe("\x01\x0b"));
    expect(getKey("Ctrl")).toHaveAccessibilityValue({ text: "Locked" });
  });

  test("applies Ctrl to a letter typed during a composition", async () => {
    const { getSentText } = await renderTerminal();
    typeText("sle");

    await pressButton("Ctrl");
    typeText("c");
    typeText("x");

    await waitFor(() => expect(getSentText()).toBe("sle\x03x"));
  });

  test("pastes the clipboard unchanged", async () => {
    const { phone, server } = await renderTerminal();
    await phone.adapters.clipboard.setText("“a” — b");

    await pressButton("Paste");

    await waitFor(() =>
      expect(server.getInputs(SESSION_ID)).toEqual([{ kind: "paste", data: "“a” — b" }]),
    );
  });

  test("pastes dictated text and presses Enter once", async () => {
    const { server } = await renderTerminal();
    await pressButton("Dictate");
    await pressButton("Stop");

    await pressButton("Send");

    await waitFor(() =>
      expect(server.getInputs(SESSION_ID)).toEqual([
        { kind: "paste", data: DICTATED_TEXT },
        { kind: "keys", data: "\r" },
      ]),
    );
  });

  test.each([
    ["empty", "", "There's no text to paste."],
    ["over 1 MB", "a".repeat(1_000_001), "Not sent: you can paste up to 1 MB at a time."],
  ])("explains a clipboard that is %s", async (_, text, message) => {
    const { phone } = await renderTerminal();
    await phone.adapters.clipboard.setText(text);

    await pressButton("Paste");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("without a connection", () => {
  test("dims the screen and counts the waiting keys without showing them", async () => {
    await renderOfflineTerminal();

    typeText("hunter2");

    expect(await screen.findByText("7 keys waiting")).toBeOnTheScreen();
    expect(screen.getByTestId("terminal-dimmer")).toBeOnTheScreen();
    expect(screen.queryByText(/hunter2/)).not.toBeOnTheScreen();
  });

  test("sends the waiting keys after reconnecting", async () => {
    const { phone, getSentText } = await renderOfflineTerminal();
    typeText("ls");

    act(() => phone.setNetworkAvailable(true));

    await waitFor(() => expect(getSentText()).toBe("ls"));
  });

  test("sends no discarded key", async () => {
    const { phone, getSentText } = await renderOfflineTerminal();
    typeText("rm");

    await pressButton("Discard");
    act(() => phone.setNetworkAvailable(true));
    typeText("ls");

    await waitFor(() => expect(getSentText()).toBe("ls"));
  });

  test("refuses keys beyond 4,096 bytes with a toast", async () => {
    await renderOfflineTerminal();
    typeText("a".repeat(4096));

    typeText("b");

    expect(await screen.findByText(/^Not sent: too much/)).toBeOnTheScreen();
    expect(screen.getByText("4096 keys waiting")).toBeOnTheScreen();
  });

  test("keeps dictated text in its sheet", async () => {
    await renderOfflineTerminal();
    await pressButton("Dictate");
    await pressButton("Stop");

    await pressButton("Send");

    expect(await screen.findByText(/the terminal isn't connected/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(DICTATED_TEXT)).toBeOnTheScreen();
  });

  test("asks before leaving with unsent keys", async () => {
    await renderOfflineTerminal();
    typeText("ls");

    await pressButton("Back");

    expect(await screen.findByText("Leave without sending?")).toBeOnTheScreen();
  });

  test("closes the question about unsent keys once they are sent", async () => {
    const { phone } = await renderOfflineTerminal();
    typeText("ls");
    await pressButton("Back");
    await screen.findByText("Leave without sending?");

    act(() => phone.setNetworkAvailable(true));

    await waitFor(() => expect(screen.queryByText("Leave without sending?")).not.toBeOnTheScreen());
  });

  test("offers Retry when the server has gone", async () => {
    const { server } = await renderTerminal();

    await server.close();

    expect(await screen.findByText("Reconnecting…")).toBeOnTheScreen();
    expect(getKey("Retry")).toBeOnTheScreen();
  });

  test("asks for a new token when it is rejected", async () => {
    const { serverStore } = await renderTerminal();

    act(() => serverStore.connection.reportError(new ApiError("unauthorized", "token is invalid")));

    expect(await screen.findByRole("button", { name: "Enter token" })).toBeOnTheScreen();
    expect(screen.queryByText("Reconnecting…")).not.toBeOnTheScreen();
  });
});

test("types no reply to terminal queries, and shows each line once, across reconnections", async () => {
  const { phone, server, getSentText } = await renderTerminalWithOutput("\x1b[6n\x1b[c");

  for (const line of ["first", "second", "third"]) {
    act(() => phone.setNetworkAvailable(false));
    server.writeOutput(SESSION_ID, `${line}\x1b[6n\x1b[c\r\n`);
    act(() => phone.setNetworkAvailable(true));
    await screen.findByText(line);
  }

  expect(screen.getAllByText(/^(end of output|first|second|third)$/)).toHaveLength(4);
  expect(getSentText()).toBe("");
});

test("shows the same screen, live, after the WebView's process is terminated", async () => {
  const { server } = await renderTerminalWithOutput("before");

  fireOnWebView("terminate");
  expect(screen.queryByText("before")).not.toBeOnTheScreen();
  server.writeOutput(SESSION_ID, "after");

  expect(await screen.findByText("after")).toBeOnTheScreen();
  expect(screen.getByText("before")).toBeOnTheScreen();
});

test("keeps the last screen and title of a removed session", async () => {
  const { server } = await renderTerminalWithOutput("exit");

  server.removeSession(SESSION_ID);

  expect(await screen.findByText("This session has ended")).toBeOnTheScreen();
  expect(screen.getByText("exit")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "shell" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Terminal input")).not.toBeOnTheScreen();
});

test("draws the saved screen, dimmed, when a session is reopened offline", async () => {
  const { phone } = await renderTerminal();
  const screenSaved = {
    type: "screenSaved",
    screen: { columnCount: 47, rowCount: 30, text: "saved" },
  };
  fireOnWebView("message", JSON.stringify(screenSaved));
  fireEvent.press(getKey("Back"));
  act(() => phone.setNetworkAvailable(false));

  await pressButton(/^shell, /);

  expect(await screen.findByText("saved")).toBeOnTheScreen();
  expect(screen.getByTestId("terminal-dimmer")).toBeOnTheScreen();
});

test.each([
  ["loading", "Loading earlier lines…"],
  ["failed", "Couldn't load earlier lines. Swipe to try again."],
])("says when history is %s", async (historyStatus, message) => {
  await renderTerminalWithOutput("ready");

  fireOnWebView(
    "message",
    JSON.stringify({ type: "viewChanged", view: { isScrolled: true, historyStatus } }),
  );

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("opens a tapped link only after Open", async () => {
  const { phone } = await renderTerminal();
  fireOnWebView("message", JSON.stringify({ type: "linkTapped", url: "https://example.com/a" }));
  expect(phone.openedUrls).toEqual([]);

  await pressButton("Open");

  await waitFor(() => expect(phone.openedUrls).toEqual(["https://example.com/a"]));
});

test("refuses a link that is not http or https", async () => {
  await renderTerminal();

  fireOnWebView("message", JSON.stringify({ type: "linkTapped", url: "tel:123" }));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Open" })).not.toBeOnTheScreen();
});

test("writes neither keys nor output to storage", async () => {
  const { phone } = await renderTerminalWithOutput("secret-output");
  typeText("secret-input");
  await screen.findByText(/secret-input/);

  act(() => phone.setForeground(false));

  expect(phone.getStoredText()).not.toContain("secret");
});

test("resizes the server's terminal when the font size setting changes", async () => {
  const { server, stores } = await renderTerminal();

  act(() => stores.settings.updateSettings({ fontSize: 20 }));

  await waitFor(() =>
    expect(server.getTerminalSize(SESSION_ID)).toEqual({ columnCount: 31, rowCount: 19 }),
  );
});
