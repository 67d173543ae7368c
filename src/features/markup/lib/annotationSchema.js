import { z } from "zod";
import { createRequiredTextSchema } from "../../../helpers/validation.js";
import {
  ANNOTATION_COLORS,
  MAX_ANNOTATION_COUNT,
  MAX_ANNOTATION_TEXT_LENGTH,
  MAX_STROKE_POINT_COUNT,
} from "../constants.js";

// A point is [x, y] in pixels of the original photo.
const pointsSchema = z.array(z.tuple([z.number(), z.number()]));
const color = z.enum(Object.keys(ANNOTATION_COLORS));
// The magnification of the view in which it was drawn; absent means 1.
const zoom = z.number().min(1).optional();

export const annotationTextSchema = z.object({
  text: createRequiredTextSchema("Type the text to show.", MAX_ANNOTATION_TEXT_LENGTH),
});

const annotationSchema = z.discriminatedUnion("type", [
  // The tail, then the tip.
  z.object({ type: z.literal("arrow"), color, zoom, points: pointsSchema.length(2) }),
  // Opposite corners of the bounding box.
  z.object({ type: z.literal("circle"), color, zoom, points: pointsSchema.length(2) }),
  z.object({
    type: z.literal("blur"),
    zoom,
    points: pointsSchema.min(1).max(MAX_STROKE_POINT_COUNT),
  }),
  // The center of the label.
  annotationTextSchema.extend({ type: z.literal("text"), color, points: pointsSchema.length(1) }),
]);

export const annotationsSchema = z
  .array(annotationSchema)
  .min(1, "Draw something first.")
  .max(MAX_ANNOTATION_COUNT, `The limit is ${MAX_ANNOTATION_COUNT} marks on a photo.`);
