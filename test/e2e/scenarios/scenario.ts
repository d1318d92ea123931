import type { Locator, Page } from "@playwright/test";

import type { DemoServerOptions } from "@/lib/demo/demo-server";

import type { TestServer } from "../../support/test-server";
import { expect, holdRequests, test } from "../fixtures";

interface ScenarioContext {
  page: Page;
  server: TestServer;
  /** Waits until `marker`, a locator or a text, is on the screen, and then inspects the screen. */
  captureScene(sceneName: string, marker: Locator | string | RegExp): Promise<void>;
}

/** A path through the app. Its scenes share one launch, which takes longer than most scenes do. */
export interface Scenario {
  title: string;
  /** A main scenario is also captured on other devices and at a large text size. */
  isMain?: boolean;
  serverOptions?: DemoServerOptions;
  run(context: ScenarioContext): Promise<void>;
}

type SceneInspector = (page: Page, sceneName: string) => Promise<void>;

/** Declares one test per scenario, which calls `inspectScene` for each of its scenes. */
export function declareScenarioTests(scenarios: Scenario[], inspectScene: SceneInspector) {
  for (const { title, isMain, serverOptions = {}, run } of scenarios) {
    test.describe(() => {
      test.use({ serverOptions });
      test(title, { tag: isMain ? "@main" : [] }, ({ page, server }) =>
        run({
          page,
          server,
          async captureScene(sceneName, marker) {
            const isText = typeof marker === "string" || marker instanceof RegExp;
            const locator = isText ? page.getByText(marker) : marker;
            await expect(locator.filter({ visible: true }).last()).toBeAttached();
            await waitForStableLayout(page);
            await inspectScene(page, sceneName);
          },
        }),
      );
    });
  }
}

/** Resolves once no button has moved between two samples, so that sheets and lists are at rest. */
async function waitForStableLayout(page: Page) {
  let previousLayout = "";
  async function isLayoutStable() {
    const layout = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      const buttons = document.querySelectorAll("button, [role=button]");
      return JSON.stringify(Array.from(buttons, (button) => button.getBoundingClientRect()));
    });
    const isStable = layout === previousLayout;
    previousLayout = layout;
    return isStable;
  }
  await expect.poll(isLayoutStable, { intervals: [100] }).toBe(true);
}

/** Delays the matching requests. After the returned function is called, they fail with HTTP 500. */
export function holdFailingRequests(page: Page, urlPattern: string) {
  return holdRequests(page, urlPattern, (route) => route.fulfill({ status: 500 }));
}

export function getLoadingIndicator(page: Page) {
  return page.getByRole("progressbar", { name: "Loading" });
}
