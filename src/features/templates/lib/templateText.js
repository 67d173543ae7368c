import { formatCount, joinDetails } from "../../../helpers/text.js";

/** "10 items · 4 must do" */
export const describeTemplate = ({ itemCount, requiredItemCount }) =>
  joinDetails(
    formatCount(itemCount, "item"),
    requiredItemCount > 0 && `${requiredItemCount} must do`,
  );

/** An OptionSheet option for an entry of listTemplates. */
export const buildTemplateOption = (template) => ({
  value: template.id,
  label: template.name,
  subtitle: describeTemplate(template),
  icon: template.icon,
});
