import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import { MS_PER_DAY } from "../../src/helpers/dates.js";
import { createAppClient, createTestClient } from "./clientFixtures.js";
import { TEST_DATE } from "./testData.js";

export const buildLine = (unitPriceCents, overrides) => ({
  description: "Driveway wash",
  qty: 1,
  unitPriceCents,
  taxable: true,
  ...overrides,
});

/** Input for paymentApi.recordPayment or recordRefund: cash on TEST_DATE. */
export const buildPaymentInput = (amountCents, overrides) => ({
  amountCents,
  method: "cash",
  paidDate: TEST_DATE,
  ...overrides,
});

const buildInvoiceInput = (overrides) => ({ lines: [buildLine(20_000)], ...overrides });

/** Resolves to the id of a $200 draft. Without `overrides.clientId` it creates a client too. */
export const createTestInvoice = async (services, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createTestClient(services));
  return invoiceApi.createInvoice(services, buildInvoiceInput({ ...overrides, clientId }));
};

export const createIssuedTestInvoice = async (services, overrides) => {
  const invoiceId = await createTestInvoice(services, overrides);
  await invoiceApi.issueInvoice(services, invoiceId);
  return invoiceId;
};

export const recordTestPayment = (services, invoiceId, amountCents, overrides) =>
  paymentApi.recordPayment(services, invoiceId, buildPaymentInput(amountCents, overrides));

export const recordTestRefund = (services, invoiceId, amountCents, overrides) =>
  paymentApi.recordRefund(services, invoiceId, buildPaymentInput(amountCents, overrides));

/** Writes off the balance and undoes that a day later, which leaves both events and the balance. */
export const recordUndoneWriteOff = async (services, invoiceId) => {
  await invoiceApi.writeOffBalance(services, invoiceId);
  const clock = { getNow: () => services.clock.getNow() + MS_PER_DAY };
  await invoiceApi.undoWriteOff({ ...services, clock }, invoiceId);
};

/** createIssuedTestInvoice through the AppDriver of an end-to-end test. */
export const createIssuedAppInvoice = async (app, overrides = {}) => {
  const clientId = overrides.clientId ?? (await createAppClient(app));
  const input = buildInvoiceInput({ ...overrides, clientId });
  const invoiceId = await app.callApi("invoiceApi.createInvoice", input);
  await app.callApi("invoiceApi.issueInvoice", invoiceId);
  return invoiceId;
};
