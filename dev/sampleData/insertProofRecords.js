import { insertPhotoRow } from "../../src/features/photos/api/photoRows.js";
import { replaceSignOffRow } from "../../src/features/signOff/api/signOffApi.js";
import { MS_PER_MINUTE } from "../../src/helpers/dates.js";
import { getPhotoColumns, SIGNATURE_FILE } from "./images/sampleMedia.js";

const WAIVER_TEXT =
  "Old stains may lighten and not vanish. Loose paint and mortar can come away under pressure.";
const JOBS_PER_PROBLEM = 12;

const insertRoutineProblems = async ({ createId }, transaction) => {
  const jobs = await transaction.getAll(
    `SELECT id, startAt FROM jobs WHERE status = 'completed' AND rowid % ${JOBS_PER_PROBLEM} = 0`,
  );
  await transaction.insertRows(
    "jobProblems",
    jobs.map((job) => ({
      id: createId(),
      jobId: job.id,
      kind: "damage",
      note: "Loose paint on the trim",
      createdAt: job.startAt,
    })),
  );
};

/** Adds problems and a signature before work, and makes each sign-off cover its finished job. */
const insertProofRecords = async (context, transaction, { startedJobId: jobId }) => {
  const startAt = await transaction.getValue("SELECT startAt FROM jobs WHERE id = ?", [jobId]);
  const createdAt = startAt + 4 * MS_PER_MINUTE;
  const problemId = context.createId();
  await insertRoutineProblems(context, transaction);
  await transaction.insertRow("jobProblems", {
    id: problemId,
    jobId,
    kind: "damage",
    note: "Crack by the garage",
    createdAt,
  });
  await insertPhotoRow(transaction, {
    id: context.createId(),
    jobId,
    problemId,
    role: "extra",
    ...getPhotoColumns("driveway", "before"),
    takenAt: createdAt,
  });
  await transaction.updateRow("businessProfile", 1, { waiverText: WAIVER_TEXT });
  const firstSignOff = {
    jobId,
    stage: "before",
    signatureFile: SIGNATURE_FILE,
    signerName: "Marcus Bell",
    signedAt: createdAt + MS_PER_MINUTE,
    waiverText: WAIVER_TEXT,
  };
  for (const row of [firstSignOff, ...(await transaction.getAll("SELECT * FROM jobSignOffs"))]) {
    await replaceSignOffRow(transaction, row);
  }
};

export default insertProofRecords;
