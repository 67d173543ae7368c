import { memo } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import {
  AppText,
  CheckboxIcon,
  Icon,
  IconButton,
  Row,
  StatusPill,
  Touchable,
  WrappingRow,
} from "../../../components/index.js";

const ChecklistRow = ({ item, isEditing, onSetDone, onEdit, onRemove }) => {
  const { id, text, isRequired, isDone } = item;
  const label = (
    <WrappingRow
      trailing={
        isRequired ? <StatusPill label="Must do" tone={isDone ? "neutral" : "warning"} /> : null
      }
      style={styles.text}
    >
      <AppText color={isDone ? "textMuted" : "text"}>{text}</AppText>
    </WrappingRow>
  );

  if (isEditing) {
    return (
      <Row gap={0}>
        <IconButton
          icon="remove-circle"
          label={`Remove ${text}`}
          size={26}
          color="dangerText"
          onPress={() => onRemove(item)}
          style={styles.removeButton}
        />
        <Touchable
          aria-label={`Edit ${text}`}
          onPress={() => onEdit(item)}
          style={[styles.row, styles.text]}
        >
          {label}
          <Icon name="create-outline" size={18} color="textMuted" />
        </Touchable>
      </Row>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={isDone}
      accessibilityHint={isRequired ? "Must do" : undefined}
      onPress={() => onSetDone(id, !isDone)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isDone} />
      {label}
    </Touchable>
  );
};

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 9,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  // Centers its icon where the checkbox was.
  removeButton: { marginLeft: -9 },
});
