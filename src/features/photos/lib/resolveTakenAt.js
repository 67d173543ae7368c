import { isValidDate, MS_PER_DAY } from "../../../helpers/dates.js";

// Both pickers flatten the EXIF directories into one object. Only iOS includes the offset tags.
const TIME_AND_OFFSET_TAGS = [
  ["DateTimeOriginal", "OffsetTimeOriginal"],
  ["DateTimeDigitized", "OffsetTimeDigitized"],
  ["DateTime", "OffsetTime"],
];
const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T]([01]\d|2[0-3]):([0-5]\d):([0-5]\d)/;
const OFFSET_PATTERN = /^([+-])([01]\d):([0-5]\d)$/;

const parseExifInstant = (dateTimeText, offsetText) => {
  const fields = DATE_TIME_PATTERN.exec(dateTimeText)?.slice(1);
  if (!fields || !isValidDate(fields.slice(0, 3).join("-"))) return null;
  const [year, month, day, hour, minute, second] = fields.map(Number);
  const offset = OFFSET_PATTERN.exec(offsetText);
  if (!offset) return new Date(year, month - 1, day, hour, minute, second).getTime();
  const offsetMinutes = (offset[1] === "-" ? -1 : 1) * (Number(offset[2]) * 60 + Number(offset[3]));
  return Date.UTC(year, month - 1, day, hour, minute - offsetMinutes, second);
};

/** The capture instant in a picker's `exif`, or `now` when it is absent, unset or in the future. */
const resolveTakenAt = (exif, now) =>
  TIME_AND_OFFSET_TAGS.map(([timeTag, offsetTag]) =>
    parseExifInstant(exif?.[timeTag], exif?.[offsetTag]),
  ).find((instant) => instant > MS_PER_DAY && instant <= now + MS_PER_DAY) ?? now;

export default resolveTakenAt;
