import ROUTES from "../../../src/routes/routeNames.js";
import { createTestBusiness } from "../businessFixtures.js";
import { createTestEstimate } from "../estimateFixtures.js";
import { createCompletedTestJob } from "../jobFixtures.js";

/** Creates the records that ROUTE_CASES shows. Resolves to their `ids`. */
export const createRouteRecords = async (services) => {
  const ids = await createTestBusiness(services);
  const { clientId } = ids;
  await createCompletedTestJob(services, { clientId, title: "Gutter clean" });
  return {
    ...ids,
    estimateId: await createTestEstimate(services, { clientId }),
    pairId: await services.database.getValue("SELECT pairId FROM photos"),
    paymentId: await services.database.getValue("SELECT id FROM payments"),
    tripId: await services.database.getValue("SELECT id FROM trips"),
    expenseId: await services.database.getValue("SELECT id FROM expenses"),
  };
};

// `expectedText` appears only once the screen has loaded. `idNames` are also the params' names.
const createCase = (expectedText, ...idNames) => ({
  expectedText,
  getParams: (ids) => Object.fromEntries(idNames.map((idName) => [idName, ids[idName]])),
});

/** Every route that needs a business profile. A new route fails a test until it is listed here. */
export const ROUTE_CASES = {
  [ROUTES.TODAY]: createCase("Driveway wash"),
  [ROUTES.SCHEDULE]: createCase(/^2 jobs/),
  [ROUTES.MONEY]: createCase(/INV-0001/),
  [ROUTES.INSIGHTS]: createCase(/^Revenue is what/),
  [ROUTES.MORE]: createCase("Business profile"),
  [ROUTES.BUSINESS_PROFILE]: createCase("California"),
  [ROUTES.INVOICE_SETTINGS]: createCase("INV-0002"),
  [ROUTES.CLIENTS]: createCase(/A&B/),
  [ROUTES.CLIENT_DETAIL]: createCase("INV-0001", "clientId"),
  [ROUTES.CLIENT_FORM]: createCase("Save client", "clientId"),
  [ROUTES.CLIENT_IMPORT]: createCase("Choose file"),
  [ROUTES.SEARCH]: createCase("Find anything"),
  [ROUTES.JOB_DETAIL]: createCase("Rinse the garage door", "jobId"),
  [ROUTES.JOB_LIST]: createCase("Gutter clean", "clientId"),
  [ROUTES.TEMPLATES]: createCase("Driveway"),
  [ROUTES.TEMPLATE_EDITOR]: createCase("Save template"),
  [ROUTES.MULTI_DATE_JOB_FORM]: createCase("Tap each day", "propertyId"),
  [ROUTES.TIME_OFF]: createCase(/^1 visit skipped/, "timeOffPeriodId"),
  [ROUTES.MESSAGE_TEMPLATES]: createCase("Running late"),
  [ROUTES.PROPERTY_DETAIL]: createCase("Door 4411", "propertyId"),
  [ROUTES.PROPERTY_FORM]: createCase("Save property", "propertyId"),
  [ROUTES.CALENDAR_FEED]: createCase("Subscribe on this phone", "propertyId"),
  [ROUTES.JOB_FORM]: createCase(/A&B/, "clientId"),
  [ROUTES.JOB_PHOTOS]: createCase("007", "jobId"),
  [ROUTES.CAMERA]: {
    expectedText: "Before 1",
    getParams: ({ jobId }) => ({ jobId, role: "before" }),
  },
  [ROUTES.PHOTO_PAIR]: createCase("007", "jobId", "pairId"),
  [ROUTES.PHOTO_VIEWER]: createCase("007", "jobId", "photoId"),
  [ROUTES.PHOTO_MARKUP]: createCase("Blur", "photoId"),
  [ROUTES.DOCUMENT_PREVIEW]: {
    expectedText: "Share PDF",
    getParams: ({ jobId }) => ({ type: "report", id: jobId }),
  },
  [ROUTES.PDF_THEME_SETTINGS]: createCase("Modern"),
  [ROUTES.INVOICE_DETAIL]: createCase("Partly paid", "invoiceId"),
  [ROUTES.INVOICE_EDITOR]: {
    expectedText: "Driveway wash",
    getParams: ({ draftInvoiceId }) => ({ invoiceId: draftInvoiceId }),
  },
  [ROUTES.INVOICE_LIST]: createCase("INV-0001", "clientId"),
  [ROUTES.PAYMENT_DETAIL]: createCase("INV-0001", "paymentId"),
  [ROUTES.RECEIVABLES]: createCase(/A&B/),
  [ROUTES.STATEMENT]: createCase("Invoice INV-0001", "clientId"),
  [ROUTES.JOB_BILLING]: createCase(/Gutter clean/, "clientId"),
  [ROUTES.ESTIMATE_DETAIL]: createCase("EST-0002", "estimateId"),
  [ROUTES.ESTIMATE_EDITOR]: createCase("Driveway wash", "estimateId"),
  [ROUTES.ESTIMATE_LIST]: createCase(/EST-0002/, "clientId"),
  [ROUTES.ESTIMATE_SIGNATURE]: createCase("$400.00", "estimateId"),
  [ROUTES.JOB_SIGN_OFF]: createCase("Cracked step", "jobId"),
  [ROUTES.SAVED_ITEMS]: createCase("$50.00"),
  [ROUTES.REMINDER_SETTINGS]: createCase("14 days"),
  [ROUTES.TRIP_TRACKER]: createCase("Finding GPS"),
  [ROUTES.TRIP_FORM]: createCase(/Driveway wash/, "tripId"),
  [ROUTES.MISSING_TRIPS]: createCase("Are your first and last drives commuting?"),
  [ROUTES.MILEAGE_RATES]: createCase("Your rate"),
  [ROUTES.EXPENSE_FORM]: createCase(/Driveway wash/, "expenseId"),
  [ROUTES.JOB_PROFITS]: createCase("Driveway wash"),
  [ROUTES.TAX_EXPORT]: createCase(/^Export 20/),
  [ROUTES.BACKUP]: createCase("None yet"),
  [ROUTES.STORAGE]: createCase("January 2027"),
  [ROUTES.RECOVERED_PHOTOS]: createCase("All sorted"),
  [ROUTES.PLAN]: createCase("Pro Lifetime"),
  [ROUTES.ABOUT]: createCase("Terms of use"),
  [ROUTES.LICENSES]: createCase("Open-source licenses"),
};
