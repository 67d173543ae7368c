import { confirmAction } from "../../../components/index.js";
import { formatLongDate, toLocalDate } from "../../../helpers/dates.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";

/**
 * Resolves to whether a record may be saved on `date`. `otherDates` are those that the save also
 * changes, such as the record's stored date.
 */
const confirmRecordDate = async (services, date, otherDates) => {
  const isDateAccepted =
    otherDates.includes(date) ||
    date <= toLocalDate(services.clock.getNow()) ||
    (await confirmAction({
      title: "Use a date in the future?",
      message: `${formatLongDate(date)} hasn't come yet.`,
      confirmLabel: "Save anyway",
      cancelLabel: "Change date",
    }));
  return isDateAccepted && confirmExportedYearChange(services, [date, ...otherDates]);
};

export default confirmRecordDate;
