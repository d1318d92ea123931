import { expect, getButton, launchWithServer, test } from "./fixtures";

test("a banner on the preview's home screen opens its session", async ({ page, server }) => {
  await launchWithServer(page, server);
  await page.evaluate(() => window.postMessage("leave-app"));
  await expect(getButton(page, "Panehop, badge 1")).toBeVisible();

  server.updateSession("postgres-17", { status: "needsInput" });

  await expect(getButton(page, "Panehop, badge 2")).toBeVisible();
  await getButton(page, "Needs you: Migrate to Postgres 17 payments-api on workstation").click();
  await expect(page.getByRole("heading", { name: "Migrate to Postgres 17" })).toBeVisible();
});
