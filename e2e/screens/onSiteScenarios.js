import ROUTES from "../../src/routes/routeNames.js";
import { addGeneratedPhoto } from "../support/photoFixtures.js";
import launchWithDemoData from "./launchWithDemoData.js";

const onSite = {
  arrange: async (app) => {
    const ids = await launchWithDemoData(app);
    const jobId = ids.startedJobId;
    const [itemId] = await app.callApi("checklistApi.createItems", jobId, [
      { text: "Wash the side path", heading: "Wash", isRequired: true },
    ]);
    await app.callApi("checklistApi.skipItem", itemId, { skipReason: "gate locked" });
    await app.callApi("jobApi.updateJobNotes", ids.completedJobId, "Agreed to pay 200 extra");
    await app.navigate(ROUTES.CAMERA, { jobId, role: "before" });
    await app.tap("Take photo");
    await app.tap("Done");
    await addGeneratedPhoto(app, { jobId, role: "before", caption: "North wall" });
    return ids;
  },
  listStates: ({ startedJobId: jobId, completedJobId, scheduledJobId }) => ({
    job: [ROUTES.JOB_DETAIL, { jobId }],
    "job-details": [ROUTES.JOB_DETAIL, { jobId }, "Show details"],
    "item-menu": [ROUTES.JOB_DETAIL, { jobId }, "Options for Wash the side path"],
    "item-sheet": [ROUTES.JOB_DETAIL, { jobId }, "Options for Pre-treat stains", "Edit item"],
    "skip-sheet": [ROUTES.JOB_DETAIL, { jobId }, "Options for Pre-treat stains", "Couldn't do"],
    "new-problem-sheet": [ROUTES.JOB_DETAIL, { jobId }, "Report a problem"],
    "problem-sheet": [ROUTES.JOB_DETAIL, { jobId }, /^Crack by the garage/],
    "waiver-sheet": [ROUTES.JOB_DETAIL, { jobId: scheduledJobId }, "Edit your waiver"],
    "review-before-work": [ROUTES.JOB_SIGN_OFF, { jobId, stage: "before" }],
    "sign-before-work": [ROUTES.JOB_SIGN_OFF, { jobId, stage: "before" }, "Continue to sign"],
    "changed-after-signing": [ROUTES.JOB_DETAIL, { jobId: completedJobId }],
    "template-headings": [ROUTES.TEMPLATE_EDITOR, { copyTemplateId: "house-cleaning" }],
    "camera-before": [ROUTES.CAMERA, { jobId, role: "before" }],
    "camera-after": [ROUTES.CAMERA, { jobId, role: "after" }],
    "camera-landscape-after": [ROUTES.CAMERA, { jobId, role: "after" }, "Skip"],
    "camera-finished": [ROUTES.CAMERA, { jobId, role: "after" }, "Skip", "Skip"],
    "camera-denied": [
      ROUTES.JOB_DETAIL,
      { jobId },
      (app) => app.callService("permissions.setStatus", "camera", "denied"),
      "Take Afters",
    ],
  }),
};

export default { onSite };
