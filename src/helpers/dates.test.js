import {
  applyDateConventions,
  formatDateRange,
  formatHour,
  formatLongDateTime,
  formatRelativeDate,
  getWeekStart,
  toInstant,
} from "./dates.js";

const TODAY = "2027-01-07";

test.each([
  [
    { is24Hour: false, isDayFirst: false, firstWeekday: 0 },
    ["January 7, 2027 at 1:05 PM", "Thu, Jan 14", "1p", "2027-01-03"],
    ["Jan 11 – 15", "Mar 29 – Apr 4, 2027", "Dec 28, 2026 – Jan 3, 2027"],
  ],
  [
    { is24Hour: true, isDayFirst: true, firstWeekday: 1 },
    ["7 January 2027 at 13:05", "Thu, 14 Jan", "13", "2027-01-04"],
    ["11 – 15 Jan", "29 Mar – 4 Apr 2027", "28 Dec 2026 – 3 Jan 2027"],
  ],
])("follows the conventions %j", (conventions, expectedTexts, expectedRanges) => {
  applyDateConventions({ getDateConventions: () => conventions });
  expect([
    formatLongDateTime(toInstant(TODAY, 13 * 60 + 5)),
    formatRelativeDate("2027-01-14", TODAY),
    formatHour(13),
    getWeekStart(TODAY),
  ]).toEqual(expectedTexts);
  expect([
    formatDateRange("2027-01-11", "2027-01-15", TODAY),
    formatDateRange("2027-03-29", "2027-04-04"),
    formatDateRange("2026-12-28", "2027-01-03", TODAY),
  ]).toEqual(expectedRanges);
});
