import fc from "fast-check";
import { addMissingChecksums } from "../../src/features/backup/api/mediaFiles.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import cancelledJobApi from "../../src/features/jobBilling/api/cancelledJobApi.js";
import estimateBillingApi from "../../src/features/jobBilling/api/estimateBillingApi.js";
import jobBillingApi from "../../src/features/jobBilling/api/jobBillingApi.js";
import statementApi from "../../src/features/statements/api/statementApi.js";
import { AppError } from "../../src/helpers/errors.js";
import createNodeServices from "../node/createNodeServices.js";
import createRandom from "../sampleData/createRandom.js";
import { createBackupBytes, createEmptyServices, restoreBytes } from "./backupFixtures.js";
import { excludeLinkableEstimates } from "./billingActions.js";
import { createTestRevision, signTestEstimate } from "./estimateFixtures.js";
import { copyRecordedFormat } from "./formatFixtures.js";
import { buildLine, buildPaymentInput } from "./invoiceFixtures.js";
import { toTestInstant } from "./jobFixtures.js";
import { expectConsistentTables } from "./moneyAssertions.js";
import { openTestStorage, readAllTables, readBusinessData, setIsPro } from "./testServices.js";

const DATE = "2027-02-01";
const STEP_COUNT = 250;
const IS_AGREED_SQL = "status IN ('accepted', 'converted')";

// By name: the rows that an action picks from, and `runAction(services, id, paymentInput)`.
const ACTIONS = {
  pay: ["invoices WHERE status != 'void'", paymentApi.recordPayment],
  payClient: ["clients", paymentApi.recordClientPayment],
  refund: ["invoices WHERE paidCents > 0", paymentApi.recordRefund],
  refundCredit: ["payments WHERE creditCents > 0", paymentApi.refundCredit],
  useCredit: ["clients", paymentApi.spreadCredit],
  markReturned: ["payments WHERE amountCents > 0", paymentApi.markReturned],
  void: ["invoices WHERE status != 'draft'", cancelledJobApi.voidToCredit],
  writeOff: ["invoices WHERE balanceCents > 0", invoiceApi.writeOffBalance],
  undoWriteOff: ["invoices WHERE balanceWriteOffCents > 0", invoiceApi.undoWriteOff],
  convert: [`estimates WHERE ${IS_AGREED_SQL}`, estimateBillingApi.convertEstimate],
  revise: [
    `estimates WHERE ${IS_AGREED_SQL}`,
    async (services, id, { amountCents }) => {
      const lines = [buildLine(amountCents)];
      await signTestEstimate(
        services,
        await createTestRevision(services, id, { lines, discountValue: 0, depositValue: 0 }),
      );
    },
  ],
  invoiceJob: [
    "jobs WHERE status = 'completed'",
    async (services, id) => {
      await excludeLinkableEstimates(services, [id]);
      await jobBillingApi.invoiceJob(services, id);
      expect(await jobBillingApi.invoiceJob(services, id)).toEqual([]);
    },
  ],
};

const readEarlierFigures = async (services) => {
  const { database } = services;
  const statements = [];
  for (const { id: clientId } of await database.getAll("SELECT id FROM clients ORDER BY id")) {
    const statement = await statementApi.getStatement(services, { clientId, period: "all" });
    expect(statement.openingCents).toBe(0);
    statements.push(statement.events.filter(({ date }) => date < DATE));
  }
  const income = await database.getAll(
    `SELECT date, sum(revenueCents), sum(taxCents), sum(tipCents), sum(taxableCents)
     FROM incomeEvents WHERE date < ? GROUP BY date`,
    [DATE],
  );
  return { statements, income };
};

test("new events on version 1 records change no earlier day, bill nothing twice, and restore", async () => {
  const acceptedNames = new Set();
  const property = fc.asyncProperty(fc.noShrink(fc.noBias(fc.nat())), async (seed) => {
    const { pickItem } = createRandom(seed, 0);
    const services = await openTestStorage(createNodeServices(copyRecordedFormat("v1-random")));
    services.clock.setNow(toTestInstant("16:00", DATE));
    await setIsPro(services, true);
    const expectedFigures = await readEarlierFigures(services);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const [name, [rowsSql, runAction]] = pickItem(Object.entries(ACTIONS));
      const row = pickItem(
        await services.database.getAll(`SELECT id FROM ${rowsSql} ORDER BY rowid`),
      );
      if (!row) continue;
      const input = buildPaymentInput(pickItem([101, 2_500, 9_999, 40_000]), {
        paidDate: DATE,
        returnedDate: DATE,
        overpayment: pickItem(["credit", "tip"]),
      });
      try {
        await runAction(services, row.id, input);
        acceptedNames.add(name);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
      }
    }

    expect(await readEarlierFigures(services)).toEqual(expectedFigures);
    expectConsistentTables(await readAllTables(services));
    await addMissingChecksums(services, () => {});
    const restoredServices = await createEmptyServices();
    await restoreBytes(restoredServices, await createBackupBytes(services));
    expect(await readBusinessData(restoredServices)).toEqual(await readBusinessData(services));
  });

  await fc.assert(property, { numRuns: 1 });
  expect(acceptedNames).toEqual(new Set(Object.keys(ACTIONS)));
});
