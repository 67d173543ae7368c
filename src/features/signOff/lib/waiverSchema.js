import { z } from "zod";
import { notesSchema } from "../../../helpers/validation.js";

export const waiverSchema = z.object({ waiverText: notesSchema });
