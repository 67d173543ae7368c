export const BackupPrompt = () => null; // PENDING
export const useRestoreAction = () => ({ run: () => {}, isPending: false }); // PENDING
