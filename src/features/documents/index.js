export { default as documentApi } from "./api/documentApi.js";
export { default as DocumentPreview } from "./components/DocumentPreview.js";
export { default as ThemePicker } from "./components/ThemePicker.js";
export { default as useShareDocumentAction } from "./hooks/useShareDocumentAction.js";
export { isThemeAvailable, THEMES } from "./lib/themes/index.js";
