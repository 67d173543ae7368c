export const ESTIMATE_STATUS_CONFIG = {
  draft: { label: "Draft", tone: "neutral" },
  sent: { label: "Sent", tone: "info" },
  accepted: { label: "Accepted", tone: "success" },
  declined: { label: "Declined", tone: "danger" },
  converted: { label: "Converted", tone: "violet" },
  superseded: { label: "Superseded", tone: "neutral" },
};
