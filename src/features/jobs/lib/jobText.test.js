import { toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { MS_PER_MINUTE } from "../../../helpers/dates.js";
import { formatJobDuration, formatJobTimeRange } from "./jobText.js";

test.each([
  ["09:00", 45, "45 min", "9:00 – 9:45 AM"],
  ["13:30", 65, "1 h 05", "1:30 – 2:35 PM"],
  ["11:00", 120, "2 h", "11:00 AM – 1:00 PM"],
  ["22:00", 240, "4 h", "10:00 PM – Jan 8, 2:00 AM"],
  ["08:00", 57 * 60, "2 d 9 h", "8:00 AM – Jan 9, 5:00 PM"],
])("a job at %s for %d minutes", (time, minuteCount, expectedDuration, expectedRange) => {
  const startAt = toTestInstant(time);
  const job = { startAt, endAt: startAt + minuteCount * MS_PER_MINUTE };

  expect(formatJobDuration(job)).toBe(expectedDuration);
  expect(formatJobTimeRange(job)).toBe(expectedRange);
});
