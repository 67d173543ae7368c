import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createSignedAppEstimate } from "../dev/testing/estimateFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const listJobs = (app) => app.queryRows("SELECT * FROM jobs ORDER BY startAt");

const saveJob = async (app, title) => {
  await app.tap("Save job");
  await expect(app.getByRole("heading", title)).toBeVisible();
};

test("an end before the start is rejected until the job ends on a later day", async ({ app }) => {
  await app.launch();
  await createAppJob(app, { startAt: toTestInstant("23:00") });
  await app.openTab("Schedule");
  await app.tap("Add job");
  await app.pickDateTime("End", "11:30");
  await app.pickDateTime("Start", "21:00");
  await expect(app.getButton("End: 10:30 PM")).toBeVisible();
  await app.pickDateTime("End", "02:00");
  await expect(app.getText("The end must be after the start.")).toBeVisible();

  await app.openPicker("Client");
  await app.tap("Add client");
  await app.fill("Name", "Northside Bakery");
  await app.tap("Save client");
  await app.fill("Title", "Night clean");
  await app.tap("Save job");
  await expect(app.getText(/^Not saved yet/)).toBeVisible();

  await app.tap("Ends on a later day", "switch");
  await expect(app.getText("The end must be after the start.")).toBeHidden();
  await expect(app.getText("Overlaps another job")).toBeVisible();
  await saveJob(app, "Night clean");
  await app.tap("Back");
  await expect(app.getButton(/^Night clean, Northside Bakery/)).toHaveCount(2);
});

test("a suggestion fills in an earlier job, and Book again copies one", async ({ app }) => {
  await app.launch();
  const details = { title: "Turnover", address: "Unit 4B", priceCents: 14_000 };
  const copyJobId = await createAppJob(app, {
    ...details,
    startAt: toTestInstant("08:00", "2027-01-04"),
  });
  await app.callApi("checklistApi.createItems", copyJobId, [{ text: "Water the ferns" }]);

  await app.navigate("JobForm");
  await app.selectOption("Client", TEST_CLIENT.name);
  await expect(app.getField("Address")).toHaveValue(TEST_CLIENT.address);
  await app.tap("Turnover · $140.00");
  await saveJob(app, "Turnover");

  await app.navigate("JobForm", { copyJobId });
  await saveJob(app, "Turnover");
  await expect(app.getText("Water the ferns")).toBeVisible();
  expect((await listJobs(app)).slice(1)).toMatchObject([
    { ...details, startAt: toTestInstant("10:00"), endAt: toTestInstant("11:30") },
    { ...details, startAt: toTestInstant("08:00", "2027-01-11") },
  ]);
});

test("an accepted estimate fills in the form and is linked to the new job", async ({ app }) => {
  await app.launch();
  await app.navigate("EstimateDetail", { estimateId: await createSignedAppEstimate(app) });
  await app.tap("Schedule job");
  await expect(app.getField("Price")).toHaveValue("400.00");
  await expect(app.getButton(`Client: ${TEST_CLIENT.name}`)).toBeDisabled();
  await saveJob(app, await app.getField("Title").inputValue());
  const [{ id: jobId }] = await listJobs(app);
  expect(await app.queryRows("SELECT jobId FROM estimates")).toEqual([{ jobId }]);
});

test("at the free quota nothing is saved and the form keeps its input", async ({ app }) => {
  await app.launch();
  const clientId = await createAppClient(app);
  for (let index = 0; index < 10; index++) await createAppJob(app, { clientId });
  await app.navigate("JobForm", { clientId });
  await app.fill("Title", "Gutter clean");
  await app.tap("Save job");
  await expect(app.getText(/all 10 free jobs/)).toBeVisible();
  expect(await listJobs(app)).toHaveLength(10);
  await expect(app.page.getByLabel("Title")).toHaveValue("Gutter clean");
});
