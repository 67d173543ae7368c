import { createAppClient } from "../dev/testing/clientFixtures.js";
import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const openJob = async (app, items = []) => {
  const jobId = await createAppJob(app);
  await app.callApi("checklistApi.createItems", jobId, items);
  await app.tap(/^1:30 PM/);
  return jobId;
};

test.beforeEach(({ app }) => app.launch());

test("acceptance 2: a must-do item blocks completion until it is checked", async ({ app }) => {
  await openJob(app);
  await app.tap("Add item");
  await app.fill("What needs doing", "Wash the full surface\nRinse the garage door");
  await app.tap("Must do", "switch");
  await app.tap("Add");
  await app.tap("Wash the full surface", "checkbox");

  await app.tap("Complete");
  // Once beside the button and once in the toast.
  await expect(app.getText("Still to do: Rinse the garage door")).toHaveCount(2);
  await expect(app.getButton("Time worked")).toBeVisible();

  await app.tap("Rinse the garage door", "checkbox");
  await app.tap("Complete");
  await app.tap("Later");
  await expect(app.getText("Completed")).toBeVisible();
  await expect(app.getButton("Create invoice")).toBeVisible();

  await app.tap("Rinse the garage door", "checkbox");
  await app.tap("Keep completed");
  await expect(app.getByRole("checkbox", "Rinse the garage door")).toBeChecked();
  await app.tap("Add item");
  await app.fill("What needs doing", "Seal the slab");
  await app.tap("Must do", "switch");
  await app.tap("Add");
  await app.tap("Reopen");
  await expect(app.getButton("Time worked")).toBeVisible();
});

test("taps on a 300-item checklist show before they are saved, and all count", async ({
  app,
  page,
}) => {
  await openJob(
    app,
    Array.from({ length: 300 }, (_, index) => ({ text: `Window ${index + 1}` })),
  );
  await app.tap("Show all 300");
  // Holds the database queue, as a slow write does.
  await page.evaluate(async () => {
    const { database } = await window.doneslip.getServices();
    database.runTransaction(() => new Promise((resolve) => (window.releaseQueue = resolve)));
  });

  for (const itemNumber of [1, 2, 3, 2, 300]) await app.tap(`Window ${itemNumber}`, "checkbox");
  await expect(app.getText("Checklist · 3 of 300")).toBeVisible();
  await page.evaluate(() => window.releaseQueue());

  expect(await app.queryRows("SELECT text FROM checklistItems WHERE isDone")).toEqual(
    [1, 3, 300].map((itemNumber) => ({ text: `Window ${itemNumber}` })),
  );
  await expect(app.getButton("Time worked")).toBeVisible();
  await expect(app.getText("Checklist · 3 of 300")).toBeVisible();
});

test("notes save themselves, and leaving asks only when they could not", async ({ app, page }) => {
  const notes = "The oil stain by the gate is lighter but not gone.";
  await openJob(app);
  await app.getField("Notes").pressSequentially(notes);
  await app.tap("Report PDF");
  await expect(page.frameLocator("main iframe").getByText(notes)).toBeVisible();
  await app.tap("Back");
  await expect(app.getByRole("img", "Proof score 10 of 100")).toBeVisible();

  await app.fill("Notes", "x".repeat(10_001));
  await expect(app.getText("Not saved. The limit is 10,000 characters.")).toBeVisible();
  await app.tap("Back");
  await app.tap("Discard");

  await app.reload();
  await app.tap(/^1:30 PM/);
  await expect(app.getField("Notes")).toHaveValue(notes);
});

