export { default as useJobCompletion } from "./hooks/useJobCompletion.js";
