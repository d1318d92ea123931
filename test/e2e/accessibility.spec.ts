import AxeBuilder from "@axe-core/playwright";
import type { Frame, Page } from "@playwright/test";

import { sizes } from "@/constants/theme";

import { expect, test } from "./fixtures";
import { ALL_SCENARIOS } from "./scenarios/all-scenarios";
import { declareScenarioTests } from "./scenarios/scenario";

/** WCAG exempts links within text, and the terminal's invisible controls are never touched. */
const CONTROL_SELECTOR = `:is(button, input, textarea, [role=button], [role=radio], [role=switch],
  [role=tab]):not([aria-label="Terminal input"], .screen-reader-only)`;

declareScenarioTests(ALL_SCENARIOS, async (page, sceneName) => {
  expect.soft(await findSeriousViolations(page), `axe violations in ${sceneName}`).toEqual([]);
  expect.soft(await findSmallControls(page), `small controls in ${sceneName}`).toEqual([]);
});

test.describe("at a width of 320", () => {
  test.use({ viewport: { width: 320, height: 568 } });
  declareScenarioTests(
    ALL_SCENARIOS.filter(({ isMain }) => isMain),
    async (page, sceneName) => {
      expect.soft(await findSmallControls(page), `small controls in ${sceneName}`).toEqual([]);
    },
  );
});

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode saves opening a second page, but it posts messages that the terminal's frame rejects.
    .setLegacyMode(page.frames().length === 1)
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Covers the terminal's frame too. */
async function findSmallControls(page: Page) {
  const controls = await Promise.all(page.frames().map(measureControls));
  return controls.flat().filter(({ width, height }) => Math.min(width, height) < sizes.touchTarget);
}

function measureControls(frame: Frame) {
  return frame
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
}
