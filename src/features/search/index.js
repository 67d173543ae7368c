export { default as SearchResults } from "./components/SearchResults.js";
