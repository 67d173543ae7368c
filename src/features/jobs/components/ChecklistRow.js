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
import { describeSkip } from "../lib/checklistRules.js";

/** An item's state and text, without any control. */
export const ChecklistItem = ({ item, trailing }) => (
  <Row gap={9} style={styles.item}>
    {item.skipReason ? (
      <Icon name="remove-circle" size={26} color="warningText" />
    ) : (
      <CheckboxIcon isChecked={item.isDone} />
    )}
    <WrappingRow minTextWidth={110} trailing={trailing} style={styles.fill}>
      <AppText color={item.isDone ? "textMuted" : "text"}>{item.text}</AppText>
      {item.skipReason ? (
        <AppText variant="secondary" color="textMuted">
          {describeSkip(item)}
        </AppText>
      ) : null}
    </WrappingRow>
  </Row>
);

const ChecklistRow = ({ item, onSetDone, onOpenMenu }) => {
  const { text, isDone, skipReason } = item;
  const isRequired = item.isRequired && !skipReason;

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-label={text}
        aria-checked={isDone}
        accessibilityHint={isRequired ? "Must do" : (describeSkip(item) ?? undefined)}
        // A stray tap must not erase a typed reason.
        onPress={() => (skipReason ? onOpenMenu(item) : onSetDone(item, !isDone))}
        style={styles.fill}
      >
        <ChecklistItem
          item={item}
          trailing={
            isRequired ? <StatusPill label="Must do" tone={isDone ? "neutral" : "warning"} /> : null
          }
        />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${text}`}
        size={20}
        color="textMuted"
        onPress={() => onOpenMenu(item)}
        style={styles.menuButton}
      />
    </Row>
  );
};

export default memo(ChecklistRow);

const styles = StyleSheet.create({
  item: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  fill: { flex: 1 },
  menuButton: { marginRight: -10 },
});
