import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { Button, Card, Field, Section } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import useRowDrag from "../hooks/useRowDrag.js";
import useTemplateItems from "../hooks/useTemplateItems.js";
import { getRowShift } from "../lib/dragOrder.js";
import { fromEditorRows } from "../lib/headings.js";
import AddItemsSheet from "./AddItemsSheet.js";
import EditItemSheet from "./EditItemSheet.js";
import ShowMoreButton, { ITEMS_PER_PAGE } from "./ShowMoreButton.js";
import TemplateItemRow from "./TemplateItemRow.js";

// A copy follows the finger and unmounts in the commit that reorders the rows, so nothing jumps.
const DragPreview = ({ offset, children }) => {
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View aria-hidden style={[useStyles().preview, positionStyle]}>
      {children}
    </Animated.View>
  );
};

/** Edits the `items` of a template form. `autoScroll` is the result of useAutoScroll. */
const TemplateItemsField = ({ form, autoScroll }) => {
  const styles = useStyles();
  const { items, errorMessage, editor } = useTemplateItems(form);
  const { drag, previewOffset, dragController } = useRowDrag({
    getKeys: editor.getKeys,
    onMove: editor.moveItem,
    autoScroll,
  });
  const [isAdding, setIsAdding] = useState(false);
  const [editedKey, setEditedKey] = useState(null);
  const [shownCount, setShownCount] = useState(ITEMS_PER_PAGE);

  const checklistItems = fromEditorRows(items);

  const appendItems = (services, newItems) => {
    editor.appendItems(newItems);
    setShownCount(Infinity);
  };

  const renderRow = (index) => (
    <TemplateItemRow
      itemKey={items[index].key}
      text={items[index].text}
      isRequired={items[index].isRequired}
      isHeading={items[index].isHeading}
      isFirst={index === 0}
      isLast={index === items.length - 1}
      editor={editor}
      dragController={dragController}
      onEdit={setEditedKey}
    />
  );

  return (
    <Section title={joinDetails("Items", checklistItems.length)}>
      <Field
        hint={
          items.length > 1 ? "Drag a handle to reorder. Tap an item to edit or remove it." : null
        }
        errorMessage={errorMessage}
        style={styles.field}
      >
        {items.length > 0 && (
          <Card style={styles.card}>
            <View role="list">
              {items.slice(0, shownCount).map(({ key }, index) => (
                <View
                  key={key}
                  role="listitem"
                  // Flattening would reparent the handle, and cancel its gesture, at the first shift.
                  collapsable={false}
                  onLayout={({ nativeEvent }) =>
                    dragController.setRowHeight(key, nativeEvent.layout.height)
                  }
                  style={[
                    { transform: [{ translateY: drag ? getRowShift(drag, index) : 0 }] },
                    index === drag?.fromIndex && styles.placeholder,
                  ]}
                >
                  {renderRow(index)}
                </View>
              ))}
              {drag ? (
                <DragPreview offset={previewOffset}>{renderRow(drag.fromIndex)}</DragPreview>
              ) : null}
            </View>
            <ShowMoreButton
              itemCount={items.length}
              shownCount={shownCount}
              onChange={setShownCount}
            />
          </Card>
        )}
        <Button
          label="Add items"
          icon="add"
          variant="secondary"
          onPress={() => setIsAdding(true)}
        />
      </Field>
      {isAdding ? (
        <AddItemsSheet
          existingItems={checklistItems}
          onSave={appendItems}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
      {editedKey ? (
        <EditItemSheet
          item={items.find((item) => item.key === editedKey)}
          onSave={(services, values) => editor.updateItem(editedKey, values)}
          onClose={() => setEditedKey(null)}
        />
      ) : null}
    </Section>
  );
};

export default TemplateItemsField;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: { gap: 10 },
  card: { paddingHorizontal: 0, paddingVertical: 4 },
  placeholder: { opacity: 0.15 },
  preview: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    borderRadius: RADII.field,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.overlay,
    pointerEvents: "none",
  },
}));
