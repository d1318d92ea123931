import { daysInWeek, millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

import { formatClockTime } from "./format";
import type { Account, RateLimitWindow } from "./protocol/records";

const HIGH_USAGE_PERCENT = 70;
const CRITICAL_USAGE_PERCENT = 90;

/**
 * Returns undefined once the window has reset, because its figure is then out of date. It rounds
 * down, so that 100 means that the limit is reached.
 */
export function getCurrentPercent(window: RateLimitWindow, now: number): number | undefined {
  return Date.parse(window.resetsAt) > now ? Math.floor(window.usedPercent) : undefined;
}

/** Returns undefined if the account has no current window. */
export function getHighestPercent(account: Account, now: number): number | undefined {
  const percents = account.windows.flatMap((window) => getCurrentPercent(window, now) ?? []);
  return percents.length > 0 ? Math.max(...percents) : undefined;
}

export function getUsageTone(percent: number): "success" | "warning" | "danger" {
  if (percent >= CRITICAL_USAGE_PERCENT) return "danger";
  return percent >= HIGH_USAGE_PERCENT ? "warning" : "success";
}

/** Returns "Resets in 3 h 12 min", "Resets Tue 9:00" or, for a time in the past, "Reset at 9:12". */
export function formatResetTime(resetsAt: string, now: number): string {
  const minuteCount = Math.ceil((Date.parse(resetsAt) - now) / millisecondsInMinute);
  if (minuteCount <= 0) return `Reset at ${formatClockTime(resetsAt, now)}`;
  if (differenceInCalendarDays(resetsAt, now) >= daysInWeek) {
    return `Resets ${formatClockTime(resetsAt, now)}`;
  }
  if (minuteCount >= minutesInDay) return `Resets ${format(resetsAt, "EEE H:mm")}`;

  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return `Resets in${hours > 0 ? ` ${hours} h` : ""}${minutes > 0 ? ` ${minutes} min` : ""}`;
}
