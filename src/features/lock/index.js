export const AppLockRow = () => null; // PENDING
