import { formatClockTime, formatTimeAgo } from "./format";

const NOW = new Date(2027, 0, 10, 9, 41).getTime();

test.each([
  [-5, "now"],
  [0.9, "now"],
  [1, "1 min ago"],
  [59, "59 min ago"],
  [60, "1 h ago"],
  [1439, "23 h ago"],
  [1440, "1 d ago"],
])("formats %d elapsed minutes as %s", (minuteCount, expected) => {
  expect(formatTimeAgo(NOW - minuteCount * 60_000, NOW)).toBe(expected);
});

test("omits the date of a time on the same day", () => {
  expect(formatClockTime(new Date(2027, 0, 10, 9, 12).getTime(), NOW)).toBe("9:12");
});

test("includes the date of a time on another day", () => {
  expect(formatClockTime(new Date(2027, 0, 9, 21, 5).getTime(), NOW)).toBe("Jan 9, 21:05");
});
