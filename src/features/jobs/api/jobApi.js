import { parseInput } from "../../../helpers/validation.js";
import { jobNotesSchema } from "../lib/jobSchema.js";
import * as jobQueries from "./jobQueries.js";
import { requireJob } from "./jobRows.js";
import { applyJobTransition } from "./jobStatusRows.js";

const createTransitionMethod = (transitionName) => (services, id) =>
  services.database.runTransaction((transaction) =>
    applyJobTransition(services, transaction, id, transitionName),
  );

const jobApi = {
  ...jobQueries,

  startJob: createTransitionMethod("start"),
  /** Throws CHECKLIST_INCOMPLETE, naming the items, while a required item is unchecked. */
  completeJob: createTransitionMethod("complete"),
  reopenJob: createTransitionMethod("reopen"),
  cancelJob: createTransitionMethod("cancel"),
  /** Returns a cancelled or started job to scheduled. */
  restoreJob: createTransitionMethod("restore"),

  /** `options` are runTransaction's. A deleted job is ignored: an autosave can follow a deletion. */
  updateJobNotes: ({ database }, id, notes, options) =>
    database.runTransaction(async (transaction) => {
      await transaction.updateRow("jobs", id, parseInput(jobNotesSchema, { notes }));
    }, options),

  setInvoiceSkipped: ({ database }, id, isInvoiceSkipped) =>
    database.runTransaction(async (transaction) => {
      await requireJob(transaction, id);
      await transaction.updateRow("jobs", id, { isInvoiceSkipped });
    }),
};

export default jobApi;
