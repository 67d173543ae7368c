export { default as JobProblemsSection } from "./components/JobProblemsSection.js";
export { default as useProblems } from "./hooks/useProblems.js";
export { describeProblem } from "./lib/problemText.js";
