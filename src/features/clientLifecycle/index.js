export { default as submitClientEdit } from "./components/submitClientEdit.js";
export { default as useClientActions } from "./hooks/useClientActions.js";
