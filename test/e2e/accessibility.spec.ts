import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { sizes } from "@/constants/theme";

import { expect } from "./fixtures";
import { ALL_SCENARIOS } from "./scenarios/all-scenarios";
import { declareScenarioTests } from "./scenarios/scenario";

/** WCAG exempts links within text, and the terminal's invisible field is never touched. */
const CONTROL_SELECTOR = `:is(button, input, textarea, [role=button], [role=radio], [role=switch],
  [role=tab]):not([aria-label="Terminal input"])`;

/** The Markdown library's browser build gives this scroll container no tab stop. Its phone build is native. */
const MARKDOWN_TABLE_SELECTOR = "div:has(> table)";

declareScenarioTests(ALL_SCENARIOS, async (page, sceneName) => {
  expect.soft(await findSeriousViolations(page), `axe violations in ${sceneName}`).toEqual([]);
  expect.soft(await findSmallControls(page), `small controls in ${sceneName}`).toEqual([]);
});

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode saves opening a second page, but it posts messages that the terminal's frame rejects.
    .setLegacyMode(page.frames().length === 1)
    .options({ resultTypes: ["violations"] })
    .exclude(MARKDOWN_TABLE_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function findSmallControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < sizes.touchTarget);
}
