import clientApi from "../../src/features/clients/api/clientApi.js";
import invoiceApi from "../../src/features/invoices/api/invoiceApi.js";
import paymentApi from "../../src/features/invoices/api/paymentApi.js";
import { sumCents } from "../../src/features/invoices/lib/account/ledger.js";
import { addDays, toLocalDate } from "../../src/helpers/dates.js";
import { buildLine } from "./billingRecords.js";

const CLIENT = {
  name: "Cedar Ridge Properties",
  phone: "(555) 010-0144",
  email: "office@cedarridge.example",
  address: "7 Cedar Ridge Ter, Fairview",
};
// By the days since the invoice was issued.
const PRICES = new Map([
  [58, 9500],
  [55, 14_000],
  [52, 9500],
  [48, 9500],
  [23, 14_000],
  [13, 9500],
  [11, 16_000],
  [6, 14_000],
  [4, 10_000],
]);

/** A property manager with six open invoices, a payment of three others, and a returned check. */
const createAccountRecords = async (services) => {
  const getDate = (daysAgo) => addDays(toLocalDate(services.clock.getNow()), -daysAgo);
  const clientId = await clientApi.createClient(services, CLIENT);
  for (const [daysAgo, priceCents] of PRICES) {
    const lines = [buildLine({ title: "Patio and walkway wash", priceCents })];
    const input = { clientId, lines, issueDate: getDate(daysAgo) };
    await invoiceApi.issueInvoice(services, await invoiceApi.createInvoice(services, input));
  }

  const payOldestInvoices = async (invoiceCount, input) => {
    const { parts } = await paymentApi.getPaymentChoices(services, { clientId });
    const amountCents = sumCents(parts.slice(0, invoiceCount), "maxCents");
    return paymentApi.recordClientPayment(services, clientId, { ...input, amountCents });
  };
  const accountPaymentId = await payOldestInvoices(3, {
    method: "card",
    paidDate: getDate(20),
    feeCents: 1065,
  });
  const returnedPaymentId = await payOldestInvoices(2, {
    method: "check",
    paidDate: getDate(9),
    note: "No. 2217",
  });
  await paymentApi.markReturned(services, returnedPaymentId, { returnedDate: getDate(3) });
  return { accountClientId: clientId, accountPaymentId, returnedPaymentId };
};

export default createAccountRecords;
