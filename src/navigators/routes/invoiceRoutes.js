import ROUTES from "../routeNames.js";

export default {
  [ROUTES.INVOICE_DETAIL]: {
    getComponent: () => require("../../app/invoices/InvoiceDetailScreen.js").default,
  },
  [ROUTES.INVOICE_EDITOR]: {
    getComponent: () => require("../../app/invoices/InvoiceEditorScreen.js").default,
  },
  [ROUTES.INVOICE_LIST]: {
    getComponent: () => require("../../app/invoices/InvoiceListScreen.js").default,
  },
  [ROUTES.JOB_BILLING]: {
    getComponent: () => require("../../app/invoices/JobBillingScreen.js").default,
  },
};
