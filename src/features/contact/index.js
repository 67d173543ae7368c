export { default as ContactButtons } from "./components/ContactButtons.js";
export { default as useChannelChoice } from "./hooks/useChannelChoice.js";
