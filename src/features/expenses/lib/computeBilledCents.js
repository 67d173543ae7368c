import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";

/** What the client is charged for a billable expense. */
const computeBilledCents = ({ amountCents, markupPct }) =>
  roundCents(new Big(markupPct).plus(100).times(amountCents).div(100));

export default computeBilledCents;
