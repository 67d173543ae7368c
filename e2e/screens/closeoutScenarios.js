import { HOURLY_JOB, launchWithHourlyJob } from "../../dev/testing/closeoutFixtures.js";
import { buildPaymentInput, createIssuedAppInvoice } from "../../dev/testing/invoiceFixtures.js";
import { createAppJob, toTestInstant } from "../../dev/testing/jobFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";

const CLIENT_NAME = "Harbor View Lofts and Marina Homeowners Association of Fairview";

const arrangeRecords = async (app) => {
  const ids = await launchWithHourlyJob(app, { name: CLIENT_NAME });
  const { clientId } = ids;
  const createPastJob = async (overrides) => {
    const startAt = toTestInstant("09:00", "2027-01-05");
    const jobId = await createAppJob(app, { clientId, startAt, ...overrides });
    await app.callApi("timeEntryApi.createEntry", jobId, {
      date: "2027-01-05",
      startMinute: 540,
      endMinute: 665,
    });
    await app.callApi("jobApi.completeJob", jobId);
    return jobId;
  };
  const paidJobId = await createPastJob({ ...HOURLY_JOB, title: "Gate repair" });
  const [invoiceId] = await app.callApi(
    "quickPaymentApi.recordQuickPayment",
    buildPaymentInput(12_500, { jobId: paidJobId }),
  );
  await createIssuedAppInvoice(app, { clientId });
  await createIssuedAppInvoice(app, { clientId });
  return {
    ...ids,
    paidJobId,
    invoiceId,
    unbilledJobId: await createPastJob(),
    unpricedJobId: await createAppJob(app, {
      priceCents: null,
      startAt: toTestInstant("09:00", "2027-01-06"),
    }),
  };
};

const closeout = {
  arrange: arrangeRecords,
  listStates: ({ jobId, expenseId, paidJobId, invoiceId, unbilledJobId, unpricedJobId }) => {
    const openJob = (id, ...steps) => [ROUTES.JOB_DETAIL, { jobId: id }, ...steps];
    const reopenJob = (id) => (app) => app.callApi("jobApi.reopenJob", id);
    const leaveTimerRunning = async (app) => {
      await app.setTime("2027-01-07T13:00");
      await reopenJob(unbilledJobId)(app);
      await app.callApi("timeEntryApi.resumeTimer", unbilledJobId);
      await app.setTime("2027-01-07T21:00");
    };
    return {
      timer: openJob(jobId),
      "time-sheet": openJob(jobId, "Time worked"),
      "billed-time-sheet": openJob(paidJobId, /^Time worked/, /On INV-0001/),
      "timed-job": openJob(paidJobId),
      "hourly-job-form": [ROUTES.JOB_FORM, { jobId }],
      materials: [ROUTES.EXPENSE_FORM, { expenseId }],
      "fee-sheet": openJob(jobId, "More actions", "Cancel job", "Charge a fee"),
      sheet: openJob(jobId, "Complete", (app) => app.tap("Zelle", "radio")),
      "unpriced-sheet": openJob(
        unpricedJobId,
        "Complete",
        (app) => app.fill("Price", "150"),
        (app) => app.tap("Card", "radio"),
        "Other amount or fee",
      ),
      "got-paid": [ROUTES.TODAY, {}, "Got paid"],
      "got-paid-client": [
        ROUTES.TODAY,
        {},
        "Got paid",
        (app) => app.selectOption("Client", CLIENT_NAME),
      ],
      "got-paid-job": openJob(unbilledJobId, "More actions", "Got paid"),
      "invoice-with-report": [
        ROUTES.DOCUMENT_PREVIEW,
        { type: "invoice", id: invoiceId },
        (app) => app.tap("Include the job report", "switch"),
      ],
      "hourly-earnings": [ROUTES.INSIGHTS],
      "overrun-banner": openJob(unbilledJobId, leaveTimerRunning),
      "overrun-dialog": openJob(unbilledJobId, leaveTimerRunning, "Set time"),
    };
  },
};

export default { closeout };
