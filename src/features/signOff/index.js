export const JobSignOffSection = () => null; // PENDING
