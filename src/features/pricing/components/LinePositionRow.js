import { StyleSheet } from "react-native";
import { AppText, IconButton, Row } from "../../../components/index.js";

const LinePositionRow = ({ index, lineCount, onMove }) => (
  <Row gap={0} style={styles.row}>
    <AppText aria-live="polite" style={styles.label}>{`Line ${index + 1} of ${lineCount}`}</AppText>
    <IconButton
      icon="arrow-up"
      label="Move up"
      isDisabled={index === 0}
      onPress={() => onMove(index - 1)}
    />
    <IconButton
      icon="arrow-down"
      label="Move down"
      isDisabled={index === lineCount - 1}
      onPress={() => onMove(index + 1)}
    />
  </Row>
);

export default LinePositionRow;

const styles = StyleSheet.create({ row: { marginTop: -12 }, label: { flex: 1 } });
