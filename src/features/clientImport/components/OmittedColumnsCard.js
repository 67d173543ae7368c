import { StyleSheet, View } from "react-native";
import { AppText, Card, Chip, Row, TextButton } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import listDataColumns from "../lib/table/listDataColumns.js";

/** Names the columns that hold data and are not imported. `onKeep(columns)` moves some to the notes. */
const OmittedColumnsCard = ({ columns, onKeep }) => {
  const omittedColumns = listDataColumns(columns).filter(({ role }) => role === "ignored");
  if (omittedColumns.length === 0) return null;
  return (
    <Card gap={4}>
      <Row>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {formatCount(omittedColumns.length, "column is", "columns are")} left out
          </AppText>
          <AppText variant="secondary" color="textMuted">
            Tap a column to keep it in the notes.
          </AppText>
        </View>
        {omittedColumns.length > 1 && (
          <TextButton label="Keep all" onPress={() => onKeep(omittedColumns)} />
        )}
      </Row>
      <View style={styles.chips}>
        {omittedColumns.map((column) => (
          <Chip
            key={column.index}
            label={column.label}
            aria-label={`Keep ${column.label} in the notes`}
            onPress={() => onKeep([column])}
          />
        ))}
      </View>
    </Card>
  );
};

export default OmittedColumnsCard;

const styles = StyleSheet.create({
  text: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
