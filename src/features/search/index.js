export { default as SearchResults } from "./components/SearchResults.js";
export { default as useSearchCorpus } from "./hooks/useSearchCorpus.js";
