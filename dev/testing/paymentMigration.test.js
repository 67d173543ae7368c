import path from "node:path";
import Database from "better-sqlite3";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import { sumCents } from "../../src/features/invoices/lib/account/ledger.js";
import statementApi from "../../src/features/statements/api/statementApi.js";
import { toInstant } from "../../src/helpers/dates.js";
import createNodeServices from "../node/createNodeServices.js";
import { copyRecordedFormat } from "./formatFixtures.js";
import { buildPaymentInput, recordTestRefund } from "./invoiceFixtures.js";
import { expectConsistentPayments } from "./moneyAssertions.js";
import { openTestStorage, readAllTables } from "./testServices.js";

const LATER_DATE = "2027-02-01";

let services;
let oldPayments;

beforeEach(async () => {
  const directory = copyRecordedFormat("v1-random");
  const oldDatabase = new Database(path.join(directory, "doneslip.db"));
  oldPayments = oldDatabase.prepare("SELECT * FROM payments").all();
  oldDatabase.close();
  services = await openTestStorage(createNodeServices(directory));
  services.clock.setNow(toInstant(LATER_DATE, 600));
});

const expectConsistentAccounts = async () => {
  const tables = await readAllTables(services);
  expectConsistentPayments(tables);
  for (const { id: clientId } of tables.clients) {
    expect(
      (await statementApi.getStatement(services, { clientId, period: "all" })).openingCents,
    ).toBe(0);
  }
};

test("a payment that version 1 split by moving its credit is one payment again", async () => {
  const { payments, paymentAllocations } = await readAllTables(services);
  const mergedParts = oldPayments.filter((part) => !payments.some(({ id }) => id === part.id));
  expect(mergedParts.length).toBeGreaterThan(0);
  for (const { invoiceId, sourceInvoiceId, amountCents, taxCents, paidDate: date } of mergedParts) {
    expect(sourceInvoiceId).not.toBeNull();
    expect(paymentAllocations).toContainEqual(
      expect.objectContaining({ invoiceId, amountCents, taxCents, date }),
    );
  }
  expect(sumCents(payments)).toBe(sumCents(oldPayments));
  await expectConsistentAccounts();
});

test("later events on migrated invoices change no earlier day", async () => {
  const readEarlierIncome = () =>
    services.database.getAll(
      `SELECT date, sum(revenueCents), sum(taxCents), sum(tipCents), sum(taxableCents)
       FROM incomeEvents WHERE date < ? GROUP BY date`,
      [LATER_DATE],
    );
  const expectedIncome = await readEarlierIncome();
  const { clients, invoices, payments } = await readAllTables(services);

  for (const { id } of clients) await paymentApi.spreadCredit(services, id);
  for (const { id } of invoices.filter(
    ({ paidCents }, index) => paidCents > 0 && index % 3 === 0,
  )) {
    await recordTestRefund(services, id, 1, { paidDate: LATER_DATE });
  }
  for (const { id } of payments.filter(
    ({ amountCents }, index) => amountCents > 0 && index % 3 === 0,
  )) {
    await paymentApi.markReturned(services, id, { returnedDate: LATER_DATE });
  }
  for (const { id } of clients) {
    const input = buildPaymentInput(10_000_000, { paidDate: LATER_DATE, overpayment: "credit" });
    await paymentApi.recordClientPayment(services, id, input);
  }

  expect((await invoiceApi.getSummary(services)).owedCents).toBe(0);
  expect(await readEarlierIncome()).toEqual(expectedIncome);
  await expectConsistentAccounts();
});
