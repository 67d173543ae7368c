import { buildJobInput, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { findFeaturedJob } from "./featuredJob.js";

const START_TIMES = ["09:00", "13:30"];

test.each([
  ["08:00", ["scheduled", "scheduled"], "Up next · 9:00 AM"],
  ["09:10", ["scheduled", "scheduled"], "Up next · 9:00 AM"],
  ["08:00", ["cancelled", "scheduled"], "Up next · 1:30 PM"],
  ["12:00", ["scheduled", "scheduled"], "Up next · 1:30 PM"],
  ["14:00", ["in_progress", "scheduled"], "In progress · 9:00 – 10:30 AM"],
  ["18:00", ["scheduled", "completed"], "Not started · 9:00 AM"],
  ["18:00", ["completed", "cancelled"], undefined],
])("at %s with statuses %j the caption is %s", (time, statuses, expectedCaption) => {
  const jobs = statuses.map((status, index) =>
    buildJobInput({ status, startAt: toTestInstant(START_TIMES[index]) }),
  );

  expect(findFeaturedJob(jobs, toTestInstant(time))?.caption).toBe(expectedCaption);
});
