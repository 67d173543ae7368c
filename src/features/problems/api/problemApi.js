import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { readOwnerPhotos } from "../../photos/api/photoRows.js";
import { problemSchema } from "../lib/problemSchema.js";

/** The job's problems, oldest first, each with its `photos`. */
export const readProblems = async (executor, jobId) => {
  const problems = await executor.getAll(
    "SELECT * FROM jobProblems WHERE jobId = ? ORDER BY createdAt, rowid",
    [jobId],
  );
  const photos = problems.length > 0 ? await readOwnerPhotos(executor, { jobId }) : [];
  return problems.map((problem) => ({
    ...problem,
    photos: photos.filter(({ problemId }) => problemId === problem.id),
  }));
};

/** `input` is `{ kind, note? }`. A problem's photos are extras of its job with its `problemId`. */
const problemApi = {
  listProblems: ({ database }, jobId) => readProblems(database, jobId),

  createProblem: ({ clock, crypto, database }, jobId, input) =>
    database.runTransaction(async (transaction) => {
      const row = { ...parseInput(problemSchema, input), id: crypto.createId(), jobId };
      await requireJob(transaction, jobId);
      await transaction.insertRow("jobProblems", { ...row, createdAt: clock.getNow() });
      return row.id;
    }),

  updateProblem: ({ database }, id, input) =>
    database.runTransaction(async (transaction) => {
      const values = parseInput(problemSchema, input);
      requireRecord(await transaction.updateRow("jobProblems", id, values), "problem", id);
    }),

  /** Its photos go with it. */
  deleteProblem: ({ database }, id) =>
    database.runTransaction((transaction) => transaction.deleteRow("jobProblems", id)),
};

export default problemApi;
