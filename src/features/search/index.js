export { default as SearchPanel } from "./components/SearchPanel.js";
