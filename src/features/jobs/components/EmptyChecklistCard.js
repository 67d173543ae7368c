import { useState } from "react";
import { ListRow, OptionSheet, RowGroup, useAction } from "../../../components/index.js";
import { buildTemplateOption, useTemplates } from "../../templates/index.js";
import checklistApi from "../api/checklistApi.js";
import { confirmTemplateChange } from "./confirmReopening.js";

const EmptyChecklistCard = ({ jobId }) => {
  const templates = useTemplates().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const applyAction = useAction(async (services, templateId) => {
    await confirmTemplateChange(services, jobId, templateId);
    await checklistApi.applyTemplate(services, jobId, templateId);
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="checkbox"
          title="Use a template"
          subtitle="Show the client what you did"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen ? (
        <OptionSheet
          title="Checklist"
          options={templates.map(buildTemplateOption)}
          onSelect={applyAction.run}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default EmptyChecklistCard;
