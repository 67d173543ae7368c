import { formatCount } from "../../../helpers/text.js";
import { COUNTED_TABLES } from "../constants.js";

/** "2 clients, 14 jobs, 1 invoice" */
const describeRowCounts = (rowCounts) =>
  Object.entries(COUNTED_TABLES)
    .filter(([table]) => rowCounts[table] > 0)
    .map(([table, noun]) => formatCount(rowCounts[table], noun))
    .join(", ") || "no records";

export default describeRowCounts;
