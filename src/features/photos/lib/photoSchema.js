import { z } from "zod";
import { createOptionalTextSchema, optionalIdSchema } from "../../../helpers/validation.js";
import { MAX_ZOOM_LEVEL, PHOTO_ROLE_LABELS } from "../constants.js";

export const captionSchema = z.object({ caption: createOptionalTextSchema() });

export const slotSchema = z.object({
  role: z.enum(Object.keys(PHOTO_ROLE_LABELS)),
  pairId: optionalIdSchema,
});

export const photoSchema = captionSchema.extend({
  jobId: optionalIdSchema,
  estimateId: optionalIdSchema,
  problemId: optionalIdSchema,
  zoomLevel: z.int().min(0).max(MAX_ZOOM_LEVEL).default(0),
  ...slotSchema.shape,
});
