/** The warning before this phone's data is replaced, or null when a saved backup holds all of it. */
const describeDataLoss = ({ lastBackupAt, hasChanges }) => {
  if (lastBackupAt === null)
    return "This phone's records aren't in a saved backup, so they will be gone for good.";
  return hasChanges ? "What you changed since your last saved backup will be gone for good." : null;
};

export default describeDataLoss;
