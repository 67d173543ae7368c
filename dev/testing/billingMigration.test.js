import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import parseDocumentRow from "../../src/features/pricing/api/parseDocumentRow.js";
import { listBilledSources } from "../../src/features/invoices/lib/jobLines.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import createNodeServices from "../node/createNodeServices.js";
import { createTestRevision, signTestEstimate } from "./estimateFixtures.js";
import { copyRecordedFormat } from "./formatFixtures.js";
import { toTestInstant } from "./jobFixtures.js";
import { openTestStorage, readAllTables } from "./testServices.js";

let services;
let tables;
beforeEach(async () => {
  services = await openTestStorage(createNodeServices(copyRecordedFormat("v1-random")));
  services.clock.setNow(toTestInstant("20:00"));
  tables = await readAllTables(services);
});

test("after an upgrade, the lines, billedSources and isInvoiced agree", () => {
  const invoices = tables.invoices.filter(({ status }) => status !== "void").map(parseDocumentRow);
  for (const { id, isInvoiced } of [...tables.jobs, ...tables.estimates]) {
    const rows = tables.billedSources.filter(({ sourceId, isLive }) => isLive && sourceId === id);
    expect(rows).toHaveLength(Number(isInvoiced));
    expect(invoices.filter((invoice) => listBilledSources(invoice).has(id))).toMatchObject(
      rows.map(({ invoiceId }) => ({ id: invoiceId })),
    );
  }
});

test("a version 1 job with several signed estimates and extras bills the latest base charge", async () => {
  const { id: jobId } = tables.jobs.find(({ title }) => title === "Deck");
  await jobBillingApi.deleteInvoice(
    services,
    (await jobBillingApi.getJobBilling(services, jobId)).invoiceId,
  );
  const invoiceIds = await jobBillingApi.invoiceJob(services, jobId);
  expect(invoiceIds).toHaveLength(1);
  expect(await invoiceApi.getInvoice(services, invoiceIds[0])).toMatchObject({
    totalCents: 80_000,
  });
});

test("revising a version 1 estimate replaces its paid invoice", async () => {
  const invoice = tables.invoices
    .map(parseDocumentRow)
    .find(
      ({ paidCents, writeOffCents, lines }) =>
        paidCents > 0 && writeOffCents === 0 && lines[0].source?.estimateId,
    );
  await signTestEstimate(
    services,
    await createTestRevision(services, invoice.lines[0].source.estimateId),
  );
  const { totalCents, paidCents } = invoice;
  expect(await invoiceApi.getInvoice(services, invoice.id)).toMatchObject({ status: "void" });
  expect((await readAllTables(services)).invoices.at(-1)).toMatchObject({ totalCents, paidCents });
});
