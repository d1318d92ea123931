import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set`,
    );
  return path;
}

/** Playwright options for a 390 × 844 phone. */
export const PHONE_BROWSER_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  permissions: ["clipboard-read", "clipboard-write"],
  contextOptions: { reducedMotion: "reduce" as const },
  launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
};
