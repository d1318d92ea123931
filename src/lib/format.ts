import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

/** Returns "now", "2 min", "3 h" or "5 d". A time in the future counts as now. */
export function formatElapsedTime(since: string | number, now: number): string {
  const minuteCount = differenceInMinutes(now, since);
  if (minuteCount < 1) return "now";
  if (minuteCount < minutesInHour) return `${minuteCount} min`;
  if (minuteCount < minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h`;
  return `${Math.floor(minuteCount / minutesInDay)} d`;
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
