import fc from "fast-check";
import { addDays } from "../../../helpers/dates.js";
import { MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import { sumEntryBytes } from "../api/mediaFiles.js";
import {
  formatBackupFileName,
  getNextSequenceNo,
  listExpiredRecords,
  MAX_VOLUME_BYTES,
  parseBackupFiles,
  splitIntoVolumes,
} from "./backupFiles.js";

const runDaily = (initialFiles, dates) =>
  dates.reduce((files, date) => {
    const sequenceNo = getNextSequenceNo(files, Date.parse(date));
    const name = formatBackupFileName({
      kind: "records",
      date,
      businessId: 1,
      sequenceNo,
      byteCount: 9,
    });
    const allFiles = parseBackupFiles([...files, { name }]);
    return allFiles.filter((file) => !listExpiredRecords(allFiles).includes(file));
  }, initialFiles);

test("two years of daily runs keep the last five and each month's last for a year", () => {
  const files = runDaily(
    [],
    Array.from({ length: 740 }, (unused, index) => addDays("2025-01-01", index)),
  );
  expect(files.map(({ date }) => date.slice(2)).join(" ")).toBe(
    "27-01-10 27-01-09 27-01-08 27-01-07 27-01-06 26-12-31 26-11-30 26-10-31 26-09-30 26-08-31 " +
      "26-07-31 26-06-30 26-05-31 26-04-30 26-03-31 26-02-28 26-01-31",
  );
});

test("a run on a wrong clock deletes nothing and does not stay the newest", () => {
  const dates = ["2026-11-30", "2026-12-31", "2031-01-01", "2027-01-02"];
  expect(runDaily([], dates).map(({ date }) => date)).toEqual(dates.toReversed());
});

test("volumes hold every file once, in order, within the size limit", () => {
  const filesArbitrary = fc.array(fc.record({ byteCount: fc.option(fc.nat(MAX_IMAGE_BYTES)) }), {
    maxLength: 30,
  });
  const property = fc.property(filesArbitrary, (files) => {
    const volumes = splitIntoVolumes(files);
    expect(volumes.flat()).toEqual(files);
    expect(Math.max(0, ...volumes.map(sumEntryBytes))).toBeLessThanOrEqual(MAX_VOLUME_BYTES);
  });
  fc.assert(property);
});
