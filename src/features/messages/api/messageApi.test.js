import { toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { MESSAGE_TYPES } from "../constants.js";
import messageApi from "./messageApi.js";

const JOB = {
  clientName: "A&B $& {job}",
  title: "Turnover",
  propertyName: "Unit 1",
  startAt: toTestInstant("11:00", "2027-01-09"),
};

test("fills an edited template with one client's jobs, and keeps their text literal", async () => {
  const services = await createTestServices();
  await messageApi.updateTemplates(services, { moved: "{client}: {job}, {when}" });
  const jobs = [
    JOB,
    { ...JOB, startAt: toTestInstant("13:30", "2027-01-09") },
    { ...JOB, startAt: toTestInstant("14:00", "2027-01-16") },
  ];
  expect((await messageApi.getTexts(services, jobs)).moved).toBe(
    "A&B $& {job}: Turnover (Unit 1), Sat, Jan 9 at 11:00 AM and 1:30 PM and Sat, Jan 16 at 2:00 PM",
  );
});

test("rejects an unknown placeholder, and an empty template restores the default", async () => {
  const services = await createTestServices();
  await expect(
    messageApi.updateTemplates(services, { done: "Code {notes}" }),
  ).rejects.toMatchObject({ field: "done" });
  await messageApi.updateTemplates(services, { done: "Finished" });
  await messageApi.updateTemplates(services, { done: " " });
  expect((await messageApi.getTemplates(services)).done).toBe(MESSAGE_TYPES.done.template);
});
