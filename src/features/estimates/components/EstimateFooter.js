import { ButtonPair } from "../../../components/index.js";

// Each entry is `[label, action]`, and the last one is the main action.
const listButtons = (
  { status, depositCents, invoiceId, successorId, unbillableReason },
  actions,
) => {
  if (unbillableReason) return [["View job", actions.viewJob]];
  if (status === "superseded") {
    return [
      successorId ? ["View the revision", actions.viewSuccessor] : ["Duplicate", actions.duplicate],
    ];
  }
  if (status === "converted") {
    return [
      invoiceId ? ["View invoice", actions.viewInvoice] : ["Invoice again", actions.createInvoice],
    ];
  }
  if (status === "accepted") {
    return depositCents > 0
      ? [
          ["Convert", actions.createInvoice],
          ["Record deposit", actions.recordDeposit],
        ]
      : [["Convert to invoice", actions.createInvoice]];
  }
  return status === "declined"
    ? [
        ["Duplicate", actions.duplicate],
        ["Reopen estimate", actions.reopen],
      ]
    : [
        ["Edit", actions.edit],
        ["Get signature", actions.sign],
      ];
};

/** `actions` is the result of useEstimateActions. */
const EstimateFooter = ({ estimate, actions }) => {
  const [primary, secondary] = listButtons(estimate, actions)
    .map(([label, { run, isPending }]) => ({ label, isPending, onPress: run }))
    .reverse();
  return <ButtonPair primary={primary} secondary={secondary} />;
};

export default EstimateFooter;
