import exportHistoryApi from "../../src/features/exportHistory/api/exportHistoryApi.js";
import rebookApi from "../../src/features/retention/api/rebookApi.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import markupApi from "../../src/features/markup/api/markupApi.js";
import photoApi from "../../src/features/photos/api/photoApi.js";
import planApi from "../../src/features/plan/api/planApi.js";
import problemApi from "../../src/features/problems/api/problemApi.js";
import profileApi from "../../src/features/profile/api/profileApi.js";
import savedItemApi from "../../src/features/savedItems/api/savedItemApi.js";
import signOffApi from "../../src/features/signOff/api/signOffApi.js";
import templateApi from "../../src/features/templates/api/templateApi.js";
import timeEntryApi from "../../src/features/timeEntries/api/timeEntryApi.js";
import vehicleApi from "../../src/features/vehicle/api/vehicleApi.js";
import { createTestClient } from "./clientFixtures.js";
import { createSignedTestEstimate } from "./estimateFixtures.js";
import { createTestExpense } from "./expenseFixtures.js";
import { createPhotoFile } from "./imageFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  recordTestPayment,
  recordUndoneWriteOff,
} from "./invoiceFixtures.js";
import { createCompletedTestJob } from "./jobFixtures.js";
import { createScheduleRecords } from "./scheduleFixtures.js";
import { TEST_SIGNATURE } from "./signatureFixtures.js";
import { TEST_PROFILE } from "./testData.js";
import { createTestTrip } from "./tripFixtures.js";

export const BLUR_ANNOTATIONS = [{ type: "blur", points: [[10, 10]] }];

export const createSmallPhoto = (services, seed) =>
  createPhotoFile(services, { width: 48, height: 32, seed });

/** Takes services with no profile to Pro, with a row in every backed-up table. Resolves to ids. */
export const createTestBusiness = async (services) => {
  await profileApi.createProfile(services, {
    ...TEST_PROFILE,
    logoUri: await createSmallPhoto(services, 1),
  });
  await planApi.purchasePlan(services, "lifetime");
  await savedItemApi.createSavedItem(services, buildLine(5_000));
  await services.database.runTransaction((transaction) =>
    transaction.insertRow("mileageRates", { effectiveDate: "2027-01-01", ratePerMile: 0.585 }),
  );
  const templateId = await templateApi.createTemplate(services, {
    name: "Driveway",
    items: [{ text: "Rinse the garage door", isRequired: true }],
  });
  const clientId = await createTestClient(services, {
    name: '<b>A&B</b> "Co" / 100%',
    notes: "Gate 0042\nCafé \\ 東京 𠮷\u2028],",
  });
  await rebookApi.setInterval(services, { clientId }, { interval: 3, unit: "month" });

  const jobId = await createCompletedTestJob(services, { clientId, templateId });
  const { id: photoId, pairId } = await photoApi.addPhoto(services, {
    jobId,
    role: "before",
    caption: "007",
    uri: await createSmallPhoto(services, 2),
  });
  await photoApi.addPhoto(services, {
    jobId,
    role: "after",
    pairId,
    uri: await createSmallPhoto(services, 3),
  });
  await markupApi.saveMarkup(services, photoId, {
    annotations: BLUR_ANNOTATIONS,
    flattenedUri: await createSmallPhoto(services, 4),
  });
  await problemApi.createProblem(services, jobId, { kind: "damage", note: "Cracked step" });
  await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);
  const scheduleIds = await createScheduleRecords(services, clientId);

  const invoiceId = await createIssuedTestInvoice(services, { clientId, jobId, taxPct: 9.975 });
  await recordTestPayment(services, invoiceId, 5_000);
  const estimateId = await createSignedTestEstimate(services, { clientId });
  const draftInvoiceId = await estimateBillingApi.convertEstimate(services, estimateId);
  await estimateBillingApi.excludeJobs(services, estimateId);
  await recordUndoneWriteOff(services, invoiceId);
  await exportHistoryApi.recordExport(services, 2025, {});
  await vehicleApi.saveVehicleYear(services, 2027, { startMiles: 41_200 });
  await createTestTrip(services, { jobId, miles: 12.3 });
  await createTestExpense(services, {
    jobId,
    isMonthly: true,
    receipts: [{ uri: await createSmallPhoto(services, 5) }],
  });
  await timeEntryApi.createEntry(services, jobId, {
    date: "2027-01-06",
    startMinute: 480,
    endMinute: 540,
  });
  return { clientId, jobId, photoId, invoiceId, draftInvoiceId, ...scheduleIds };
};
