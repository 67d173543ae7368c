import { StyleSheet, View } from "react-native";
import { AmountRow, AppText } from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { listTotalRows } from "../lib/totalRows.js";

const TotalRows = ({ document, note, style }) => {
  const profile = useProfile();
  const { taxLabel } = getTaxRegion(document.parties?.business ?? profile);
  const rows = listTotalRows(document, taxLabel);
  return (
    <View style={[styles.rows, style]}>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} isEmphasized={row === rows.at(-1)} />
      ))}
      {note ? (
        <AppText variant="secondary" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

export default TotalRows;

const styles = StyleSheet.create({ rows: { gap: 6 } });
