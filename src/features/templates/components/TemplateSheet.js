import { StyleSheet, View } from "react-native";
import {
  AppText,
  Button,
  confirmAction,
  Icon,
  QueryBoundary,
  Row,
  Sheet,
  StatusPill,
  useAction,
} from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import templateApi from "../api/templateApi.js";
import { describeTemplate } from "../lib/templateText.js";

/** A template's items and actions. `template` is an entry of listTemplates. */
const TemplateSheet = ({ template, isPro, onOpenEditor, onClose }) => {
  const { id, name } = template;
  const query = useDatabaseQuery(["template", id], (services) =>
    templateApi.getTemplate(services, id),
  );
  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: "Jobs that already have this checklist keep it.",
      confirmLabel: "Delete template",
      isDestructive: true,
    });
    if (isConfirmed) await templateApi.deleteTemplate(services, id);
  });

  const editTemplate = () => onOpenEditor({ templateId: id });
  const duplicateTemplate = () => onOpenEditor({ copyTemplateId: id });

  const renderFooter = () => {
    if (template.isBuiltIn) {
      return <Button label="Duplicate and edit" icon="copy-outline" onPress={duplicateTemplate} />;
    }
    if (!isPro) return <Button label="Edit with Pro" icon="lock-closed" onPress={editTemplate} />;
    return (
      <>
        <Row>
          <Button
            label="Delete"
            variant="secondary"
            isCompact
            onPress={deleteAction.run}
            style={styles.flexible}
          />
          <Button
            label="Duplicate"
            variant="secondary"
            isCompact
            onPress={duplicateTemplate}
            style={styles.flexible}
          />
        </Row>
        <Button label="Edit template" onPress={editTemplate} />
      </>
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
          <View role="list">
            {items.map(({ text, isRequired }, index) => (
              <Row key={index} role="listitem" style={styles.item}>
                <Icon name="checkmark" size={18} color="textMuted" />
                <AppText style={styles.flexible}>{text}</AppText>
                {isRequired ? <StatusPill label="Must do" tone="warning" /> : null}
              </Row>
            ))}
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  );
};

export default TemplateSheet;

const styles = StyleSheet.create({ flexible: { flex: 1 }, item: { paddingVertical: 8 } });
