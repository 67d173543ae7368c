export { default as useClientActions } from "./hooks/useClientActions.js";
