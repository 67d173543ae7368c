import { StyleSheet } from "react-native";
import { Card } from "../../../components/index.js";
import { describeCountedOptions } from "../lib/lineOptions.js";
import LineRow from "./LineRow.js";
import TotalRows from "./TotalRows.js";

/** The read-only lines and totals of an invoice or estimate. */
const LineItemsCard = ({ document }) => (
  <Card gap={0} style={styles.card}>
    {document.lines.map((line, index) => (
      <LineRow key={index} line={line} hasTaxNote={document.taxPct > 0} />
    ))}
    <TotalRows
      document={document}
      note={document.signedAt ? null : describeCountedOptions(document.lines)}
      style={styles.totals}
    />
  </Card>
);

export default LineItemsCard;

const styles = StyleSheet.create({ card: { paddingTop: 3 }, totals: { marginTop: 12 } });
