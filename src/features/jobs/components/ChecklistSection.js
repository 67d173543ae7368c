import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  confirmAction,
  Divider,
  Row,
  Section,
  TextButton,
  useAction,
} from "../../../components/index.js";
import { AddItemsSheet, EditItemSheet } from "../../templates/index.js";
import checklistApi from "../api/checklistApi.js";
import { listMissingItems } from "../lib/completionGate.js";
import ChecklistRow from "./ChecklistRow.js";
import EmptyChecklistCard from "./EmptyChecklistCard.js";

// A longer list would slow the screen's first render and bury the sections below it.
const COLLAPSED_ITEM_COUNT = 30;

const ChecklistCard = ({ jobId, items, onSetDone }) => {
  const [isExpanded, setIsExpanded] = useState(items.length <= COLLAPSED_ITEM_COUNT);
  const [isEditing, setIsEditing] = useState(false);
  const [editedItem, setEditedItem] = useState(null);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  const isPartlyDone = items.some((item) => item.isDone) && items.some((item) => !item.isDone);
  const checkRestAction = useAction((services) => checklistApi.checkOptionalItems(services, jobId));
  const removeAction = useAction(async (services, item) => {
    const isConfirmed = await confirmAction({
      title: "Remove this item?",
      message: item.text,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await checklistApi.deleteItem(services, item.id);
  });

  return (
    <Card gap={0} style={styles.card}>
      {visibleItems.map((item) => (
        <ChecklistRow
          key={item.id}
          item={item}
          isEditing={isEditing}
          onSetDone={onSetDone}
          onEdit={setEditedItem}
          onRemove={removeAction.run}
        />
      ))}
      <Divider />
      <Row style={styles.actions}>
        {visibleItems.length < items.length && (
          <TextButton
            label={`Show all ${items.length}`}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isPartlyDone && !isEditing && listMissingItems(items).length === 0 ? (
          <TextButton label="Check the rest" icon="checkmark-done" onPress={checkRestAction.run} />
        ) : null}
        <TextButton
          label={isEditing ? "Done editing" : "Edit items"}
          color={isEditing ? "primaryText" : "textMuted"}
          onPress={() => setIsEditing(!isEditing)}
        />
      </Row>
      {editedItem ? (
        <EditItemSheet
          item={editedItem}
          onSave={(services, values) => checklistApi.updateItem(services, editedItem.id, values)}
          onClose={() => setEditedItem(null)}
        />
      ) : null}
    </Card>
  );
};

/** `items` and `onSetDone` come from useOptimisticChecklist. `children` follow the list. */
const ChecklistSection = ({ jobId, items, onSetDone, children }) => {
  const [isAdding, setIsAdding] = useState(false);
  const doneCount = items.filter((item) => item.isDone).length;

  return (
    <Section
      title={items.length > 0 ? `Checklist · ${doneCount} of ${items.length}` : "Checklist"}
      action={{ label: "Add item", onPress: () => setIsAdding(true) }}
    >
      {items.length > 0 ? (
        <ChecklistCard jobId={jobId} items={items} onSetDone={onSetDone} />
      ) : (
        <EmptyChecklistCard jobId={jobId} />
      )}
      {children}
      {isAdding ? (
        <AddItemsSheet
          existingItemCount={items.length}
          onSave={(services, newItems) => checklistApi.createItems(services, jobId, newItems)}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Section>
  );
};

export default ChecklistSection;

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 0 },
  actions: { flexWrap: "wrap", justifyContent: "space-around" },
});
