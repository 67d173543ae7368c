export { default as checklistApi } from "./api/checklistApi.js";
export { default as jobApi } from "./api/jobApi.js";
export { JOB_STATUS_CONFIG } from "./constants.js";
export { default as JobCard } from "./components/JobCard.js";
export const JobField = () => null; // PENDING
export const ClientJobsSection = () => null; // PENDING
