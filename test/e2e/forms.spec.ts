import { DICTATED_TEXT } from "../fakes/fake-dictation";
import { expect, getButton, launchWithServer, openSession, test } from "./fixtures";

test("returns to Projects, not to the form, from a session that was just created", async ({
  page,
  server,
}) => {
  await launchWithServer(page, server);
  await getButton(page, "New session in payments-api").click();
  await page.getByRole("radio", { name: "Codex" }).click();
  await page.getByRole("radio", { name: /^Team/ }).click();
  await page.getByLabel("Title (optional)").fill("Add refund reasons");
  await getButton(page, "Create").click();
  await expect(page.getByRole("heading", { name: "Add refund reasons" })).toBeVisible();

  await getButton(page, "Back").click();

  await expect(getButton(page, /^Add refund reasons, /)).toBeVisible();
});

test("keeps dictated text when the backdrop is tapped", async ({ page, server }) => {
  await launchWithServer(page, server);
  await openSession(page, "Migrate to Postgres 17");
  await getButton(page, "Dictate").click();
  await getButton(page, "Stop").click();
  await expect(page.getByLabel("Dictated text")).toHaveValue(DICTATED_TEXT);

  await page.touchscreen.tap(200, 150);
  await getButton(page, "Send").click();

  await expect
    .poll(async () => (await server.api.getTranscript("postgres-17", { limit: 1 })).entries)
    .toMatchObject([{ role: "user", text: DICTATED_TEXT }]);
});
