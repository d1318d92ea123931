import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, renderConnectedApp } from "../render-app";

export const SESSION_ID = "shell";

/** Launches the app and opens a terminal session that is titled "shell". */
export async function renderTerminal() {
  const app = await renderConnectedApp({ hasSampleData: false });
  const { server } = app;
  server.addProject({ id: "api", name: "api" });
  server.addSession({ id: SESSION_ID, projectId: "api", kind: "terminal", title: "shell" });
  await pressButton(/^shell, /);
  await screen.findByLabelText("Terminal input");
  await waitFor(() => expect(screen.queryByTestId("terminal-dimmer")).not.toBeOnTheScreen());
  return {
    ...app,
    getSentText: () =>
      server
        .getInputs(SESSION_ID)
        .map(({ data }) => data)
        .join(""),
  };
}

/** Appends `text` to the native field in one change. */
export function typeText(text: string) {
  const input = screen.getByLabelText("Terminal input");
  fireEvent.changeText(input, input.props.value + text);
}
