import type { Page } from "@playwright/test";

import { getButton, launchWithServer, openSession } from "../fixtures";
import { holdFailingRequests, type Scenario } from "./scenario";

/** One error for each kind of recovery action. */
const TITLE_BY_ERROR_CODE = {
  unsupportedLanguage: "Not available in your language",
  modelMissing: "Download your language",
  noSpeech: "No speech heard",
};

async function openSheet(page: Page) {
  await openSession(page, "Webhook retries");
  await getButton(page, "Dictate").click();
}

export const DICTATION_SCENARIOS: Scenario[] = [
  {
    title: "dictation that cannot record",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      for (const [code, title] of Object.entries(TITLE_BY_ERROR_CODE)) {
        await page.goto(`/?dictationError=${code}`);
        await openSheet(page);
        await captureScene(`dictation-error-${code}`, title);
      }
    },
  },
  {
    title: "dictation whose upload fails",
    async run({ page, server, captureScene }) {
      await launchWithServer(page, server);
      const failRequests = await holdFailingRequests(page, "**/transcriptions");
      await openSheet(page);
      await page.getByRole("radio", { name: "On my server" }).click();
      await getButton(page, "Stop").click();
      await captureScene("dictation-transcribing", "Transcribing on your server…");
      failRequests();
      await captureScene("dictation-upload-failed", /Your recording is kept/);
    },
  },
];
