/** By display status: a stored status, or "overdue". */
export const INVOICE_STATUS_CONFIG = {
  draft: { label: "Draft", tone: "neutral" },
  issued: { label: "Issued", tone: "info" },
  partly_paid: { label: "Partly paid", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  overdue: { label: "Overdue", tone: "danger" },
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
