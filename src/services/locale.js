import { getCalendars, getLocales } from "expo-localization";

const NOVEMBER_22 = new Date(2000, 10, 22);
// On Xiaomi phones regionCode is an unchecked system property, and Intl throws for a malformed tag.
const REGION_PATTERN = /^(?:[A-Z]{2}|\d{3})$/i;

// On iOS the region is a setting of its own, which languageTag does not always include.
const getIsDayFirst = () => {
  const [{ languageCode, regionCode }] = getLocales();
  const localeTag = [languageCode || "en", regionCode?.match(REGION_PATTERN)?.[0]]
    .filter(Boolean)
    .join("-");
  const format = new Intl.DateTimeFormat(localeTag, { day: "numeric", month: "numeric" });
  return !/11.*22/.test(format.format(NOVEMBER_22));
};

const locale = {
  /** Returns `{ is24Hour, isDayFirst, firstWeekday }`. Sunday is 0, and 1 in the library. */
  getDateConventions: () => {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      is24Hour: uses24hourClock,
      isDayFirst: getIsDayFirst(),
      firstWeekday: firstWeekday - 1,
    };
  },
};

export default locale;
