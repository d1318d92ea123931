import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns "now", "2 min", "3 h" or "5 d". A time in the future counts as now. */
export function formatElapsedTime(since: string | number, now: number): string {
  const minuteCount = differenceInMinutes(now, since);
  if (minuteCount < 1) return "now";
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min`;
  if (minuteCount < MINUTES_PER_DAY) return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
}

export function formatTimeAgo(since: string | number, now: number): string {
  const elapsedTime = formatElapsedTime(since, now);
  return elapsedTime === "now" ? elapsedTime : `${elapsedTime} ago`;
}

/** Returns "9:12" for a time on the same day as `now`, and otherwise "Jan 8, 9:12". */
export function formatClockTime(time: string | number, now: number): string {
  return format(time, isSameDay(time, now) ? "H:mm" : "MMM d, H:mm");
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
