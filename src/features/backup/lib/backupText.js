import { formatCount } from "../../../helpers/text.js";
import { COUNTED_TABLES } from "../constants.js";

const MAX_NAMED_VOLUME_COUNT = 5;

/** "2 clients, 14 jobs, 1 invoice" */
export const describeRowCounts = (rowCounts) =>
  Object.entries(COUNTED_TABLES)
    .filter(([table]) => rowCounts[table] > 0)
    .map(([table, noun]) => formatCount(rowCounts[table], noun))
    .join(", ") || "no records";

/** The warning before this phone's data is replaced. It is empty when a backup holds all of it. */
export const describeDataLoss = ({
  lastBackupAt,
  hasChanges,
  isLastBackupRecordsOnly,
  hasTripRecording,
}) =>
  [
    lastBackupAt === null
      ? "This phone's records aren't in a saved backup, so they will be gone for good."
      : hasChanges && "What you changed since your last saved backup will be gone for good.",
    isLastBackupRecordsOnly && "Your last backup has no photos.",
    hasTripRecording && "The trip you're recording will be erased.",
  ]
    .filter(Boolean)
    .join(" ");

/** The paragraphs that say what an opened backup lacks. */
export const describeBackupGaps = ({ manifest, volumes, isDailyCopy }) => {
  const { isRecordsOnly, missingMedia, volumeNames } = manifest;
  if (isRecordsOnly && !volumes) {
    return isDailyCopy
      ? []
      : ["It holds no photos. Those still on this phone stay with their records."];
  }
  const presentNames = new Set(volumes?.map(({ name }) => name));
  const lostNames = volumeNames.filter((name) => !presentNames.has(name));
  return [
    missingMedia.length > 0 &&
      `${formatCount(missingMedia.length, "image was", "images were")} missing or damaged when it was made.`,
    lostNames.length > 0 &&
      `${formatCount(lostNames.length, "ZIP of photos is", "ZIPs of photos are")} gone from the folder:\n` +
        lostNames.slice(0, MAX_NAMED_VOLUME_COUNT).join("\n"),
  ].filter(Boolean);
};
