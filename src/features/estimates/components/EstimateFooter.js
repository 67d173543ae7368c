import { StyleSheet } from "react-native";
import { Button, Row } from "../../../components/index.js";

// Each entry is `[label, action]`, and the last one is the main action.
const listButtons = ({ status, depositCents, invoiceStatus }, actions) => {
  if (status === "converted") {
    return [
      invoiceStatus === "void"
        ? ["Invoice again", actions.createInvoice]
        : ["View invoice", actions.viewInvoice],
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
const EstimateFooter = ({ estimate, actions }) => (
  <Row>
    {listButtons(estimate, actions).map(([label, { run, isPending }], index, buttons) => {
      const variant = index === buttons.length - 1 ? "primary" : "secondary";
      return (
        <Button
          key={label}
          label={label}
          variant={variant}
          isPending={isPending}
          onPress={run}
          style={styles[variant]}
        />
      );
    })}
  </Row>
);

export default EstimateFooter;

const styles = StyleSheet.create({ secondary: { flex: 1 }, primary: { flex: 2 } });
