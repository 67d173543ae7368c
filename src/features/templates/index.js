export { default as templateApi } from "./api/templateApi.js";
export { default as AddItemsSheet } from "./components/AddItemsSheet.js";
export { default as EditItemSheet } from "./components/EditItemSheet.js";
export { default as TemplateField } from "./components/TemplateField.js";
export { default as TemplateForm } from "./components/TemplateForm.js";
export { default as TemplateSheet } from "./components/TemplateSheet.js";
export { default as useOpenTemplateEditor } from "./hooks/useOpenTemplateEditor.js";
export { default as useTemplates } from "./hooks/useTemplates.js";
export { buildTemplateOption, describeTemplate } from "./lib/templateText.js";
