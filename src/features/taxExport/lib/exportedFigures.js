const defineAmount = (label, getValue) => ({ label, getValue, isAmount: true });
const defineCount = (label, getValue) => ({ label, getValue, isAmount: false });

// The keys are stored in taxExports.figuresJson.
const FIGURES = {
  ...Object.fromEntries(
    [1, 2, 3, 4].map((quarter) => [
      `quarter${quarter}Cents`,
      defineAmount(
        `Gross receipts, Q${quarter}`,
        ({ quarters }) => quarters[quarter - 1].grossReceiptsCents,
      ),
    ]),
  ),
  taxCents: defineAmount("Tax collected", ({ income }) => income.taxCents),
  tipCents: defineAmount("Tips", ({ income }) => income.tipCents),
  billedCents: defineAmount("Invoiced", (summary) => summary.billedCents),
  expenseCents: defineAmount("Deductible expenses", ({ expenses }) => expenses.deductibleCents),
  coveredCents: defineAmount("Vehicle costs", ({ coveredExpenses }) => coveredExpenses.amountCents),
  mileageCents: defineAmount("Mileage deduction", ({ mileage }) => mileage.valueCents),
  invoiceCount: defineCount("Invoices", (summary) => summary.invoiceCount),
  paymentCount: defineCount("Payments", ({ income }) => income.paymentCount),
  expenseCount: defineCount("Expenses", (summary) => summary.expenseCount),
  tripCount: defineCount("Trips", ({ mileage }) => mileage.tripCount),
};

/** The figures of a tax summary that are remembered when it is exported. */
export const getExportedFigures = (summary) =>
  Object.fromEntries(
    Object.entries(FIGURES).map(([key, { getValue }]) => [key, getValue(summary)]),
  );

/** `[{ key, label, isAmount, exportedValue, value }]` for each figure that `summary` has changed. */
export const listFigureChanges = (exportedFigures, summary) =>
  Object.entries(FIGURES)
    .map(([key, { getValue, ...figure }]) => ({
      ...figure,
      key,
      exportedValue: exportedFigures[key] ?? 0,
      value: getValue(summary),
    }))
    .filter(({ exportedValue, value }) => value !== exportedValue);
