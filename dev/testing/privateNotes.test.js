import calendarSyncApi from "../../src/features/calendarSync/api/calendarSyncApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import jobApi from "../../src/features/jobs/api/jobApi.js";
import messageApi from "../../src/features/messages/api/messageApi.js";
import propertyApi from "../../src/features/properties/api/propertyApi.js";
import reminderApi from "../../src/features/reminders/api/reminderApi.js";
import rebookApi from "../../src/features/retention/api/rebookApi.js";
import { createTestClient } from "./clientFixtures.js";
import { printTestDocument } from "./documentFixtures.js";
import { createTestEstimate } from "./estimateFixtures.js";
import { createCompletedTestJob, createTestJob } from "./jobFixtures.js";
import { createTestServices } from "./testServices.js";

const PROPERTY_NAME = "Lake House";
const PRIVATE_TEXT = "Lockbox";

let services;
let owner;
let jobId;
beforeEach(async () => {
  services = await createTestServices({ isPro: true });
  const clientId = await createTestClient(services, { notes: `${PRIVATE_TEXT} 1111` });
  const property = { clientId, name: PROPERTY_NAME, accessNotes: `${PRIVATE_TEXT} 2222` };
  owner = { clientId, propertyId: await propertyApi.createProperty(services, property) };
  jobId = await createCompletedTestJob(services, owner);
});

const issueJobInvoice = async () => {
  const [invoiceId] = await jobBillingApi.invoiceJobs(services, [jobId]);
  await invoiceApi.issueInvoice(services, invoiceId);
  return invoiceId;
};

const OUTPUT_READERS = {
  report: () => printTestDocument(services, "report", jobId),
  invoice: async () => printTestDocument(services, "invoice", await issueJobInvoice()),
  estimate: async () => {
    const estimateId = await createTestEstimate(services, { clientId: owner.clientId, jobId });
    return printTestDocument(services, "estimate", estimateId);
  },
  statement: async () => {
    await issueJobInvoice();
    return printTestDocument(services, "statement", { clientId: owner.clientId });
  },
  "job message": async () => messageApi.getTexts(services, [await jobApi.getJob(services, jobId)]),
  "rebooking message": async () => {
    await rebookApi.setInterval(services, owner, { interval: 1, unit: "week" });
    await rebookApi.openMessage(services, owner);
    return services.linking.listOpenedUrls().map(decodeURIComponent);
  },
  notification: async () => {
    await issueJobInvoice();
    await reminderApi.requestPermission(services);
    await reminderApi.syncReminders(services);
    return services.notifications.listScheduledNotifications();
  },
  "calendar event": async () => {
    await createTestJob(services, owner);
    await calendarSyncApi.enableSync(services);
    return services.calendar.getState().events;
  },
};

test.each(Object.keys(OUTPUT_READERS))("no %s holds client or access notes", async (name) => {
  const output = await OUTPUT_READERS[name]();
  expect(Object.keys(output)).not.toHaveLength(0);
  expect(JSON.stringify(output)).not.toContain(PRIVATE_TEXT);
});

test.each(["report", "invoice", "job message", "rebooking message", "calendar event"])(
  "each %s names the property",
  async (name) => {
    expect(JSON.stringify(await OUTPUT_READERS[name]()).includes(PROPERTY_NAME)).toBe(true);
  },
);
