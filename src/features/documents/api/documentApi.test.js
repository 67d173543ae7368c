import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createIssuedTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices, setIsPro } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import { readMonthlyUsage } from "../../plan/api/quotas.js";
import documentApi from "./documentApi.js";
import { printBrandedPdf } from "./printContent.js";
import { PRINT_TIMEOUT_MS } from "./printPdf.js";

let services;
let request;

beforeEach(async () => {
  services = await createTestServices();
  request = { type: "invoice", id: await createIssuedTestInvoice(services) };
});
afterEach(() => jest.useRealTimers());

const createPdf = (themeName, options) =>
  documentApi.createPdf(services, { ...request, themeName }, options);
const readPdfCount = () => readMonthlyUsage(services, services.database, "pdfs");
const expectUpgradeError = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ code: "UPGRADE_REQUIRED", details: { reason } });
const mockPendingPrinter = (onPrint) =>
  jest.spyOn(services.pdfPrinter, "printToFile").mockImplementation(() => {
    Promise.resolve().then(onPrint);
    return new Promise(() => {});
  });

test("rejects the sixth PDF of a month before printing, and still previews it", async () => {
  for (let index = 0; index < 5; index++) await createPdf();
  const printToFile = jest.spyOn(services.pdfPrinter, "printToFile");

  await expectUpgradeError(createPdf(), "pdfs");
  expect(printToFile).not.toHaveBeenCalled();
  expect(await documentApi.getPreview(services, request)).toMatchObject({ remainingPdfCount: 0 });
  expect(await readPdfCount()).toBe(5);

  services.clock.setNow(toInstant("2027-02-01"));
  await createPdf();
  expect(await readPdfCount()).toBe(1);
});

test("a preview embeds font subsets only while they cover its text", async () => {
  const readFontLength = async (name) => {
    const clientId = await createTestClient(services, { name });
    const id = await createIssuedTestInvoice(services, { clientId });
    return (await documentApi.getPreview(services, { type: "invoice", id })).fonts[400].length;
  };
  const fullLength = (await services.bundledAssets.readFontBase64(400)).length;
  expect(await readFontLength("Zoë O’Muñoz")).toBeLessThan(fullLength / 5);
  expect(await readFontLength("Łukasz Nguyễn")).toBe(fullLength);
});

test("concurrent calls cannot exceed the quota", async () => {
  const results = await Promise.allSettled(Array.from({ length: 7 }, () => createPdf()));
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(5);
  expect(await readPdfCount()).toBe(5);
});

test("a failed print consumes no quota", async () => {
  jest.spyOn(services.pdfPrinter, "printToFile").mockRejectedValue(new Error("Renderer crashed"));
  await expect(createPdf()).rejects.toMatchObject({ code: "PRINT_FAILED" });
  expect(await readPdfCount()).toBe(0);
});

test("a printer that never settles times out", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "Date"] });
  mockPendingPrinter(() => jest.advanceTimersByTime(PRINT_TIMEOUT_MS));
  await expect(createPdf()).rejects.toThrow(`exceeded ${PRINT_TIMEOUT_MS} ms`);
  expect(await readPdfCount()).toBe(0);
});

test("cancelling during printing rejects at once and consumes no quota", async () => {
  const controller = new AbortController();
  mockPendingPrinter(() => controller.abort());
  await expect(createPdf("classic", controller)).rejects.toMatchObject({ code: "ABORTED" });
  expect(await readPdfCount()).toBe(0);
});

test("a premium theme needs Pro, and the default falls back to classic without it", async () => {
  const getDefaultTheme = async () =>
    (await documentApi.getPreview(services, request)).defaultThemeName;
  await expectUpgradeError(createPdf("bold"), "themes");
  await expectUpgradeError(documentApi.setDefaultTheme(services, "bold"), "themes");

  await setIsPro(services, true);
  await createPdf("bold");
  await documentApi.setDefaultTheme(services, "bold");
  await setIsPro(services, false);
  expect(await getDefaultTheme()).toBe("classic");
  await setIsPro(services, true);
  expect(await getDefaultTheme()).toBe("bold");
});

test("rejects an unknown theme and a deleted record", async () => {
  await expect(createPdf("neon")).rejects.toMatchObject({ code: "INVALID_INPUT" });
  request.id = "deleted";
  await expect(createPdf()).rejects.toMatchObject({ code: "NOT_FOUND" });
  expect(await documentApi.getPreview(services, request)).toBeNull();
});

test("printBrandedPdf renders a caller's sections under the letterhead without quota", async () => {
  const uri = await printBrandedPdf(services, {
    name: "summary",
    title: "Tax summary",
    facts: [],
    sections: [{ type: "text", text: "<i>" }],
  });
  const html = new TextDecoder().decode(await services.fileStore.readBytes(uri));
  expect(uri).toMatch(/\/summary\.pdf$/);
  expect(html).toContain("Bright Line Exterior Care");
  expect(html).toContain(">&lt;i&gt;</p>");
  expect(await readPdfCount()).toBe(0);
});
