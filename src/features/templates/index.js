export { default as templateApi } from "./api/templateApi.js";
export { default as TemplateField } from "./components/TemplateField.js";
