import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { formatJobTitle } from "../lib/jobText.js";
import useDayOverview from "./useDayOverview.js";

/** Until it is completed, a job is on no list to invoice. */
const useUnfinishedJobItems = () => {
  const navigation = useNavigation();
  const { unfinishedJobs, unfinishedJobCount } = useDayOverview(useToday()).data ?? {};
  if (!unfinishedJobCount) return [];
  return [
    {
      key: "unfinishedJobs",
      icon: "briefcase",
      title: `${formatCount(unfinishedJobCount, "job")} not completed`,
      subtitle: [...new Set(unfinishedJobs.map(formatJobTitle))].join(", "),
      onPress: () =>
        unfinishedJobCount === 1
          ? navigation.navigate(ROUTES.JOB_DETAIL, { jobId: unfinishedJobs[0].id })
          : navigation.navigate(ROUTES.JOB_LIST, { filter: "unfinished" }),
    },
  ];
};

export default useUnfinishedJobItems;
