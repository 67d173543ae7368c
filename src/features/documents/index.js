export { default as documentApi } from "./api/documentApi.js";
export { default as DocumentPreview } from "./components/DocumentPreview.js";
export { shareDocument } from "./components/sharePdf.js";
export { default as ThemePicker } from "./components/ThemePicker.js";
export { default as useDocumentPreview } from "./hooks/useDocumentPreview.js";
export { default as useShareDocumentAction } from "./hooks/useShareDocumentAction.js";
export { default as useThemePreview } from "./hooks/useThemePreview.js";
export { isThemeAvailable, THEMES } from "./lib/themes/index.js";
