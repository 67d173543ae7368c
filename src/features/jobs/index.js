export const JobField = () => null; // PENDING
export const ClientJobsSection = () => null; // PENDING
