import fc from "fast-check";
import { AppError } from "../../src/helpers/errors.js";
import { createTestClient } from "./clientFixtures.js";
import { createSignedTestEstimate } from "./estimateFixtures.js";
import { buildLine, createTestInvoice } from "./invoiceFixtures.js";
import { createCompletedTestJob } from "./jobFixtures.js";
import { MONEY_ACTIONS, moneyStepArbitrary } from "./moneyActions.js";
import { expectConsistentTables } from "./moneyAssertions.js";
import { createTestServices, readAllTables } from "./testServices.js";

const sumIncomeByDateAndMethod = ({ payments }) => {
  const sums = {};
  for (const { paidDate, method, amountCents } of payments) {
    sums[`${paidDate} ${method}`] = (sums[`${paidDate} ${method}`] ?? 0) + amountCents;
  }
  return sums;
};

const listOwedCents = ({ invoices }) =>
  invoices.map(({ balanceCents }) => Math.max(0, balanceCents));

const listPayments = ({ payments }) => payments;

// By action name, what an accepted action must leave unchanged.
const CONSERVED_VALUE_SELECTORS = {
  refund: listOwedCents,
  writeOff: listPayments,
  undoWriteOff: listPayments,
  applyCredit: sumIncomeByDateAndMethod,
};

const expectValidTransition = (actionName, previousTables, tables) => {
  expectConsistentTables(tables);
  const selectValue = CONSERVED_VALUE_SELECTORS[actionName];
  expect(selectValue?.(tables)).toEqual(selectValue?.(previousTables));
  for (const { id, number } of previousTables.invoices.filter((invoice) => invoice.number)) {
    expect(tables.invoices.find((invoice) => invoice.id === id).number).toBe(number);
  }
};

const expectUnchangedTables = (previousTables, tables) => expect(tables).toEqual(previousTables);

const createSeededServices = async () => {
  const services = await createTestServices();
  const clientId = await createTestClient(services);
  const jobId = await createCompletedTestJob(services, { clientId, priceCents: 5000 });
  const input = { clientId, lines: [buildLine(10_000)], taxPct: 8.25 };
  await createSignedTestEstimate(services, { ...input, jobId });
  await createTestInvoice(services, input);
  return services;
};

test("random sequences of money actions keep every invariant", async () => {
  const acceptedActionNames = new Set();
  const stepsArbitrary = fc.array(moneyStepArbitrary, { maxLength: 80, size: "max" });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const services = await createSeededServices();
    let tables = await readAllTables(services);
    for (const { name, rowIndex, input } of steps) {
      const { table, runAction } = MONEY_ACTIONS[name];
      const previousTables = tables;
      const id = tables[table][rowIndex % tables[table].length]?.id ?? "missing";
      let isAccepted = true;
      await runAction(services, id, input).catch((error) => {
        if (!(error instanceof AppError && error.userMessage)) throw error;
        isAccepted = false;
      });

      tables = await readAllTables(services);
      if (isAccepted) {
        acceptedActionNames.add(name);
        expectValidTransition(name, previousTables, tables);
      } else {
        expectUnchangedTables(previousTables, tables);
      }
    }
  });

  await fc.assert(property, { numRuns: 40, endOnFailure: true });
  expect(acceptedActionNames).toEqual(new Set(Object.keys(MONEY_ACTIONS)));
});
