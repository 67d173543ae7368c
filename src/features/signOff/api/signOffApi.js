import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { readChecklistItems } from "../../jobs/api/checklistRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readOwnerPhotos } from "../../photos/api/photoRows.js";
import { readProblems } from "../../problems/api/problemApi.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";
import { SIGN_OFF_STAGES } from "../constants.js";
import { buildSignedContent, listChangedParts, selectShownProof } from "../lib/signedContent.js";
import { waiverSchema } from "../lib/waiverSchema.js";

const readProof = async (executor, jobId) => {
  const [checklistItems, notes, problems, photos] = await Promise.all([
    readChecklistItems(executor, jobId),
    executor.getValue("SELECT notes FROM jobs WHERE id = ?", [jobId]),
    readProblems(executor, jobId),
    readOwnerPhotos(executor, { jobId }),
  ]);
  return { checklistItems, notes, problems, photos };
};

const deleteSignOffRow = (transaction, jobId, stage) =>
  transaction.run("DELETE FROM jobSignOffs WHERE jobId = ? AND stage = ?", [jobId, stage]);

/** Stores a signature over the job as it is now. */
export const replaceSignOffRow = async (transaction, row) => {
  const content = buildSignedContent(await readProof(transaction, row.jobId), row.stage);
  await deleteSignOffRow(transaction, row.jobId, row.stage);
  await transaction.insertRow("jobSignOffs", { ...row, contentJson: JSON.stringify(content) });
};

/** A signature's `input` is `{ signerName, strokes }`. It replaces an earlier one of its stage. */
const signOffApi = {
  /**
   * Resolves to `{ before, after }`. Each is absent, or its row with the signed `content` and the
   * `changedParts`. Reopening a job keeps both.
   */
  getSignOffs: async ({ database }, jobId) => {
    const rows = await database.getAll("SELECT * FROM jobSignOffs WHERE jobId = ?", [jobId]);
    const proof = rows.length > 0 && (await readProof(database, jobId));
    return Object.fromEntries(
      rows.map(({ contentJson, ...row }) => {
        const content = JSON.parse(contentJson);
        return [
          row.stage,
          { ...row, content, changedParts: listChangedParts(content, proof, row.stage) },
        ];
      }),
    );
  },

  getShownProof: async ({ database }, jobId, stage) =>
    selectShownProof(await readProof(database, jobId), stage),

  /** Stores a copy of the profile's waiver text with the signature. */
  signBeforeWork: (services, jobId, input) =>
    storeSignature(services, input, async (transaction, signatureColumns) => {
      const { status } = await requireJob(transaction, jobId);
      if (!SIGN_OFF_STAGES.before.statuses.includes(status)) {
        throw new AppError(
          "INVALID_STATUS",
          `Job status (${status}) must be "scheduled" or "in_progress"`,
          {
            userMessage: "This job is over, so it can't be signed before work.",
          },
        );
      }
      const { waiverText } = await readProfile(transaction);
      await replaceSignOffRow(transaction, {
        jobId,
        stage: "before",
        waiverText,
        ...signatureColumns,
      });
    }),

  signOffJob: (services, jobId, input) =>
    storeSignature(services, input, async (transaction, signatureColumns) => {
      const { status } = await requireJob(transaction, jobId);
      if (status !== "completed") {
        throw new AppError("JOB_NOT_COMPLETED", `Job status (${status}) must be "completed"`, {
          userMessage: "Complete the job before the client signs it off.",
        });
      }
      await replaceSignOffRow(transaction, { jobId, stage: "after", ...signatureColumns });
    }),

  deleteSignOff: ({ database }, jobId, stage = "after") =>
    database.runTransaction((transaction) => deleteSignOffRow(transaction, jobId, stage)),

  updateWaiver: ({ database }, input) =>
    database.runTransaction((transaction) =>
      updateProfileRow(transaction, parseInput(waiverSchema, input)),
    ),
};

export default signOffApi;
