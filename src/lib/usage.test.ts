import { addMinutes } from "date-fns/addMinutes";

import { formatResetTime, getCurrentPercent, getHighestPercent, getUsageTone } from "./usage";

/** Monday, 9:00 local time. */
const NOW = new Date(2026, 5, 8, 9).getTime();

function createWindow(usedPercent: number, resetMinuteCount: number) {
  return {
    name: "5 hours",
    usedPercent,
    resetsAt: addMinutes(NOW, resetMinuteCount).toISOString(),
  };
}

function createAccount(...windows) {
  return { id: "work", label: "Work", agentType: "codex", windows };
}

test("does not round a percent up to 100", () => {
  expect(getCurrentPercent(createWindow(99.7, 10), NOW)).toBe(99);
});

test("has no current percent from the reset time on", () => {
  expect(getCurrentPercent(createWindow(80, 0), NOW)).toBeUndefined();
});

test("takes the highest percent from the current windows only", () => {
  const account = createAccount(createWindow(95, -1), createWindow(20, 10), createWindow(41, 600));

  expect(getHighestPercent(account, NOW)).toBe(41);
});

test("has no highest percent without windows", () => {
  expect(getHighestPercent(createAccount(), NOW)).toBeUndefined();
});

test.each([
  [69, "success"],
  [70, "warning"],
  [89, "warning"],
  [90, "danger"],
])("gives %i percent the tone %s", (percent, expectedTone) => {
  expect(getUsageTone(percent)).toBe(expectedTone);
});

test.each([
  [-5, "Reset at 8:55"],
  [0.2, "Resets in 1 min"],
  [38, "Resets in 38 min"],
  [120, "Resets in 2 h"],
  [192, "Resets in 3 h 12 min"],
  [24 * 60, "Resets Tue 9:00"],
  [6.5 * 24 * 60, "Resets Sun 21:00"],
  [7 * 24 * 60, "Resets Jun 15, 9:00"],
])("formats a reset in %d minutes as %s", (minuteCount, expectedText) => {
  expect(formatResetTime(createWindow(0, minuteCount).resetsAt, NOW)).toBe(expectedText);
});
