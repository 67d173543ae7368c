import { useNavigation } from "@react-navigation/native";
import { removeDuplicates } from "../../../helpers/arrays.js";
import { formatCount, joinWithAnd } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useDueRules from "./useDueRules.js";

const MAX_NAME_COUNT = 2;

/** The item of Today's "Needs you" list for the clients who are due again. */
const useDueAgainItems = () => {
  const navigation = useNavigation();
  const { data: rules = [] } = useDueRules();
  const names = removeDuplicates(rules, (rule) => rule.clientId).map((rule) => rule.clientName);
  if (names.length === 0) return [];
  const otherCount = names.length - MAX_NAME_COUNT;
  return [
    {
      key: "dueAgain",
      icon: "repeat",
      title: `${formatCount(names.length, "client is", "clients are")} due again`,
      subtitle: joinWithAnd(
        otherCount > 0 ? [...names.slice(0, MAX_NAME_COUNT), `${otherCount} more`] : names,
      ),
      onPress: () => navigation.navigate(ROUTES.CLIENTS, { filter: "due" }),
    },
  ];
};

export default useDueAgainItems;
