import { EMPTY_PRICE, getDefaultPrice, pickPriceFields } from "../../properties/lib/jobPrice.js";
import { computeEndTime } from "./jobTimes.js";

/**
 * The booking fields for which `property` has a usual value. A usual start without an end lasts
 * `durationMinutes`.
 */
export const buildPropertyValues = (property, durationMinutes) => {
  const { defaultStartMinute: startMinute, defaultEndMinute: endMinute } = property;
  const values = {
    title: property.defaultTitle,
    templateId: property.defaultTemplateId,
    ...(startMinute !== null && {
      startMinute,
      ...computeEndTime(
        startMinute,
        endMinute === null ? durationMinutes : endMinute - startMinute,
      ),
    }),
  };
  return {
    ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
    ...pickPriceFields(getDefaultPrice(property)),
  };
};

const TURNOVER_START_MINUTE = 11 * 60;
const TURNOVER_DURATION_MINUTES = 120;

/** The booking fields of the job that a checkout at `property` gets. */
export const buildTurnoverValues = (property) => ({
  title: "Turnover",
  address: null,
  ...EMPTY_PRICE,
  templateId: null,
  startMinute: TURNOVER_START_MINUTE,
  ...computeEndTime(TURNOVER_START_MINUTE, TURNOVER_DURATION_MINUTES),
  ...buildPropertyValues(property, TURNOVER_DURATION_MINUTES),
});
