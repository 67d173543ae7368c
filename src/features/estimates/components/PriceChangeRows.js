import { AmountRow } from "../../../components/index.js";
import { listPriceChangeRows } from "../lib/estimateRules.js";

/** Renders nothing unless `estimate` is a revision or a change order. */
const PriceChangeRows = ({ estimate }) =>
  listPriceChangeRows(estimate).map((row, index, rows) => (
    <AmountRow key={row.label} {...row} isEmphasized={index === rows.length - 1} />
  ));

export default PriceChangeRows;
