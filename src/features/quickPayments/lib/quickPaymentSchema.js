import { createOptionalTextSchema, optionalIdSchema } from "../../../helpers/validation.js";
import { paymentSchema } from "../../invoices/lib/paymentSchema.js";

const quickPaymentSchema = paymentSchema.safeExtend({
  /** Without either, the payment is the walk-in client's. A job decides the client. */
  clientId: optionalIdSchema,
  jobId: optionalIdSchema,
  /** The `key` of one of quickPaymentApi.listTargets. Null is the first. */
  targetKey: optionalIdSchema,
  /** The line of a new invoice. */
  description: createOptionalTextSchema(),
});

export default quickPaymentSchema;
