import ROUTES from "../../src/routes/routeNames.js";
import { addGeneratedPhoto } from "../support/photoFixtures.js";
import launchWithDemoData from "./launchWithDemoData.js";

const jobs = {
  arrange: async (app) => {
    const ids = await launchWithDemoData(app);
    for (const role of ["before", "extra"]) {
      await addGeneratedPhoto(app, { jobId: ids.lastJobId, role }, { width: 400, height: 300 });
    }
    return ids;
  },
  listStates: ({ startedJobId: jobId, completedJobId, markedPhotoId: photoId, ...ids }) => ({
    today: [ROUTES.TODAY],
    "schedule-week": [ROUTES.SCHEDULE],
    "schedule-day": [ROUTES.SCHEDULE, {}, "Thursday, January 7"],
    "date-sheet": [ROUTES.SCHEDULE, {}, "Go to date"],
    form: [ROUTES.JOB_FORM, { jobId: completedJobId }],
    "client-sheet": [ROUTES.JOB_FORM, {}, /^Client:/],
    "template-sheet": [ROUTES.JOB_FORM, {}, /^Checklist:/],
    scheduled: [ROUTES.JOB_DETAIL, { jobId: ids.scheduledJobId }],
    started: [ROUTES.JOB_DETAIL, { jobId }],
    completed: [ROUTES.JOB_DETAIL, { jobId: completedJobId }],
    cancelled: [ROUTES.JOB_DETAIL, { jobId: ids.cancelledJobId }],
    menu: [ROUTES.JOB_DETAIL, { jobId }, "More actions"],
    "delete-dialog": [ROUTES.JOB_DETAIL, { jobId: completedJobId }, "More actions", "Delete job"],
    "add-items-sheet": [ROUTES.JOB_DETAIL, { jobId }, "Add item"],
    "to-invoice": [ROUTES.JOB_LIST, { filter: "uninvoiced" }],
    "sign-off": [ROUTES.JOB_SIGN_OFF, { jobId: completedJobId }],
    "report-preview": [ROUTES.DOCUMENT_PREVIEW, { type: "report", id: completedJobId }],
    photos: [ROUTES.JOB_PHOTOS, { jobId: ids.lastJobId }],
    "add-photos-sheet": [ROUTES.JOB_PHOTOS, { jobId }, "Add photos"],
    "photo-pair": [ROUTES.PHOTO_PAIR, { jobId, pairId: ids.pairId }],
    "photo-viewer": [ROUTES.PHOTO_VIEWER, { jobId, photoId }],
    "photo-caption-sheet": [ROUTES.PHOTO_VIEWER, { jobId, photoId }, /^Caption/],
    "photo-move-sheet": [ROUTES.PHOTO_VIEWER, { jobId, photoId }, /^Move/],
    "photo-markup": [ROUTES.PHOTO_MARKUP, { photoId }],
    "photo-text-sheet": [
      ROUTES.PHOTO_MARKUP,
      { photoId },
      (app) => app.tap("Text", "radio"),
      (app) => app.getByRole("img", /^Photo with/).click({ position: { x: 20, y: 20 } }),
    ],
  }),
};

const more = {
  arrange: async (app) => {
    const { completedJobId } = await launchWithDemoData(app);
    const { clientId } = await app.callApi("jobApi.getJob", completedJobId);
    const templateId = await app.callApi("templateApi.createTemplate", {
      name: "Patio refresh",
      items: [
        { text: "Move the furniture", isRequired: true },
        { text: "Rinse the planters", isRequired: false },
      ],
    });
    return { clientId, templateId };
  },
  listStates: ({ clientId, templateId }) => ({
    tab: [ROUTES.MORE],
    clients: [ROUTES.CLIENTS],
    client: [ROUTES.CLIENT_DETAIL, { clientId }],
    "client-menu": [ROUTES.CLIENT_DETAIL, { clientId }, "More actions"],
    "client-delete-dialog": [ROUTES.CLIENT_DETAIL, { clientId }, "More actions", "Delete client"],
    "client-form": [ROUTES.CLIENT_FORM, { clientId }],
    "client-jobs": [ROUTES.JOB_LIST, { clientId }],
    "client-invoices": [ROUTES.INVOICE_LIST, { clientId }],
    "job-billing": [ROUTES.JOB_BILLING, { clientId }],
    "business-profile": [ROUTES.BUSINESS_PROFILE],
    "invoice-settings": [ROUTES.INVOICE_SETTINGS],
    "pdf-theme": [ROUTES.PDF_THEME_SETTINGS],
    templates: [ROUTES.TEMPLATES],
    "template-sheet": [ROUTES.TEMPLATES, {}, /^Patio refresh/],
    "template-editor": [ROUTES.TEMPLATE_EDITOR, { templateId }],
    "template-item-sheet": [ROUTES.TEMPLATE_EDITOR, { templateId }, "Move the furniture", /^Edit/],
    "saved-items": [ROUTES.SAVED_ITEMS],
    "saved-item-sheet": [ROUTES.SAVED_ITEMS, {}, /^Driveway/],
    "reminder-day-sheet": [ROUTES.REMINDER_SETTINGS, {}, "Add a day"],
    plan: [ROUTES.PLAN],
    backup: [ROUTES.BACKUP],
    "delete-all-dialog": [ROUTES.BACKUP, {}, "Delete all data"],
    search: [ROUTES.SEARCH, {}, (app) => app.fill("Search", "maple")],
    "discard-dialog": [
      ROUTES.CLIENTS,
      {},
      "Add client",
      (app) => app.fill("Name", "Ana"),
      /^(Back|Close)$/,
    ],
  }),
};

export default { jobs, more };
