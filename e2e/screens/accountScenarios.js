import ROUTES from "../../src/routes/routeNames.js";
import launchWithDemoData from "./launchWithDemoData.js";

const accounts = {
  arrange: async (app) => {
    const ids = await launchWithDemoData(app);
    await app.callApi("taxExportApi.createArchive", 2026);
    await app.callApi("paymentApi.updatePayment", ids.accountPaymentId, { feeCents: 1250 });
    return ids;
  },
  listStates: ({ accountClientId: clientId, accountPaymentId: paymentId, returnedPaymentId }) => ({
    client: [ROUTES.CLIENT_DETAIL, { clientId }],
    "payment-sheet": [ROUTES.CLIENT_DETAIL, { clientId }, "Record payment"],
    payment: [ROUTES.PAYMENT_DETAIL, { paymentId }],
    "payment-menu": [ROUTES.PAYMENT_DETAIL, { paymentId }, "More actions"],
    "edit-sheet": [ROUTES.PAYMENT_DETAIL, { paymentId }, "Edit payment"],
    "return-sheet": [ROUTES.PAYMENT_DETAIL, { paymentId }, "Mark as returned"],
    returned: [ROUTES.PAYMENT_DETAIL, { paymentId: returnedPaymentId }],
    receivables: [ROUTES.RECEIVABLES],
    statement: [ROUTES.STATEMENT, { clientId }],
    "statement-preview": [ROUTES.STATEMENT, { clientId }, "Send PDF"],
    "changed-year": [ROUTES.TAX_EXPORT, { year: 2026 }],
    "changed-part-sheet": [
      ROUTES.CLIENT_DETAIL,
      { clientId },
      "Record payment",
      (app) => app.page.getByRole("checkbox").first().click(),
      (app) =>
        app
          .getButton(/^Part for/)
          .nth(1)
          .click(),
    ],
    "exported-year-dialog": [ROUTES.PAYMENT_DETAIL, { paymentId }, "Edit payment", "Save payment"],
  }),
};

export default { accounts };
