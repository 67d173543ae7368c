import resolveTakenAt from "./resolveTakenAt.js";

const NOW = Date.parse("2027-01-07T17:00:00Z");

test.each([
  [
    "Android, in the phone's zone",
    { DateTimeOriginal: "2027:01:07 08:30:15" },
    "2027-01-07T16:30:15Z",
  ],
  [
    "Android, in daylight saving time",
    { DateTimeOriginal: "2026:07:04 08:30:15" },
    "2026-07-04T15:30:15Z",
  ],
  [
    "iOS, east of UTC",
    { DateTimeOriginal: "2027:01:07 08:30:15", OffsetTimeOriginal: "+05:30" },
    "2027-01-07T03:00:15Z",
  ],
  [
    "iOS, west of UTC",
    { DateTimeOriginal: "2027:01:07 08:30:15", OffsetTimeOriginal: "-03:30" },
    "2027-01-07T12:00:15Z",
  ],
  [
    "an edited photo",
    { DateTime: "2027:01:07 08:00:00", DateTimeOriginal: "2027:01:05 08:00:00" },
    "2027-01-05T16:00:00Z",
  ],
  [
    "a camera that sets only DateTime",
    { DateTime: "2027:01:07 08:00:00", DateTimeOriginal: "    :  :     :  :  " },
    "2027-01-07T16:00:00Z",
  ],
])("reads the capture time of %s", (description, exif, expectedTime) => {
  expect(resolveTakenAt(exif, NOW)).toBe(Date.parse(expectedTime));
});

test.each([
  undefined,
  0,
  "0000:00:00 00:00:00",
  "1970:01:01 00:00:00",
  "2026:02:30 10:00:00",
  "2026:02:10 25:00:00",
  "2031:01:01 10:00:00",
])("uses the clock when DateTimeOriginal is %j", (DateTimeOriginal) => {
  expect(resolveTakenAt({ DateTimeOriginal }, NOW)).toBe(NOW);
});
