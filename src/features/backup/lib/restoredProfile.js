/** Invoices issued since the backup are with clients, so their numbers are not used again. */
export const getRestoredInvoiceNo = (backupNumbering, currentProfile) =>
  currentProfile?.invoicePrefix === backupNumbering.invoicePrefix
    ? Math.max(backupNumbering.nextInvoiceNo, currentProfile.nextInvoiceNo)
    : backupNumbering.nextInvoiceNo;

/** The columns of a restored profile that this phone overrides. `currentProfile` may be null. */
export const buildProfileOverrides = (backupProfile, currentProfile) => ({
  nextInvoiceNo: getRestoredInvoiceNo(backupProfile, currentProfile),
  nextEstimateNo: Math.max(backupProfile.nextEstimateNo, currentProfile?.nextEstimateNo ?? 1),
  // Turning the lock off needs authentication, which a restore does not ask for.
  isLockEnabled: backupProfile.isLockEnabled || Boolean(currentProfile?.isLockEnabled),
  isCalendarSyncEnabled: false,
  calendarId: null,
});
