import path from "node:path";

import { setSafeAreaInsets, test } from "../../test/e2e/fixtures";
import { ALL_SCENARIOS } from "../../test/e2e/scenarios/all-scenarios";
import { declareScenarioTests } from "../../test/e2e/scenarios/scenario";
import { DEVICES, OUTPUT_DIRECTORY } from "./devices";

test.beforeEach(async ({ page }, { project }) => {
  const { insets, textScale } = DEVICES[project.name];
  await setSafeAreaInsets(page, insets);
  if (textScale) await page.addInitScript(scaleText, textScale);
});

declareScenarioTests(ALL_SCENARIOS, async (page, sceneName) => {
  const deviceName = test.info().project.name;
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, deviceName, `${sceneName}.png`) });
});

/**
 * Runs in the page, as a stand-in for the system text size. A browser drops `maxFontSizeMultiplier`,
 * so badges and tab labels grow more than on a phone. The terminal's frame is not scaled on either.
 */
function scaleText(textScale: number) {
  if (window !== window.top) return;
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const elements = Array.from(
      document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea, p, li, td, th"),
    ).filter((element) => !scaledElements.has(element));
    const metrics = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize, lineHeight };
    });
    elements.forEach((element, index) => {
      scaledElements.add(element);
      element.style.fontSize = `calc(${metrics[index].fontSize} * ${textScale})`;
      element.style.lineHeight = `calc(${metrics[index].lineHeight} * ${textScale})`;
    });
  }).observe(document, { childList: true, subtree: true });
}
