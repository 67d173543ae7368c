import { confirmAction } from "../../../components/index.js";
import { formatLongDate, toLocalDate } from "../../../helpers/dates.js";

/** Resolves to whether a record may be saved on `date`. `previousDate` is its stored date, if any. */
const confirmRecordDate = async ({ clock }, date, previousDate) =>
  date === previousDate ||
  date <= toLocalDate(clock.getNow()) ||
  confirmAction({
    title: "Use a date in the future?",
    message: `${formatLongDate(date)} hasn't come yet.`,
    confirmLabel: "Save anyway",
    cancelLabel: "Change date",
  });

export default confirmRecordDate;
