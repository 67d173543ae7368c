import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  ButtonPair,
  DOUBLE_TAP_INTERVAL_MS,
  Icon,
  Row,
  showToast,
  useAction,
} from "../../components/index.js";
import { useJobInvoiceAction } from "../../features/jobBilling/index.js";
import { describeMissingItems, jobApi, listMissingItems } from "../../features/jobs/index.js";
import ROUTES from "../../routes/routeNames.js";

const MAX_NAMED_ITEM_COUNT = 2;

const JobFooter = ({ job }) => {
  const navigation = useNavigation();
  const invoiceAction = useJobInvoiceAction(job);
  const statusAction = useAction(async (services, changeStatus, message) => {
    await changeStatus(services, job.id);
    showToast(message);
    // The next action is now under the finger, where a double tap would run it too.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });
  const missingItems = job.status === "cancelled" ? [] : listMissingItems(job.checklistItems);
  const isGated = missingItems.length > 0;

  const getMainButtonProps = () => {
    if (job.status === "completed") {
      const { label, isPending, run } = invoiceAction;
      return { label, isPending, onPress: run };
    }
    if (job.status === "cancelled") {
      return {
        label: "Restore job",
        onPress: () => statusAction.run(jobApi.restoreJob, "Job restored"),
      };
    }
    // Until the job starts, the screen's primary button is Start job.
    const enabledVariant = job.status === "scheduled" ? "tinted" : "primary";
    // It only looks disabled: a tap reaches the API, whose rejection names the missing items.
    return {
      label: "Complete",
      variant: isGated ? "disabled" : enabledVariant,
      accessibilityHint: isGated ? "Check the must-do items first" : undefined,
      onPress: () => statusAction.run(jobApi.completeJob, "Job completed"),
    };
  };

  return (
    <>
      {isGated ? (
        <Row gap={6}>
          <Icon name="lock-closed" size={14} color="warningText" />
          <AppText
            variant="label"
            color="warningText"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
            style={styles.missingItems}
          >
            {describeMissingItems(missingItems, MAX_NAMED_ITEM_COUNT)}
          </AppText>
        </Row>
      ) : null}
      <ButtonPair
        primary={{ ...getMainButtonProps(), disabled: statusAction.isPending }}
        secondary={{
          label: "Report PDF",
          onPress: () =>
            navigation.navigate(ROUTES.DOCUMENT_PREVIEW, { type: "report", id: job.id }),
        }}
      />
    </>
  );
};

export default JobFooter;

const styles = StyleSheet.create({
  missingItems: { flex: 1 },
});
