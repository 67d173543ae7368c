export { default as JobProblemsSection } from "./components/JobProblemsSection.js";
export { describeProblem } from "./lib/problemText.js";
