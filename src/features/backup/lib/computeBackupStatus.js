import { MS_PER_DAY } from "../../../helpers/dates.js";
import { BACKUP_PROMPT_DAYS } from "../constants.js";

/** Adds what the screens derive from the stored backup state. */
const computeBackupStatus = (state, { createdAt, hasCompletedJob }, now) => {
  const baselineAt = state.lastBackupAt ?? createdAt;
  // A backup that is dated after now was made on a wrong clock, and says nothing about today.
  const isClockSetBack = state.lastBackupAt > now + MS_PER_DAY;
  const hasChanges = isClockSetBack || state.lastChangeAt > baselineAt;
  const unsavedMs = now - Math.max(baselineAt, state.firstChangeAt);
  return {
    ...state,
    hasChanges,
    isDue: isClockSetBack || (hasChanges && unsavedMs >= BACKUP_PROMPT_DAYS * MS_PER_DAY),
    shouldOfferSetup: hasCompletedJob && !state.backupDirectory && !state.isSetupOfferDismissed,
  };
};

export default computeBackupStatus;
