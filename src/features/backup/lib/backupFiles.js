// The ZIPs of a backup directory, and the daily copies. A file is
// `{ kind, date, businessId, sequenceNo, byteCount }`, all of which its name holds: a provider
// cannot rename a file, so only its size tells a complete copy from an interrupted one.
import { getMonthKey } from "../../../helpers/dates.js";
import { BYTES_PER_MEGABYTE } from "../../../helpers/limits.js";
import { ENTRY_OVERHEAD_BYTES } from "../constants.js";

export const MAX_VOLUME_BYTES = 100 * BYTES_PER_MEGABYTE;
const LATEST_RECORDS_COUNT = 5;
// The current month and the twelve before it.
const MONTHLY_RECORDS_COUNT = 13;
const RADIX = 36;
const NAME_PATTERN = /^Doneslip (records|photos) (\d{4}-\d\d-\d\d) (\w+)-(\w+)-(\w+)\.zip$/;

export const formatBackupFileName = ({ kind, date, businessId, sequenceNo, byteCount }) => {
  const codes = [businessId, sequenceNo, byteCount].map((value) => value.toString(RADIX));
  return `Doneslip ${kind} ${date} ${codes.join("-")}.zip`;
};

/** Keeps the backup's own among `[{ name, uri }]`, newest first. */
export const parseBackupFiles = (files) =>
  files
    .flatMap((file) => {
      const [, kind, date, ...codes] = NAME_PATTERN.exec(file.name) ?? [];
      const [businessId, sequenceNo, byteCount] = codes.map((code) => parseInt(code, RADIX));
      return kind ? [{ ...file, kind, date, businessId, sequenceNo, byteCount }] : [];
    })
    .sort((first, second) => second.sequenceNo - first.sequenceNo);

/** It rises even when the phone's clock was set back. `files` is newest first. */
export const getNextSequenceNo = (files, now) => Math.max(now, (files[0]?.sequenceNo ?? 0) + 1);

/** `recordsFiles` is newest first. The clock is not consulted, so a wrong one deletes nothing. */
export const listExpiredRecords = (recordsFiles) => {
  const monthKeys = recordsFiles.map(({ date }) => getMonthKey(date));
  const monthlyFiles = recordsFiles
    .filter((file, index) => monthKeys.indexOf(monthKeys[index]) === index)
    .slice(0, MONTHLY_RECORDS_COUNT);
  return recordsFiles.slice(LATEST_RECORDS_COUNT).filter((file) => !monthlyFiles.includes(file));
};

/** Splits mediaFiles rows into groups whose ZIP is at most MAX_VOLUME_BYTES. */
export const splitIntoVolumes = (mediaFiles) => {
  const volumes = [];
  let volumeBytes = Infinity;
  for (const file of mediaFiles) {
    const entryBytes = file.byteCount + ENTRY_OVERHEAD_BYTES;
    if (volumeBytes + entryBytes > MAX_VOLUME_BYTES) {
      volumes.push([]);
      volumeBytes = 0;
    }
    volumes.at(-1).push(file);
    volumeBytes += entryBytes;
  }
  return volumes;
};
