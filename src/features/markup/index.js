export { default as confirmUnevenBlur } from "./components/confirmUnevenBlur.js";
export { default as MarkupEditor } from "./components/MarkupEditor.js";
export { default as useMarkup } from "./hooks/useMarkup.js";
