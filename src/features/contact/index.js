export { default as contactApi } from "./api/contactApi.js";
export { default as ContactButtons } from "./components/ContactButtons.js";
