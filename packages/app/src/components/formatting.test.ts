import { expect, test } from "vitest";
import { formatAge, formatDay, formatPlaybackTime } from "./formatting";

const NOW_MS = new Date(2027, 0, 9, 0, 30).getTime();
const subtractMinutes = (minutes) => new Date(NOW_MS - minutes * 60_000).toISOString();

test.for([
  [-5, "now"],
  [0.9, "now"],
  [59, "59m"],
  [60, "1h"],
  [1439, "23h"],
  [4400, "3d"],
])("an age of %d minutes is %s", ([minutes, expected]) => {
  expect(formatAge(subtractMinutes(minutes), NOW_MS)).toBe(expected);
});

test.for([
  [29, "Today"],
  [31, "Yesterday"],
  [2 * 1440, "Thursday, 7 January"],
])("%d minutes before 00:30 local time is %s", ([minutes, expected]) => {
  expect(formatDay(subtractMinutes(minutes), NOW_MS)).toBe(expected);
});

test.for([
  [0, "0:00"],
  [42_999, "0:42"],
  [600_000, "10:00"],
  [3_723_000, "1:02:03"],
])("position %d ms is %s", ([positionMs, expected]) => {
  expect(formatPlaybackTime(positionMs)).toBe(expected);
});
