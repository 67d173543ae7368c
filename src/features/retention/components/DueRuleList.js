import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import {
  EmptyState,
  PagedList,
  showActionSheet,
  useAction,
  useArrayPages,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import rebookApi from "../api/rebookApi.js";
import { formatInterval } from "../lib/rebookIntervals.js";
import DueRuleCard from "./DueRuleCard.js";

const SNOOZE_DELAYS = [
  { interval: 1, unit: "week" },
  { interval: 1, unit: "month" },
  { interval: 3, unit: "month" },
];

const showSnoozeSheet = (services, rule) =>
  showActionSheet({
    title: "Remind me later",
    subtitle: rule.clientName,
    actions: [
      ...SNOOZE_DELAYS.map((delay) => ({
        label: `In ${formatInterval(delay)}`,
        icon: "time",
        onPress: () => rebookApi.snoozeRule(services, rule.id, delay),
      })),
      {
        label: "Stop reminding me",
        icon: "close-circle",
        isDestructive: true,
        onPress: () => rebookApi.setInterval(services, rule, null),
      },
    ],
  });

/** `rules` is the data of useDueRules. */
const DueRuleList = ({ rules, header }) => {
  const navigation = useNavigation();
  const { openClient } = useRecordNavigation();
  const messageAction = useAction(rebookApi.openMessage);
  const snoozeAction = useAction(showSnoozeSheet);
  const openJobForm = useCallback(
    ({ lastJobId, clientId, propertyId }) =>
      navigation.navigate(
        ROUTES.JOB_FORM,
        lastJobId ? { copyJobId: lastJobId } : { clientId, propertyId },
      ),
    [navigation],
  );

  return (
    <PagedList
      query={useArrayPages(rules)}
      header={header}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title="No one is due"
          message="Clients show here when it's time to book them again."
        />
      }
      renderItem={({ item }) => (
        <DueRuleCard
          rule={item}
          onPress={openClient}
          onMessage={messageAction.run}
          onBook={openJobForm}
          onSnooze={snoozeAction.run}
        />
      )}
    />
  );
};

export default DueRuleList;
