import path from "node:path";

export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../dist/screenshots");

interface Device {
  viewport: { width: number; height: number };
  insets: { top?: number; bottom?: number; left?: number; right?: number };
  textScale?: number;
}

/** Each key is a Playwright project and a subdirectory of `OUTPUT_DIRECTORY`. */
export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 1024, height: 1366 }, insets: { top: 24, bottom: 20 } },
  "large-text": {
    viewport: { width: 375, height: 812 },
    insets: { top: 47, bottom: 34 },
    textScale: 1.5,
  },
} satisfies Record<string, Device>;
