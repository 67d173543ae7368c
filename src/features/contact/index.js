export { default as ContactButtons } from "./components/ContactButtons.js";
