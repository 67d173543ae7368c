import sharp from "sharp";
import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createAppEstimate } from "../dev/testing/estimateFixtures.js";
import { buildLine, createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import ROUTES from "../src/routes/routeNames.js";
import { addGeneratedPhoto } from "./support/photoFixtures.js";
import sharePdf from "./support/sharePdf.js";
import { expect, test } from "./support/test.js";

const THEME_LABELS = ["Classic", "Modern", "Bold", "Minimal"];
const MIXED_TEXTS = [
  "Rinse the garage door",
  "Вымыть холодильник внутри и снаружи",
  "浴室のカビを取り除き、鏡と蛇口を磨いてから換気扇を掃除する",
  "WASH AND WAX ".repeat(14),
];
const getMixedText = (index) => `${index + 1}. ${MIXED_TEXTS[index % MIXED_TEXTS.length]}`;

const openPreview = (app, type, id) => app.navigate(ROUTES.DOCUMENT_PREVIEW, { type, id });
const getPreviewBody = (app) => app.page.getByTitle("PDF preview").contentFrame().locator("body");

const addPair = async (app, jobId, [beforeOptions, afterOptions], caption) => {
  const { pairId } = await addGeneratedPhoto(
    app,
    { jobId, role: "before", caption },
    beforeOptions,
  );
  await addGeneratedPhoto(app, { jobId, role: "after", pairId }, afterOptions);
};

const addLogo = async (app) => {
  const svg = '<svg width="200" height="200"><circle cx="100" cy="100" r="90"/></svg>';
  const bytes = await sharp(Buffer.from(svg)).png().toBuffer();
  const logoUri = await app.callService("mediaStore.getUri", "source.png");
  await app.callService("fileStore.writeBase64", logoUri, bytes.toString("base64"));
  await app.callApi("profileApi.updateProfile", { logoUri });
};

// Content that overflowed its computed page would add a page that the footers do not count.
const expectNumberedPages = ({ pageTexts }) =>
  pageTexts.forEach((text, index) =>
    expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`),
  );

test("shares a job report with its photos, and shares it again for free", async ({ app }) => {
  await app.launch();
  const jobId = await createAppJob(app);
  const beforeOptions = { width: 1800, height: 1200, orientation: 6 };
  await addPair(app, jobId, [beforeOptions, { width: 1200, height: 1800 }], "From the street");
  await app.navigate(ROUTES.JOB_DETAIL, { jobId });
  await app.tap("Report PDF");
  await expect(getPreviewBody(app).getByRole("img", { name: "Before" })).toBeVisible();

  const pdf = await sharePdf(app);
  expect(pdf.name).toBe("Job report 2027-01-07 Maple Court Rentals.pdf");
  expect(pdf.pageSize).toEqual([612, 792]);
  expect(pdf.text).toContain("Bright Line Exterior Care");
  expect(pdf.text).toMatch(/Before Jan 7, 9:0\d AM From the street After Jan 7/);
  expect(pdf.images.map(({ width, height }) => `${width}x${height}`)).toEqual([
    "1000x667",
    "667x1000",
  ]);

  await expect(app.getText("Sharing this PDF again is free.")).toBeVisible();
  expect((await sharePdf(app)).uri).toBe(pdf.uri);
  await app.tap("Back");
  await app.tap("Report PDF");
  await expect(app.getText("4 of 5 free PDFs left this month.")).toBeVisible();
});

test("an issued invoice prints the client as typed at issue, and the editor's total", async ({
  app,
}) => {
  const name = '<b>A&B</b> "Co" / 100%';
  await app.launch({ profile: { paymentLink: "pay.example/bright" } });
  const clientId = await createAppClient(app, { name });
  const invoiceId = await createIssuedAppInvoice(app, {
    clientId,
    lines: [buildLine(4_500, { qty: 3 })],
    discountType: "amount",
    discountValue: 6_000,
    taxPct: 21,
  });
  await app.callApi("clientApi.updateClient", clientId, { name, address: "9 New Road" });
  await app.navigate(ROUTES.INVOICE_EDITOR, { invoiceId });
  await expect(app.getText("$90.75").first()).toBeVisible();

  await openPreview(app, "invoice", invoiceId);
  const pdf = await sharePdf(app);
  expect(pdf.name).toBe("Invoice INV-0001 b A B b Co 100.pdf");
  expect(pdf.text).toContain(name);
  expect(pdf.text).toContain("418 Maple Ct");
  expect(pdf.text).not.toContain("9 New Road");
  expect(pdf.text).toContain("Sales tax (21%) $15.75 Total $90.75 Balance due $90.75");
  expect(pdf.text).toContain("pay.example/bright");
});

test("a shared estimate becomes sent only on confirmation", async ({ app }) => {
  await app.launch();
  const estimateId = await createAppEstimate(app);
  const getStatus = async () => (await app.callApi("estimateApi.getEstimate", estimateId)).status;
  await openPreview(app, "estimate", estimateId);

  expect((await sharePdf(app)).text).toContain("Total $400.00");
  await app.tap("Keep as draft");
  expect(await getStatus()).toBe("draft");
  await app.tap("Share PDF");
  await app.tap("Mark as sent");
  await expect.poll(getStatus).toBe("sent");
});

test("the default theme opens in previews until Pro ends", async ({ app }) => {
  await app.launch({ isPro: true });
  await app.openTab("More");
  await app.tap(/^PDF theme/);
  await app.tap("Bold", "radio");
  await app.tap("Make Bold my default");
  await expect(app.getButton("Bold is your default")).toBeDisabled();
  await app.tap("Back");
  const jobId = await createAppJob(app);
  await openPreview(app, "report", jobId);
  await expect(getPreviewBody(app)).toHaveClass("bold");

  await app.tap("Back");
  await app.setIsPro(false);
  await openPreview(app, "report", jobId);
  await expect(getPreviewBody(app)).toHaveClass("classic");
  await app.tap("Minimal, Pro", "radio");
  await expect(getPreviewBody(app)).toHaveClass("minimal");
  await app.tap("Share PDF");
  await expect(app.getText("The Modern, Bold and Minimal themes come with Pro.")).toBeVisible();
  expect(await app.callService("shareSheet.listSharedFiles")).toEqual([]);
});

test("a long report keeps its pairs and page numbers in every theme", async ({ app }) => {
  const name = "Wolfeschlegelstein & Daughters Mobile Window Washing Company";
  await app.launch({ isPro: true, profile: { ...TEST_CLIENT, name } });
  const jobId = await createAppJob(app, { title: name });
  const items = Array.from({ length: 100 }, (_, index) => ({ text: getMixedText(index) }));
  await app.callApi("checklistApi.createItems", jobId, items);
  await app.callApi("jobApi.updateJobNotes", jobId, MIXED_TEXTS.join(" ").repeat(20));
  const sizes = [
    { width: 400, height: 300 },
    { width: 300, height: 400 },
  ];
  for (let index = 0; index < 8; index++) {
    const options = [index % 2, Math.floor(index / 4)].map((sizeIndex, slotIndex) => ({
      ...sizes[sizeIndex],
      seed: index * 2 + slotIndex,
    }));
    await addPair(app, jobId, options, getMixedText(index));
  }
  await addLogo(app);
  await openPreview(app, "report", jobId);

  for (const themeLabel of THEME_LABELS) {
    await app.tap(themeLabel, "radio");
    const pdf = await sharePdf(app);
    expectNumberedPages(pdf);
    expect(pdf.text).toContain("98. Вымыть холодильник");
    const [logo, ...photos] = pdf.images;
    expect([logo.channels, logo.data[3]]).toEqual([4, 0]);
    expect(photos).toHaveLength(16);
    for (let index = 0; index < photos.length; index += 2) {
      expect(photos[index].pageNumber).toBe(photos[index + 1].pageNumber);
    }
  }
});

test("a 200-line A4 invoice repeats its column heads in every theme", async ({ app }) => {
  await app.launch({ isPro: true, profile: { countryCode: "GB", currency: "GBP" } });
  const lines = Array.from({ length: 200 }, (_, index) =>
    buildLine(1_000, { description: getMixedText(index) }),
  );
  await openPreview(app, "invoice", await createIssuedAppInvoice(app, { lines, taxPct: 20 }));

  for (const themeLabel of THEME_LABELS) {
    await app.tap(themeLabel, "radio");
    const pdf = await sharePdf(app);
    expectNumberedPages(pdf);
    expect(pdf.pageSize[1] / pdf.pageSize[0]).toBeCloseTo(Math.SQRT2);
    for (const text of pdf.pageTexts) expect(text.replaceAll(" ", "")).toContain("UNITPRICE");
    expect(pdf.text).toContain("INV-0001");
    expect(pdf.pageTexts.at(-1)).toMatch(/200\. WASH.*VAT \(20%\) £400\.00/);
  }
});
