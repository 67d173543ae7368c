import { memo, useMemo } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { CARD_PADDING, MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import { AppText, Chip, Icon, Row, showActionSheet, Touchable } from "../../../components/index.js";

const MOVES = [
  { name: "moveUp", label: "Move up", icon: "arrow-up", step: -1 },
  { name: "moveDown", label: "Move down", icon: "arrow-down", step: 1 },
];

const DragHandle = ({ itemKey, dragController }) => {
  // minDistance(0) activates before the scroll view's own gesture, which is then cancelled.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart(({ absoluteY }) => dragController.startDrag(itemKey, absoluteY))
        .onUpdate(({ absoluteY }) => dragController.movePointer(itemKey, absoluteY))
        .onEnd((event, isSuccess) => dragController.releasePointer(itemKey, isSuccess)),
    [dragController, itemKey],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="dragHandle" collapsable={false} style={styles.handle}>
        <Icon name="reorder-three" size={24} color="textMuted" />
      </View>
    </GestureDetector>
  );
};

/** Its props are primitives or stable, because react-hook-form clones the items on each change. */
const TemplateItemRow = ({
  itemKey,
  text,
  isRequired,
  isHeading,
  isFirst,
  isLast,
  editor,
  dragController,
  onEdit,
}) => {
  const moves = MOVES.filter(({ step }) => (step < 0 ? !isFirst : !isLast));

  const applyMove = (moveName) => {
    const move = moves.find(({ name }) => name === moveName);
    if (!move) return;
    const keys = editor.getKeys();
    const fromIndex = keys.indexOf(itemKey);
    const toIndex = fromIndex + move.step;
    editor.moveItem(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${keys.length}`);
  };

  const openMenu = () =>
    showActionSheet({
      title: text,
      actions: [
        { label: "Edit", icon: "create", onPress: () => onEdit(itemKey) },
        ...moves.map(({ name, label, icon }) => ({ label, icon, onPress: () => applyMove(name) })),
        {
          label: "Remove",
          icon: "trash",
          isDestructive: true,
          onPress: () => editor.removeItem(itemKey),
        },
      ],
    });

  return (
    <Row gap={0} style={styles.row}>
      <DragHandle itemKey={itemKey} dragController={dragController} />
      <Touchable
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
        onPress={openMenu}
        style={styles.text}
      >
        <AppText variant={isHeading ? "bodyStrong" : "body"}>{text}</AppText>
      </Touchable>
      {isHeading ? null : (
        <Chip
          role="checkbox"
          aria-label={`Must do: ${text}`}
          aria-checked={isRequired}
          label={isRequired ? "Must do" : "Optional"}
          isSelected={isRequired}
          onPress={() => editor.updateItem(itemKey, { isRequired: !isRequired })}
        />
      )}
    </Row>
  );
};

export default memo(TemplateItemRow);

const styles = StyleSheet.create({
  row: { paddingRight: CARD_PADDING },
  handle: {
    width: MIN_TOUCH_SIZE + 4,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1, minHeight: 52, justifyContent: "center", paddingVertical: 8, paddingRight: 8 },
});
