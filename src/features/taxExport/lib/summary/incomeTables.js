import { formatNumber } from "../../../../helpers/numbers.js";
import { formatCount, joinWithAnd } from "../../../../helpers/text.js";
import { formatLine, LINE_COLUMN } from "./buildTable.js";

export const defineIncomeTable = ({ region, summary: { income } }) => ({
  heading: "Income",
  columns: { Item: null, [LINE_COLUMN]: 90, Amount: 110 },
  rows: [
    ["Payments received", "", income.receivedCents],
    ["Refunds given", "", income.refundCents],
    ...(income.returnedCents ? [["Payments returned", "", income.returnedCents]] : []),
    [`${region.taxLabel} collected`, "", -income.taxCents],
  ],
  totalRow: ["Gross receipts", formatLine("1"), income.grossReceiptsCents],
  trailingRow: ["Tips included in gross receipts", "", income.tipCents],
});

export const defineQuarterTable = ({ region, summary: { income, quarters } }) => {
  const buildRow = (label, { netCents, grossReceiptsCents, taxCents, taxableCents }) => [
    label,
    netCents,
    grossReceiptsCents,
    taxCents,
    taxableCents,
  ];
  return {
    heading: `${region.taxLabel} by quarter`,
    columns: {
      Quarter: null,
      "Net received": 120,
      "Gross receipts": 120,
      [region.taxLabel]: 110,
      "Taxable sales": 110,
    },
    rows: quarters.map((quarter, index) => buildRow(`Q${index + 1}: ${quarter.label}`, quarter)),
    totalRow: buildRow("Full year", income),
  };
};

export const defineMethodTable = ({ methods, summary: { income } }) => {
  const buildRow = ({
    label,
    paymentCount,
    receivedCents,
    refundCents,
    returnedCents,
    netCents,
  }) => [label, formatNumber(paymentCount), receivedCents + returnedCents, refundCents, netCents];
  return {
    heading: `Payments by method${income.returnedCents ? ", less returned payments" : ""}`,
    columns: { Method: null, Entries: 60, Received: 120, Refunded: 120, "Net received": 110 },
    rows: methods.map(buildRow),
    totalRow: buildRow({ ...income, label: "All methods" }),
  };
};

const ROW_NOUNS = {
  payment: ["payment"],
  refund: ["refund (negative)", "refunds (negative)"],
  return: ["returned payment (negative)", "returned payments (negative)"],
  credit: ["use of credit", "uses of credit"],
  void: ["move to credit", "moves to credit"],
};

/** The rows of payments.csv by type: "3 payments and 1 refund (negative)". */
export const describePaymentRows = (rows) =>
  joinWithAnd(
    Object.entries(ROW_NOUNS).flatMap(([kind, nouns]) => {
      const rowCount = rows.filter((row) => row.kind === kind).length;
      return rowCount > 0 || kind === "payment" ? formatCount(rowCount, ...nouns) : [];
    }),
  );
