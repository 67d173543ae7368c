import { showActionSheet, showDialog, showToast, useAction } from "../../../components/index.js";
import { formatDateRange, formatWeekdayDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import turnoverApi from "../api/turnoverApi.js";

const chooseStay = (stays, today) =>
  showActionSheet({
    title: "Stays that are gone",
    actions: stays.map((stay) => ({
      label: joinDetails(
        stay.propertyName,
        formatDateRange(stay.checkInDate, stay.checkoutDate, today),
      ),
      subtitle: stay.feedTitle,
      icon: "home",
      onPress: () => stay,
    })),
  });

/** `run(stays)` asks what becomes of the turnover of one of the missing `stays`. */
const useMissingStayAction = () =>
  useAction(async (services, stays) => {
    const today = toLocalDate(services.clock.getNow());
    const stay = stays.length === 1 ? stays[0] : await chooseStay(stays, today);
    if (!stay) return;
    const { id, propertyName, feedTitle, checkInDate, checkoutDate } = stay;
    const keepsJob = await showDialog({
      title: `Cancel the turnover on ${formatWeekdayDate(checkoutDate, today)}?`,
      message: `The stay of ${formatDateRange(checkInDate, checkoutDate, today)} at ${propertyName} is no longer in “${feedTitle}”. The guest may have cancelled.`,
      choices: [
        { value: false, label: "Cancel turnover", variant: "danger" },
        { value: true, label: "Keep the job", variant: "tinted" },
      ],
      cancelLabel: "Decide later",
    });
    if (keepsJob === null) return;
    await turnoverApi.resolveMissingStay(services, id, { keepsJob });
    showToast(keepsJob ? "Job kept" : "Turnover cancelled");
  });

export default useMissingStayAction;
