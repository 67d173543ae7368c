import { z } from "zod";
import { formatNumber, sumBy } from "../../../helpers/numbers.js";
import { createRequiredTextSchema } from "../../../helpers/validation.js";

const MAX_POINT_COUNT = 20_000;
const MAX_COORDINATE = 10_000;
const MISSING_STROKE_MESSAGE = "Sign in the box with your finger.";

const coordinateSchema = z.number().min(0).max(MAX_COORDINATE);
const strokeSchema = z.array(z.object({ x: coordinateSchema, y: coordinateSchema })).min(1);

// An accidental tap leaves a dot, which is not a signature.
const hasLength = (points) => points.some(({ x, y }) => x !== points[0].x || y !== points[0].y);

/** `strokes` is an array of strokes, each an array of `{ x, y }` in the pad's coordinates. */
export const signatureSchema = z.object({
  signerName: createRequiredTextSchema("Enter your name."),
  strokes: z
    .array(strokeSchema, MISSING_STROKE_MESSAGE)
    .refine((strokes) => strokes.some(hasLength), MISSING_STROKE_MESSAGE)
    .refine(
      (strokes) => sumBy(strokes, (points) => points.length) <= MAX_POINT_COUNT,
      `A signature holds up to ${formatNumber(MAX_POINT_COUNT)} points. Clear it and sign again.`,
    ),
});
