import { AppError } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { readChecklistItems } from "../../jobs/api/checklistRows.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readOwnerPhotos } from "../../photos/api/photoRows.js";
import { readProblems } from "../../problems/api/problemApi.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import { storeSignature } from "../../signatures/api/signatureFiles.js";
import { SIGNABLE_STAGES } from "../constants.js";
import { buildSignedContent, listChangedParts, selectShownProof } from "../lib/signedContent.js";
import { waiverSchema } from "../lib/waiverSchema.js";

const RECENT_JOB_COUNT = 30;
const STATUS_MESSAGES = {
  before: "This job is over, so it can't be signed before work.",
  after: "Complete the job before the client signs it off.",
};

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

const readWaiverText = async (executor, stage) =>
  stage === "before" ? (await readProfile(executor)).waiverText : null;

const signStage = (services, { jobId, stage }, input) =>
  storeSignature(services, input, async (transaction, signatureColumns) => {
    const { status } = await requireJob(transaction, jobId);
    if (SIGNABLE_STAGES[status] !== stage) {
      throw new AppError(
        "INVALID_STATUS",
        `Job status (${status}) does not allow stage (${stage})`,
        {
          userMessage: STATUS_MESSAGES[stage],
        },
      );
    }
    const waiverText = await readWaiverText(transaction, stage);
    await replaceSignOffRow(transaction, { jobId, stage, waiverText, ...signatureColumns });
  });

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

  getShownProof: async ({ database }, jobId, stage) => {
    const [proof, waiverText] = await Promise.all([
      readProof(database, jobId),
      readWaiverText(database, stage),
    ]);
    return { ...selectShownProof(proof, stage), waiverText };
  },

  /**
   * The likeliest signer: the latest of this job, else of the client's recent jobs, else the client.
   * The walk-in client is another person on each job.
   */
  getDefaultSignerName: ({ database }, jobId) =>
    database.getValue(
      `SELECT coalesce(
         (SELECT signerName FROM jobSignOffs WHERE jobId = jobs.id ORDER BY signedAt DESC),
         iif(isWalkIn, '', NULL),
         (SELECT signerName FROM jobSignOffs WHERE jobId IN (
            SELECT id FROM jobs AS earlier WHERE clientId = clients.id AND startAt <= jobs.startAt
            ORDER BY startAt DESC LIMIT ${RECENT_JOB_COUNT})
          ORDER BY signedAt DESC),
         name)
       FROM jobs CROSS JOIN clients ON clients.id = clientId WHERE jobs.id = ?`,
      [jobId],
    ),

  /** Stores a copy of the profile's waiver text with the signature. */
  signBeforeWork: (services, jobId, input) =>
    signStage(services, { jobId, stage: "before" }, input),

  signOffJob: (services, jobId, input) => signStage(services, { jobId, stage: "after" }, input),

  deleteSignOff: ({ database }, jobId, stage = "after") =>
    database.runTransaction((transaction) => deleteSignOffRow(transaction, jobId, stage)),

  updateWaiver: ({ database }, input) =>
    database.runTransaction((transaction) =>
      updateProfileRow(transaction, parseInput(waiverSchema, input)),
    ),
};

export default signOffApi;
