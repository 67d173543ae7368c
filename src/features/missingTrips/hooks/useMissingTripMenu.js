import { useNavigation } from "@react-navigation/native";
import { showActionSheet, useAction } from "../../../components/index.js";
import { formatShortDateTime } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import missingTripApi from "../api/missingTripApi.js";

/** Returns the header action that opens the list's menu. */
const useMissingTripMenu = (year) => {
  const navigation = useNavigation();
  const today = useToday();

  const showSkippedJobs = (services, jobs) =>
    showActionSheet({
      title: "Drives you left out",
      subtitle: "Tap one to list it again",
      actions: jobs.map(({ id, title, clientName, startAt, isTripSkipped }) => ({
        label: joinDetails(clientName, formatShortDateTime(startAt, today)),
        subtitle: isTripSkipped ? title : "The drive back",
        icon: "arrow-undo",
        onPress: () => missingTripApi.setTripSkipped(services, [id], false),
      })),
    });

  const menuAction = useAction(async (services) => {
    const skippedJobs = await missingTripApi.listSkippedJobs(services, year);
    await showActionSheet({
      title: "Missing trips",
      actions: [
        skippedJobs.length > 0 && {
          label: "Drives you left out",
          icon: "arrow-undo",
          onPress: () => showSkippedJobs(services, skippedJobs),
        },
        {
          label: "Mileage settings",
          subtitle: "Commuting and rates",
          icon: "speedometer",
          onPress: () => navigation.navigate(ROUTES.MILEAGE_RATES),
        },
        {
          label: "I don't log mileage",
          subtitle: "Stop asking about trips",
          icon: "notifications-off",
          onPress: () =>
            missingTripApi.updateSettings(services, { isMissingTripCheckEnabled: false }),
        },
      ],
    });
  });

  return { icon: "ellipsis-horizontal", label: "More actions", onPress: menuAction.run };
};

export default useMissingTripMenu;
