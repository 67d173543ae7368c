import { launchWithHourlyJob } from "../dev/testing/closeoutFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import ROUTES from "../src/routes/routeNames.js";
import sharePdf from "./support/sharePdf.js";
import { expect, test } from "./support/test.js";

test("tap budget: from Complete to paid, with hours, materials, the drive and the receipt", async ({
  app,
}) => {
  const { jobId } = await launchWithHourlyJob(app);
  await app.navigate(ROUTES.JOB_DETAIL, { jobId });
  let pdf;
  const tapCount = await app.countTaps(async () => {
    await app.tap("Complete");
    await app.tap("Zelle", "radio");
    await app.tap("Save and send");
    // Asked once for the business.
    pdf = await sharePdf(app, "No, log them");
  });
  expect(tapCount).toBeLessThanOrEqual(4);

  expect(pdf.name).toMatch(/^Receipt INV-0001/);
  for (const text of ["3 h 20 min", "$200.00", "Pickets and screws", "$254.88", "Total $454.88"])
    expect(pdf.text).toContain(text);
  expect(pdf.text).not.toMatch(/212\.40|20%|Harbor Hardware/);
  expect(await app.queryRows("SELECT amountCents, method FROM payments")).toEqual([
    { amountCents: 45_488, method: "zelle" },
  ]);
  expect(await app.queryRows("SELECT miles FROM trips WHERE jobId = ?", [jobId])).toEqual([
    { miles: 6.2 },
  ]);
  await expect(app.getButton("View invoice")).toBeVisible();
});

test("tap budget: $80 in cash from a passer-by, from Today", async ({ app }) => {
  await app.launch({ profile: { defaultTaxPct: 8.25 } });
  const tapCount = await app.countTaps(async () => {
    await app.tap("Got paid");
    await app.fill("Amount", "80");
    await app.tap("Cash", "radio");
    await app.tap("Save payment");
  });
  expect(tapCount).toBeLessThanOrEqual(4);
  await app.openTab("Money");
  await expect(app.getButton(/Walk-in.*\$80\.00.*Paid$/)).toBeVisible();
});

test("a job made hourly is timed across a restart, and a double tap on Save bills it once", async ({
  app,
}) => {
  await app.launch({ profile: { hourlyRateCents: 6_000 } });
  const jobId = await createAppJob(app, { startAt: toTestInstant("09:00") });
  await app.navigate(ROUTES.JOB_DETAIL, { jobId });
  await app.chooseMenuAction("Edit job");
  await app.tap("Hourly", "tab");
  await app.tap("Save job");
  await expect(app.getText("$60.00/h")).toBeVisible();
  await app.chooseMenuAction("Add expense");
  await app.fill("Amount", "50");
  await app.tap("Bill to the client", "switch");
  await app.fill("Markup", "10");
  await app.tap("Save expense");

  await app.setTime("2027-01-07T09:00");
  await app.tap("Start job");
  await app.setTime("2027-01-07T10:00");
  await app.tap("Pause");
  await app.setTime("2027-01-08T08:00");
  await app.tap("Resume");
  await app.setTime("2027-01-09T07:00");
  await app.reload();
  await app.tap(/^A timer was left running/);
  await app.tap("Another time");
  await app.pickDateTime("End", "10:30");
  await app.tap("Save time");

  await app.navigate(ROUTES.JOB_DETAIL, { jobId });
  await app.tap("Complete");
  await app.tap("Later");
  await app.chooseMenuAction("Finish the paperwork");
  await expect(app.getByRole("checkbox", /3 h 30 min × \$60\.00/)).toBeChecked();
  await app.tap("Edit invoice");
  await app.fill("Tip", "5");
  await app.tap("Save draft");
  await expect(app.getByRole("checkbox", /^Draft invoice.*\$270\.00/)).toBeChecked();
  await app.tap("Cash", "radio");
  await app.tap("Send the receipt", "checkbox");
  await app.getButton("Save").dblclick();
  await expect(app.getButton(/INV-0001.*Paid$/)).toBeVisible();
  expect(await app.queryRows("SELECT amountCents FROM payments")).toEqual([
    { amountCents: 27_000 },
  ]);
});

test("a cancellation fee waits to be invoiced, and Got paid settles it", async ({ app }) => {
  await app.launch();
  await app.navigate(ROUTES.JOB_DETAIL, { jobId: await createAppJob(app) });
  await app.chooseMenuAction("Cancel job");
  await app.tap("Charge a fee");
  await app.fill("Fee", "40");
  await app.tap("Charge fee");
  await expect(app.getButton("Create invoice")).toBeVisible();
  await app.tap("Back");
  await app.tap("1 to invoice $40.00");
  await app.tap("Not needed");
  await app.tap("I got paid");
  await app.selectOption("Client", "Walk-in");
  await expect(app.getField("Amount")).toHaveValue("");
  await app.selectOption("Job", /^Driveway wash/);
  await expect(app.getField("Amount")).toHaveValue("40.00");
  await app.tap("Save payment");
  await expect(app.getText("Nothing to invoice")).toBeVisible();
});
