import dayjs from "dayjs";
import { formatLongDate } from "../../../../helpers/dates.js";
import { buildTable } from "./buildTable.js";
import {
  defineCoveredExpenseTable,
  defineExpenseTable,
  defineMileageTable,
  defineProfitTable,
} from "./deductionTables.js";
import { defineIncomeTable, defineMethodTable, defineQuarterTable } from "./incomeTables.js";
import { definePeriodTable, defineVehicleTable } from "./planningTables.js";
import { listFileNotes, listMethodNotes, listWarnings } from "./summaryNotes.js";

const TABLE_DEFINITIONS = [
  defineIncomeTable,
  defineProfitTable,
  defineMileageTable,
  defineExpenseTable,
  defineCoveredExpenseTable,
  defineVehicleTable,
  definePeriodTable,
  defineQuarterTable,
  defineMethodTable,
];

const buildTextSection = (heading, paragraphs, separator = "\n") => ({
  type: "text",
  heading,
  isKeptTogether: true,
  text: paragraphs.filter(Boolean).join(separator),
});

/** The body of summary.pdf, for printBrandedPdf. */
const buildSummaryContent = (taxYear, preparedAt) => {
  const { year } = taxYear.summary;
  return {
    name: `Tax summary ${year}`,
    title: "Tax summary",
    subtitle: year < dayjs(preparedAt).year() ? `Tax year ${year}` : `Tax year ${year} so far`,
    facts: [
      { label: "Period", value: `Jan 1 – Dec 31, ${year}`, widthRatio: 1.5 },
      { label: "Accounting", value: "Cash basis" },
      { label: "Currency", value: taxYear.currency, widthRatio: 0.8 },
      { label: "Prepared", value: formatLongDate(preparedAt), widthRatio: 1.5 },
    ],
    sections: [
      buildTextSection("Needs attention", listWarnings(taxYear)),
      ...TABLE_DEFINITIONS.map((defineTable) => buildTable(taxYear, defineTable(taxYear))),
      buildTextSection("Files in this export", listFileNotes(taxYear)),
      buildTextSection("Notes for the preparer", listMethodNotes(taxYear), "\n\n"),
    ],
  };
};

export default buildSummaryContent;
