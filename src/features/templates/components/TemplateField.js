import { SelectField } from "../../../components/index.js";
import useTemplates from "../hooks/useTemplates.js";
import { buildTemplateOption } from "../lib/templateText.js";

const NO_TEMPLATE_OPTION = { value: null, label: "No template", icon: "remove" };

/** Its form value is a template id or null. `onSelect` gets `{ id, name }` or null. */
const TemplateField = ({ onSelect, ...props }) => {
  const templates = useTemplates().data ?? [];

  return (
    <SelectField
      label="Checklist"
      icon="checkbox-outline"
      options={[NO_TEMPLATE_OPTION, ...templates.map(buildTemplateOption)]}
      onSelect={(id) => onSelect?.(templates.find((template) => template.id === id) ?? null)}
      {...props}
    />
  );
};

export default TemplateField;
