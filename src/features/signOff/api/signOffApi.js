import { AppError } from "../../../helpers/errors.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";

const deleteSignOffRow = (transaction, jobId) =>
  transaction.run("DELETE FROM jobSignOffs WHERE jobId = ?", [jobId]);

// Reopening a job keeps its sign-off: one accidental tap on a checklist item must not destroy a
// signature. It is displayed only while the job is completed.
const signOffApi = {
  getSignOff: ({ database }, jobId) =>
    database.getFirst("SELECT * FROM jobSignOffs WHERE jobId = ?", [jobId]),

  /** `input` is `{ signerName, strokes }`. It replaces any earlier sign-off of the job. */
  signOffJob: (services, jobId, input) =>
    storeSignature(services, input, async (transaction, signatureColumns) => {
      const { status } = await requireJob(transaction, jobId);
      if (status !== "completed") {
        throw new AppError("JOB_NOT_COMPLETED", `Job status (${status}) must be "completed"`, {
          userMessage: "Complete the job before the client signs it off.",
        });
      }
      await deleteSignOffRow(transaction, jobId);
      await transaction.insertRow("jobSignOffs", { jobId, ...signatureColumns });
    }),

  deleteSignOff: ({ database }, jobId) =>
    database.runTransaction((transaction) => deleteSignOffRow(transaction, jobId)),
};

export default signOffApi;
