export const JobPhotosSection = () => null; // PENDING
export const usePendingCaptureRecovery = () => ({}); // PENDING
