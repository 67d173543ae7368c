import { createPhotoUpload } from "./support/photoFixtures.js";
import sharePdf from "./support/sharePdf.js";
import { expect, test } from "./support/test.js";

const BUSINESS_NAME = "Rosa's Home Cleaning";
const BUSINESS_PHONE = "555-010-0199";
const CLIENT_NAME = "Zoë Whitfield";
const CLIENT_ADDRESS = "77 Alder Lane";
const CLIENT_NOTES = "Gate code 4821";
const JOB_NOTES = "The shower grout needs resealing soon.";
const REQUIRED_ITEMS = [
  "Clean kitchen counters, sink and stovetop",
  "Disinfect toilets, showers and sinks",
  "Vacuum and mop all floors",
  "Turn off lights and lock up",
];
const CHANNEL_NAMES = ["red", "green", "blue"];

// A photo is identified by the color of its top left corner.
const takePhoto = async (app, roleLabel, cornerColor) => {
  const svgContent = `<rect width="200" height="200" fill="${cornerColor}" />`;
  await app.chooseFiles(await createPhotoUpload({ svgContent, orientation: 6 }), () =>
    app.tap(`Take ${roleLabel} photo`),
  );
  await expect(app.getButton(`View ${roleLabel} photo`)).toBeVisible();
};

const getCornerColor = ({ data }) => {
  const pixel = Array.from(data.slice(0, CHANNEL_NAMES.length));
  return CHANNEL_NAMES[pixel.indexOf(Math.max(...pixel))];
};

test("a new installation reaches a proven, invoiced and paid job by taps alone", async ({
  app,
}) => {
  await test.step("onboarding", async () => {
    await app.launch({ profile: null });
    await app.fill("Business name", BUSINESS_NAME);
    await app.selectOption("State", "California");
    await app.tap("Get started");
    await expect(app.getText("No jobs today")).toBeVisible();
  });

  await test.step("client", async () => {
    await app.openTab("More");
    await app.tap("Clients");
    await app.tap("Add client");
    await app.fill("Name", CLIENT_NAME);
    await app.fill("Address", CLIENT_ADDRESS);
    await app.fill("Notes", CLIENT_NOTES);
    await app.tap("Save client");
  });

  await test.step("job", async () => {
    await app.tap("Add job");
    await app.selectOption("Checklist", /^House cleaning/);
    await app.fill("Price", "200");
    await app.tap("Save job");
    await expect(app.getByRole("heading", "House cleaning")).toBeVisible();
    await expect(app.getText(CLIENT_NOTES)).toBeVisible();
    await app.tap("Start job");
  });

  await test.step("checklist and photo pair", async () => {
    for (const text of REQUIRED_ITEMS) await app.tap(text, "checkbox");
    await app.tap("Add pair");
    await takePhoto(app, "Before", "red");
    await takePhoto(app, "After", "blue");
    await app.tap("Back");
    await app.fill("Notes", JOB_NOTES);
  });

  const completeAndSend = async () => {
    await app.tap("Complete");
    await app.tap(/^Send the job report with it/, "checkbox");
    await app.tap(/^Add your phone or email/);
    await app.fill("Phone", BUSINESS_PHONE);
    await app.tap("Save");
    const pdf = await sharePdf(app, "Save and send");
    expect(pdf.name).toBe(`Invoice INV-0001 ${CLIENT_NAME}.pdf`);
    for (const text of [
      BUSINESS_NAME,
      BUSINESS_PHONE,
      CLIENT_NAME,
      CLIENT_ADDRESS,
      "INV-0001",
      "House cleaning (Jan 7, 2027)",
      JOB_NOTES,
      ...REQUIRED_ITEMS,
    ]) {
      expect(pdf.text).toContain(text);
    }
    expect(pdf.text).toContain("Total $200.00 Balance due $200.00");
    expect(pdf.text).not.toContain(CLIENT_NOTES);
    expect(pdf.images.map(getCornerColor)).toEqual(["red", "blue"]);
  };

  const recordPayments = async () => {
    await app.tap("View invoice");
    await app.tap("Record payment");
    await app.fill("Amount", "50");
    await app.tap("Cash", "radio");
    await app.tap("Save payment");
    await expect(app.getText("Partly paid")).toBeVisible();
    await app.tap("Record payment");
    await app.tap("Zelle", "radio");
    await app.tap("Save payment");
    await expect(app.getButton("Share receipt")).toBeVisible();
  };

  const tapCount = await app.countTaps(async () => {
    await test.step("completion, and the invoice with its report", completeAndSend);
    await test.step("two payments", recordPayments);
  });
  expect(tapCount).toBeLessThanOrEqual(14);

  await test.step("reload", async () => {
    await app.reload();
    await expect(app.getText("All done for today")).toBeVisible();
    await app.tap(/House cleaning.*Completed$/);
    await expect(app.getByRole("img", "Proof score 66 of 100")).toBeVisible();
    await app.tap("Report PDF");
    await expect(app.getText("4 of 5 free PDFs left this month.")).toBeVisible();
    const pdf = await sharePdf(app);
    expect(pdf.name).toBe(`Job report 2027-01-07 ${CLIENT_NAME}.pdf`);
    expect(pdf.images.map(getCornerColor)).toEqual(["red", "blue"]);
    await app.tap("Back");
    await app.tap(/INV-0001.*Paid$/);
    await expect(app.getButton("Cash Jan 7 $50.00")).toBeVisible();
    await expect(app.getButton("Zelle Jan 7 $150.00")).toBeVisible();
  });
});

test("tap budget: the first job, from a new installation to paid", async ({ app }) => {
  await app.launch({ profile: null });
  const tapCount = await app.countTaps(async () => {
    await app.fill("Business name", BUSINESS_NAME);
    await app.tap("Get started");
    await app.tap("Add job");
    await app.openPicker("Client");
    await app.tap("Add client");
    await app.fill("Name", CLIENT_NAME);
    await app.tap("Save client");
    await app.fill("Title", "Driveway wash");
    await app.fill("Price", "200");
    await app.tap("Save job");
    await app.tap("Complete");
    await app.tap("Cash", "radio");
    await app.captureSharedFile(() => app.tap("Save and send"));
  });
  expect(await app.queryRows("SELECT status, totalCents FROM invoices")).toEqual([
    { status: "paid", totalCents: 20_000 },
  ]);
  expect(tapCount).toBeLessThanOrEqual(13);
});
