import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Card,
  confirmAction,
  Section,
  showActionSheet,
  TextButton,
  useAction,
} from "../../../components/index.js";
import {
  AddItemsSheet,
  ChecklistGroups,
  EditItemSheet,
  listHeadings,
} from "../../templates/index.js";
import checklistApi from "../api/checklistApi.js";
import { isOpenItem } from "../lib/checklistRules.js";
import { listMissingItems } from "../lib/completionGate.js";
import ChecklistRow from "./ChecklistRow.js";
import { confirmChecklistChange } from "./confirmReopening.js";
import EmptyChecklistCard from "./EmptyChecklistCard.js";
import SkipItemSheet from "./SkipItemSheet.js";

// A longer list would slow the screen's first render and bury the sections below it.
const COLLAPSED_ITEM_COUNT = 30;

const confirmAndRemoveItem = async (services, item) => {
  const isConfirmed = await confirmAction({
    title: "Remove this item?",
    message: item.text,
    confirmLabel: "Remove",
    isDestructive: true,
  });
  if (isConfirmed) await checklistApi.deleteItem(services, item.id);
};

const ChecklistCard = ({ job, onSetDone }) => {
  const items = job.checklistItems;
  const [isExpanded, setIsExpanded] = useState(items.length <= COLLAPSED_ITEM_COUNT);
  const [editedItem, setEditedItem] = useState(null);
  const [skippedItem, setSkippedItem] = useState(null);

  const isPartlyDone = items.some(isOpenItem) && !items.every(isOpenItem);
  const checkRestAction = useAction((services) =>
    checklistApi.checkOptionalItems(services, job.id),
  );
  const menuAction = useAction((services, item) =>
    showActionSheet({
      title: item.text,
      actions: [
        {
          label: item.skipReason ? "Change reason" : "Couldn't do",
          icon: "remove-circle",
          onPress: () => setSkippedItem(item),
        },
        item.skipReason && {
          label: "Mark as done",
          icon: "checkmark-circle",
          onPress: () => onSetDone(item, true),
        },
        item.skipReason && {
          label: "Undo Couldn't do",
          icon: "arrow-undo",
          onPress: () => onSetDone(item, false),
        },
        { label: "Edit item", icon: "create", onPress: () => setEditedItem(item) },
        {
          label: "Remove item",
          icon: "trash",
          isDestructive: true,
          onPress: () => confirmAndRemoveItem(services, item),
        },
      ],
    }),
  );
  const saveEditedItem = async (services, values) => {
    await confirmChecklistChange(job, [{ ...editedItem, ...values }]);
    await checklistApi.updateItem(services, editedItem.id, values);
  };

  return (
    <Card gap={0} style={styles.card}>
      <ChecklistGroups
        items={items}
        maxCount={isExpanded ? Infinity : COLLAPSED_ITEM_COUNT}
        renderItem={(item) => (
          <ChecklistRow
            key={item.id}
            item={item}
            onSetDone={onSetDone}
            onOpenMenu={menuAction.run}
          />
        )}
      />
      {!isExpanded && items.length > COLLAPSED_ITEM_COUNT && (
        <TextButton
          label={`Show all ${items.length}`}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isPartlyDone && listMissingItems(items).length === 0 ? (
        <TextButton label="Check the rest" icon="checkmark-done" onPress={checkRestAction.run} />
      ) : null}
      {editedItem ? (
        <EditItemSheet
          item={editedItem}
          headings={listHeadings(items)}
          onSave={saveEditedItem}
          onClose={() => setEditedItem(null)}
        />
      ) : null}
      {skippedItem ? (
        <SkipItemSheet item={skippedItem} onClose={() => setSkippedItem(null)} />
      ) : null}
    </Card>
  );
};

/** The job's items and `onSetDone` come from useOptimisticChecklist. `children` follow the list. */
const ChecklistSection = ({ job, onSetDone, children }) => {
  const items = job.checklistItems;
  const [isAdding, setIsAdding] = useState(false);
  const doneCount = items.filter((item) => item.isDone).length;
  const saveNewItems = async (services, newItems) => {
    await confirmChecklistChange(job, newItems);
    await checklistApi.createItems(services, job.id, newItems);
  };

  return (
    <Section
      title={items.length > 0 ? `Checklist · ${doneCount} of ${items.length}` : "Checklist"}
      action={{ label: "Add item", onPress: () => setIsAdding(true) }}
    >
      {items.length > 0 ? (
        <ChecklistCard job={job} onSetDone={onSetDone} />
      ) : (
        <EmptyChecklistCard jobId={job.id} />
      )}
      {children}
      {isAdding ? (
        <AddItemsSheet
          existingItems={items}
          onSave={saveNewItems}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Section>
  );
};

export default ChecklistSection;

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });
