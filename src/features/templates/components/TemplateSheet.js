import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  ButtonPair,
  confirmDeletion,
  DeleteButton,
  Icon,
  QueryBoundary,
  Row,
  Sheet,
  showToast,
  StatusPill,
  useAction,
  WrappingRow,
} from "../../../components/index.js";
import templateApi from "../api/templateApi.js";
import useTemplate from "../hooks/useTemplate.js";
import { describeTemplate } from "../lib/templateText.js";
import ChecklistGroups from "./ChecklistGroups.js";
import ShowMoreButton, { ITEMS_PER_PAGE } from "./ShowMoreButton.js";

/** A template's items and actions. `template` is an entry of listTemplates. */
const TemplateSheet = ({ template, isPro, onOpenEditor, onClose }) => {
  const { id, name } = template;
  const [shownCount, setShownCount] = useState(ITEMS_PER_PAGE);
  const query = useTemplate(id);
  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete “${name}”?`,
      message: "Jobs that already have this checklist keep it.",
    });
    if (!isConfirmed) return;
    await templateApi.deleteTemplate(services, id);
    showToast("Template deleted");
  });

  const editTemplate = () => onOpenEditor({ templateId: id });
  const duplicateTemplate = () => onOpenEditor({ copyTemplateId: id });

  const renderFooter = () => {
    if (template.isBuiltIn) {
      return <Button label="Duplicate and edit" icon="copy-outline" onPress={duplicateTemplate} />;
    }
    if (!isPro) return <Button label="Edit with Pro" icon="lock-closed" onPress={editTemplate} />;
    return (
      <ButtonPair
        primary={{ label: "Edit template", onPress: editTemplate }}
        secondary={{ label: "Duplicate", onPress: duplicateTemplate }}
      />
    );
  };

  return (
    <Sheet
      title={name}
      subtitle={describeTemplate(template)}
      icon={template.icon}
      footer={renderFooter()}
      onClose={onClose}
    >
      <QueryBoundary query={query} isInline>
        {({ items }) => (
          <View>
            <ChecklistGroups
              items={items}
              maxCount={shownCount}
              renderItem={({ text, isRequired }, index) => (
                <Row key={index} style={styles.item}>
                  <Icon name="checkmark" size={18} color="textMuted" />
                  <WrappingRow
                    trailing={isRequired ? <StatusPill label="Must do" tone="warning" /> : null}
                    style={styles.text}
                  >
                    <AppText>{text}</AppText>
                  </WrappingRow>
                </Row>
              )}
            />
          </View>
        )}
      </QueryBoundary>
      <ShowMoreButton
        itemCount={template.itemCount}
        shownCount={shownCount}
        onChange={setShownCount}
      />
      {isPro && !template.isBuiltIn ? (
        <DeleteButton label="Delete template" onPress={deleteAction.run} />
      ) : null}
    </Sheet>
  );
};

export default TemplateSheet;

const styles = StyleSheet.create({ text: { flex: 1 }, item: { paddingVertical: 8 } });
