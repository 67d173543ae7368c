/** By display status: a stored status, "overdue" or "written_off". */
export const INVOICE_STATUS_CONFIG = {
  draft: { label: "Draft", tone: "neutral" },
  issued: { label: "Issued", tone: "info" },
  partly_paid: { label: "Partly paid", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  overdue: { label: "Overdue", tone: "danger" },
  written_off: { label: "Written off", tone: "neutral" },
  void: { label: "Void", tone: "neutral" },
};

export const PAYMENT_METHOD_LABELS = {
  cash: "Cash",
  zelle: "Zelle",
  venmo: "Venmo",
  check: "Check",
  card: "Card",
  other: "Other",
};

/** By paymentAllocations.kind. */
export const PAYMENT_EVENTS = {
  payment: { label: "Payment", icon: "cash", tone: "success" },
  refund: { label: "Refund", icon: "arrow-undo", tone: "warning" },
  return: { label: "Returned payment", icon: "close-circle", tone: "danger" },
  credit: { label: "Credit used", icon: "wallet", tone: "info" },
  void: { label: "Moved to credit", icon: "swap-horizontal", tone: "info" },
};

/** By display status, in chip order. `countKey` names a count of invoiceApi.getSummary. */
export const INVOICE_FILTERS = {
  overdue: { countKey: "overdueCount", emptyMessage: "Nobody is past their due date." },
  draft: { countKey: "draftCount", emptyMessage: "An invoice waits here until you issue it." },
  issued: {
    countKey: "issuedCount",
    emptyMessage: "Invoices that aren't paid or late yet show here.",
  },
  partly_paid: {
    countKey: "partlyPaidCount",
    emptyMessage: "Invoices with a deposit or part payment show here.",
  },
  paid: {
    countKey: "paidCount",
    emptyMessage: "Record a payment on an invoice and it moves here.",
  },
  void: { countKey: "voidCount", emptyMessage: "An invoice that you cancel is kept here." },
};
