import { z } from "zod";
import { notesSchema } from "../../../helpers/validation.js";
import { PROBLEM_KINDS } from "../constants.js";

export const problemSchema = z.object({
  kind: z.enum(Object.keys(PROBLEM_KINDS), "Pick a kind of problem."),
  note: notesSchema,
});
