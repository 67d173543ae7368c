/** Null before onboarding. `executor` is the database or a transaction. */
export const readProfile = async (executor) => {
  const row = await executor.getFirst("SELECT * FROM businessProfile");
  if (!row) return null;
  const { reminderDaysJson, ...profile } = row;
  return { ...profile, reminderDays: JSON.parse(reminderDaysJson) };
};

/** `changes` holds column values that the caller has validated. */
export const updateProfileRow = (transaction, changes) =>
  transaction.updateRow("businessProfile", 1, changes);
