import { useState } from "react";
import {
  Banner,
  EmptyCard,
  FloatingButton,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import { showUpgradeSheet, useIsPro } from "../../features/plan/index.js";
import {
  describeTemplate,
  TemplateSheet,
  useOpenTemplateEditor,
  useTemplates,
} from "../../features/templates/index.js";

const TemplateRows = ({ templates, onSelect }) => (
  <RowGroup>
    {templates.map((template) => (
      <ListRow
        key={template.id}
        icon={template.icon}
        title={template.name}
        subtitle={describeTemplate(template)}
        onPress={() => onSelect(template.id)}
      />
    ))}
  </RowGroup>
);

const CustomTemplatesSection = ({ templates, isPro, onSelect }) => (
  <Section title="Your templates">
    {isPro === false && (
      <Banner
        tone="warning"
        icon="lock-closed"
        message={
          templates.length > 0
            ? "You can still use these on jobs. Changing them needs Pro."
            : "Make your own checklists with Pro. The built-in ones are free."
        }
        action={{ label: "See Pro", onPress: () => showUpgradeSheet("templates") }}
      />
    )}
    {templates.length > 0 && <TemplateRows templates={templates} onSelect={onSelect} />}
    {isPro && templates.length === 0 ? (
      <EmptyCard message="None yet. Start a new one, or open a built-in one and duplicate it." />
    ) : null}
  </Section>
);

const TemplatesScreen = () => {
  const query = useTemplates();
  const isPro = useIsPro();
  const openEditor = useOpenTemplateEditor();
  const [selectedId, setSelectedId] = useState(null);
  const selectedTemplate = query.data?.find((template) => template.id === selectedId);

  return (
    <Screen title="Checklist templates">
      <QueryBoundary query={query}>
        {(templates) => (
          <ScreenScrollView hasFloatingButton>
            <CustomTemplatesSection
              templates={templates.filter((template) => !template.isBuiltIn)}
              isPro={isPro}
              onSelect={setSelectedId}
            />
            <Section title="Built in">
              <TemplateRows
                templates={templates.filter((template) => template.isBuiltIn)}
                onSelect={setSelectedId}
              />
            </Section>
          </ScreenScrollView>
        )}
      </QueryBoundary>
      <FloatingButton label="Add template" onPress={openEditor} />
      {selectedTemplate ? (
        <TemplateSheet
          template={selectedTemplate}
          isPro={isPro}
          onOpenEditor={(routeParams) => {
            setSelectedId(null);
            openEditor(routeParams);
          }}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </Screen>
  );
};

export default TemplatesScreen;