test("a job takes a template and edits, and is cancelled and restored", async ({ app }) => {
  await openJob(app);
  await app.tap(/^Use a template/);
  await app.tap(/^Pressure washing/, "radio");
  await app.tap("Options for Shut off the water");
  await app.tap("Remove item");
  await app.tap("Remove");
  await app.tap("Options for Wash the full surface");
  await app.tap("Edit item");
  await app.fill("What needs doing", "Wash the patio");
  await app.tap("Save item");
  await app.tap("Options for Cover outlets and plants");
  await app.tap("Couldn't do");
  await app.tap("No access");
  await app.tap("Save reason");
  await expect(app.getText("Couldn't do: No access")).toBeVisible();
  await expect(
    app.getText("Still to do: Photograph cracks and loose paint; Wash the patio"),
  ).toBeVisible();
  await expect(app.getText("Checklist · 0 of 9")).toBeVisible();
  await expect(app.getByRole("checkbox", "Wash the patio")).toBeVisible();

  await app.chooseMenuAction("Cancel job");
  await app.getByRole("dialog", "Cancel this job?").getByText("Cancel job").click();
  await expect(app.getText("Cancelled")).toBeVisible();
  await app.tap("Restore job");
  await expect(app.getButton("Start job")).toBeVisible();
});

test("Today leads through the day and keeps an unfinished job in view", async ({ app }) => {
  await createAppJob(app);
  await createAppJob(app, {
    title: "Turnover",
    startAt: toTestInstant("10:00"),
    priceCents: 14_000,
  });
  await expect(app.getText("Thu, Jan 7 · 2 jobs")).toBeVisible();
  await expect(app.getText("$365.00")).toBeVisible();
  await expect(app.getText("Up next · 10:00 AM")).toBeVisible();

  await app.tap("Start job");
  await app.tap("Complete");
  await app.tap("Later");
  await app.tap("Back");
  await expect(app.getText("Up next · 1:30 PM")).toBeVisible();
  await app.tap("Start job");
  await app.tap("Back");
  await expect(app.getButton("Continue")).toBeVisible();

  await app.setTime("2027-01-08T08:00");
  await expect(app.getText("No jobs today")).toBeVisible();
  await expect(app.getButton("1 job not completed Driveway wash")).toBeVisible();
  await expect(app.getButton("1 to invoice $140.00")).toBeVisible();
});

test("the tiles open overdue invoices and the work to invoice or dismiss", async ({ app }) => {
  await createIssuedAppInvoice(app, { dueDate: "2027-01-07" });
  for (const overrides of [{ startAt: toTestInstant("10:00") }, { title: "Platform turnover" }]) {
    await app.callApi("jobApi.completeJob", await createAppJob(app, overrides));
  }
  await app.setTime("2027-01-09T08:00");

  await app.tap("2 to invoice $450.00");
  await app.getButton("Not needed").first().click();
  await app.tap("No invoice needed");
  await expect(app.getText("Platform turnover")).toBeHidden();
  await app.tap("Create invoice");
  await expect(app.getText("Draft")).toBeVisible();
  await app.tap("Back");
  await expect(app.getText("Nothing to invoice")).toBeVisible();
  await app.tap("Back");

  await expect(app.getText("1 draft invoice not issued yet")).toBeVisible();
  await app.tap("1 draft invoice not issued yet");
  await expect(app.getByRole("radio", /^Draft/)).toBeChecked();
  await app.openTab("Today");
  await app.tap("1 overdue $200.00");
  await expect(app.getByRole("radio", /^Overdue/)).toBeChecked();
});

test("jobs that were never started stay on Today, and are then invoiced together", async ({
  app,
}) => {
  const clientId = await createAppClient(app);
  for (const date of ["2027-01-04", "2027-01-05", "2027-01-06"]) {
    await createAppJob(app, { clientId, startAt: toTestInstant("10:00", date) });
  }
  await expect(app.getText("3 jobs not completed")).toBeVisible();
  await app.tap(/^3 jobs not completed/);
  for (const name of [/Jan 4/, /Jan 5/]) {
    await app.tap(name);
    await app.tap("Complete");
    await app.tap("Later");
    await app.tap("Back");
  }
  await app.tap("Back");
  await expect(app.getText("1 job not completed")).toBeVisible();

  await app.tap("2 to invoice $450.00");
  await app.getButton("Invoice 2 visits").first().click();
  await app.tap("Create invoice");
  await expect(app.getText(/^Driveway wash \(Jan [45], 2027\)$/)).toHaveCount(2);
});
