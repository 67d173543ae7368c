export { default as photoApi } from "./api/photoApi.js";
export const JobPhotosSection = () => null; // PENDING
export const usePendingCaptureRecovery = () => ({}); // PENDING
