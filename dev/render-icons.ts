// Renders the PNG files in assets/ from the two SVG sources: npx tsx dev/render-icons.ts
import { readFile } from "node:fs/promises";

import { chromium } from "@playwright/test";
import which from "which";

import { colors } from "@/constants/theme";

const COLOR_MARK = "assets/app-mark.svg";
const MONOCHROME_MARK = "assets/app-mark-monochrome.svg";
/** Keeps the mark inside the 66 dp circle that no launcher masks out of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.44;

const ICONS = [
  { name: "icon", source: COLOR_MARK, size: 1024, scale: 0.64, background: colors.surface },
  { name: "favicon", source: COLOR_MARK, size: 48, scale: 0.8, background: colors.surface },
  { name: "adaptive-icon", source: COLOR_MARK, size: 1024, scale: ADAPTIVE_SCALE },
  { name: "monochrome-icon", source: MONOCHROME_MARK, size: 1024, scale: ADAPTIVE_SCALE },
  { name: "notification-icon", source: MONOCHROME_MARK, size: 96, scale: 0.92 },
  { name: "splash-icon", source: COLOR_MARK, size: 512, scale: 1 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which("chromium") });
  try {
    for (const { name, source, size, scale, background = colors.transparent } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`
        <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
          <div style="display: grid; width: ${scale * size}px">${await readFile(source, "utf8")}</div>
        </body>`);
      await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
