export { default as messageApi } from "./api/messageApi.js";
export { MESSAGE_TYPES } from "./constants.js";
export { default as useJobMessageMenu } from "./hooks/useJobMessageMenu.js";
export { default as useMessageTemplates } from "./hooks/useMessageTemplates.js";
export { messageTemplatesSchema, PLACEHOLDER_LIST } from "./lib/messageTemplates.js";
