import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { TextInput } from "react-native";

import { RuntimeContext } from "@/hooks/use-stores";

import { createFakePhone, type FakePhone } from "../fakes/fake-phone";
import { FakeTerminalWebView } from "../fakes/fake-terminal-web-view";
import { addCleanup } from "./cleanup";
import { addProfile, startRuntime, startServerForTest } from "./test-runtime";

configure({ asyncUtilTimeout: 15_000 });

const routes = getMockContext("./src/app");
// With an empty cache, transforming the routes takes longer than a test's timeout.
for (const key of routes.keys()) routes(key);

function mountApp({ phone, runtime, stores }: ReturnType<typeof startRuntime>) {
  Object.assign(phone.adapters, {
    SheetTextInput: TextInput,
    TerminalWebView: FakeTerminalWebView,
  });
  const view = render(
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} location="/" />
    </RuntimeContext>,
  );
  // Server events arrive over real sockets, outside `act`. Queries wait for their effects instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  addCleanup(() => act(async () => view.unmount()));

  return {
    phone,
    runtime,
    stores,
    /** Ends the app as the system would, and launches it again on the same phone. */
    restart() {
      view.unmount();
      runtime.dispose();
      return renderApp(phone);
    },
  };
}

/** Launches the app on `phone`. */
export function renderApp(phone: FakePhone = createFakePhone()) {
  return mountApp(startRuntime(phone));
}

/** Launches the app on Projects, connected to a new test server that has `serverOptions`. */
export async function renderConnectedApp({ phone = createFakePhone(), ...serverOptions } = {}) {
  const server = await startServerForTest(serverOptions);
  const app = startRuntime(phone);
  const serverStore = await addProfile(app.runtime, server);
  return { ...mountApp(app), server, serverStore };
}

/** Waits for an enabled button, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole("tab", { name: new RegExp(`^${name}`) }));
}

export async function selectOption(name: string) {
  fireEvent.press(await screen.findByRole("radio", { name: new RegExp(`^${name}`) }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillServerForm({ name = "workstation", url, token }) {
  await fillField("Name", name);
  await fillField("Server address", url);
  await fillField("Access token", token);
}
