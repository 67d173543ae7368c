export { default as useClientActions } from "./hooks/useClientActions.js";
export { default as useClientOverviews } from "./hooks/useClientOverviews.js";
export { default as useMergeAction } from "./hooks/useMergeAction.js";
