import { EMPTY_PRICE, getDefaultPrice, pickPriceFields } from "../../properties/lib/jobPrice.js";
import { computeEndTime } from "./jobTimes.js";

/** The title, template and price fields for which `property` has a usual value. */
export const buildPropertyDetails = (property) => ({
  ...(property.defaultTitle && { title: property.defaultTitle }),
  ...(property.defaultTemplateId && { templateId: property.defaultTemplateId }),
  ...pickPriceFields(getDefaultPrice(property)),
});

/** buildPropertyDetails with the usual times. A usual start without an end lasts `durationMinutes`. */
export const buildPropertyValues = (property, durationMinutes) => {
  const { defaultStartMinute: startMinute, defaultEndMinute: endMinute } = property;
  return {
    ...buildPropertyDetails(property),
    ...(startMinute !== null && {
      startMinute,
      ...computeEndTime(
        startMinute,
        endMinute === null ? durationMinutes : endMinute - startMinute,
      ),
    }),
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
