import { test as baseTest, expect, type Page, type Route } from "@playwright/test";

import { startTestServer, type TestServer } from "../support/test-server";
import { startPreviewServer } from "./preview-server";

export { expect };

interface ServerCredentials {
  url: string;
  token: string;
}

interface TestFixtures {
  /** Options for `server`, set with `test.use`. */
  serverOptions: object;
  /** The dev server over a scripted backend, with the controls that change it. */
  server: TestServer;
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(preview.url);
      preview.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },
  // Every test fails on an uncaught exception or an unhandled rejection in the page.
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name });
}

export async function fillServerForm(
  page: Page,
  { url, token }: ServerCredentials,
  name = "workstation",
) {
  await page.getByLabel("Name", { exact: true }).fill(name);
  await page.getByLabel("Server address").fill(url);
  await page.getByLabel("Access token").fill(token);
}

/** Launches the app, adds `server` through the editor, and waits on Projects until it is connected. */
export async function launchWithServer(
  page: Page,
  server: ServerCredentials,
  name = "workstation",
) {
  await page.goto("/");
  await getButton(page, "Add server").click();
  await fillServerForm(page, server, name);
  await getButton(page, "Save").click();
  await page.getByRole("status", { name: `${name}, Connected` }).waitFor();
}

export function getSessionRow(page: Page, title: string) {
  return page.getByRole("button", {
    name: new RegExp(`^${title}, (Idle|Running|Needs you|Finished|Error)`),
  });
}

/** Opens a session from its row on Projects. */
export async function openSession(page: Page, title: string) {
  await getSessionRow(page, title).click();
}

export function getTerminalRows(page: Page) {
  return page.frameLocator('iframe[title="Terminal"]').getByRole("listitem");
}

/** Delays the matching requests until the returned function is called, then passes them to `respond`. */
export async function holdRequests(
  page: Page,
  urlPattern: string | RegExp,
  respond = (route: Route) => route.continue(),
) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(urlPattern, (route) => released.then(() => respond(route)));
  return release;
}

/** Gives the page an iPhone's status bar and home indicator insets, for screenshots. */
export async function setSafeAreaInsets(page: Page, insets: object = { top: 47, bottom: 34 }) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
