export { default as AppLockGate } from "./components/AppLockGate.js";
export { default as AppLockRow } from "./components/AppLockRow.js";
