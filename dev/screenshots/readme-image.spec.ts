import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { colors } from "@/constants/theme";

import { DEVICES, OUTPUT_DIRECTORY } from "./devices";

const SCENE_NAMES = ["projects", "transcript", "terminal", "usage"];
const IMAGE_PATH = path.join(OUTPUT_DIRECTORY, "screens.png");
const MAX_IMAGE_BYTES = 500_000;

const STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 24px; width: max-content; }
  div { position: relative; background: ${colors.selected}; border: 6px solid ${colors.selected}; border-radius: 52px; overflow: hidden; }
  img { display: block; width: ${DEVICES.phone.viewport.width}px; }
  div::before, div::after { content: ""; position: absolute; left: 50%; translate: -50%; border-radius: 20px; }
  div::before { top: 11px; width: 112px; height: 30px; background: ${colors.backdrop}; }
  div::after { bottom: 8px; width: 134px; height: 5px; background: ${colors.text}; }
`;

test.use({ deviceScaleFactor: 1.5, isMobile: false, viewport: { width: 1800, height: 900 } });

test("composes the README's picture", async ({ page }) => {
  const phones = SCENE_NAMES.map((sceneName) => {
    const data = readFileSync(path.join(OUTPUT_DIRECTORY, "phone", `${sceneName}.png`), "base64");
    return `<div><img src="data:image/png;base64,${data}"></div>`;
  });
  await page.setContent(`<style>${STYLE}</style><main>${phones.join("")}</main>`);

  await page.locator("main").screenshot({ path: IMAGE_PATH, omitBackground: true });

  expect(statSync(IMAGE_PATH).size).toBeLessThan(MAX_IMAGE_BYTES);
});
