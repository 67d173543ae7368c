import { getClientFilePath } from "../../dev/testing/clientFileFixtures.js";
import { createAppJob } from "../../dev/testing/jobFixtures.js";
import { buildBookingInput } from "../../dev/testing/recurrenceFixtures.js";
import ROUTES from "../../src/routes/routeNames.js";

const chooseClientFile = (app) =>
  app.chooseFiles(getClientFilePath("jobber.csv"), () => app.tap("Choose file"));
const chooseNewBackup = async (app) => {
  const { uri } = await app.callApi("backupApi.createBackup");
  const file = { name: "backup.zip", mimeType: "application/zip", buffer: await app.readFile(uri) };
  await app.chooseFiles(file, () => app.tap(/^Restore from a backup/));
  await app.getButton("Replace and restore").waitFor();
};
const denyPermission = (name) => (app) => app.callService("permissions.setStatus", name, "denied");

const onboarding = {
  arrange: (app) => app.launch({ profile: null }),
  listStates: () => ({
    form: [ROUTES.ONBOARDING],
    "country-sheet": [ROUTES.ONBOARDING, {}, /^Country:/],
    errors: [ROUTES.ONBOARDING, {}, (app) => app.tap("Get started")],
  }),
};

const empty = {
  arrange: (app) => app.launch(),
  listStates: () => ({
    today: [ROUTES.TODAY],
    schedule: [ROUTES.SCHEDULE],
    invoices: [ROUTES.MONEY, { segment: "invoices" }],
    estimates: [ROUTES.MONEY, { segment: "estimates" }],
    expenses: [ROUTES.MONEY, { segment: "expenses" }],
    trips: [ROUTES.MONEY, { segment: "trips" }],
    insights: [ROUTES.INSIGHTS],
    "job-profits": [ROUTES.JOB_PROFITS],
    "tax-export": [ROUTES.TAX_EXPORT],
    search: [ROUTES.SEARCH],
    clients: [ROUTES.CLIENTS],
    "client-form": [ROUTES.CLIENT_FORM],
    "client-import": [ROUTES.CLIENT_IMPORT],
    "client-import-review": [ROUTES.CLIENT_IMPORT, {}, chooseClientFile],
    "client-import-columns": [
      ROUTES.CLIENT_IMPORT,
      {},
      chooseClientFile,
      (app) => app.tap("Columns", "tab"),
    ],
    "job-form": [ROUTES.JOB_FORM],
    "client-sheet": [ROUTES.JOB_FORM, {}, /^Client:/],
    "new-client-sheet": [ROUTES.JOB_FORM, {}, /^Client:/, "Add client"],
    "jobs-to-invoice": [ROUTES.JOB_LIST, { filter: "uninvoiced" }],
    "job-deleted": [ROUTES.JOB_DETAIL, { jobId: "missing" }],
    "invoice-editor": [ROUTES.INVOICE_EDITOR],
    "line-sheet": [ROUTES.INVOICE_EDITOR, {}, "Add line"],
    "saved-items-sheet": [ROUTES.INVOICE_EDITOR, {}, "Saved items"],
    "estimate-editor": [ROUTES.ESTIMATE_EDITOR],
    "expense-form": [ROUTES.EXPENSE_FORM],
    "trip-form": [ROUTES.TRIP_FORM],
    templates: [ROUTES.TEMPLATES],
    "template-editor": [ROUTES.TEMPLATE_EDITOR],
    "saved-items": [ROUTES.SAVED_ITEMS],
    "pdf-theme": [ROUTES.PDF_THEME_SETTINGS],
    reminders: [ROUTES.REMINDER_SETTINGS],
    backup: [ROUTES.BACKUP],
    plan: [ROUTES.PLAN],
    about: [ROUTES.ABOUT],
    licenses: [ROUTES.LICENSES],
    "privacy-sheet": [ROUTES.ABOUT, {}, "Privacy"],
    "upgrade-sheet": [ROUTES.TEMPLATES, {}, "See Pro"],
    "backup-saved-dialog": [
      ROUTES.BACKUP,
      {},
      "Back up now",
      (app) => app.getButton("Not yet").waitFor(),
    ],
    "restore-dialog": [ROUTES.BACKUP, {}, chooseNewBackup],
    "progress-dialog": [
      ROUTES.PLAN,
      {},
      (app) => app.callService("billing.setMode", "slow"),
      "Restore purchases",
    ],
    "location-denied": [ROUTES.TODAY, {}, denyPermission("location"), "Start trip"],
    "calendar-denied-dialog": [
      ROUTES.MORE,
      {},
      denyPermission("calendar"),
      (app) => app.tap("Calendar sync", "switch"),
    ],
  }),
};

// Records with no optional values, and more occurrences than the free job quota allows.
const free = {
  arrange: async (app) => {
    await app.launch();
    const clientId = await app.callApi("clientApi.createClient", { name: "Ana Reyes" });
    const jobIds = [];
    while (jobIds.length < 9) {
      jobIds.push(await createAppJob(app, { clientId, address: null, priceCents: null }));
    }
    await app.callApi("bookingApi.createBooking", buildBookingInput({ clientId }));
    await app.setTime("2027-01-19T08:00");
    const newClientId = await app.callApi("clientApi.createClient", { name: "Bo Chen" });
    return { jobId: jobIds[0], clientId: newClientId };
  },
  listStates: ({ jobId, clientId }) => ({
    "today-blocked": [ROUTES.TODAY],
    "blocked-occurrence-sheet": [ROUTES.TODAY, {}, /^Turnover clean.*Locked/],
    "jobs-unfinished": [ROUTES.JOB_LIST, { filter: "unfinished" }],
    "job-form": [ROUTES.JOB_FORM],
    "schedule-blocked": [ROUTES.SCHEDULE],
    job: [ROUTES.JOB_DETAIL, { jobId }],
    "job-photos": [ROUTES.JOB_PHOTOS, { jobId }],
    "photo-pair": [ROUTES.PHOTO_PAIR, { jobId, pairId: "new" }],
    "report-preview": [ROUTES.DOCUMENT_PREVIEW, { type: "report", id: jobId }],
    client: [ROUTES.CLIENT_DETAIL, { clientId }],
    "client-jobs": [ROUTES.JOB_LIST, { clientId }],
    "client-invoices": [ROUTES.INVOICE_LIST, { clientId }],
    "job-billing": [ROUTES.JOB_BILLING, { clientId }],
  }),
};

const lock = {
  arrange: async (app) => {
    await app.launch();
    await app.callApi("lockApi.setLockEnabled", true);
    await app.callService("authenticator.setMode", "fails");
  },
  listStates: () => ({
    screen: [
      ROUTES.TODAY,
      {},
      async (app) => {
        await app.page.reload();
        await app.getButton("Unlock").waitFor();
      },
    ],
  }),
};

export default { onboarding, empty, free, lock };
