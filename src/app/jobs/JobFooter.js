import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  AppText,
  ButtonPair,
  Icon,
  Row,
  showToast,
  TextButton,
  useAction,
} from "../../components/index.js";
import { cancelledJobApi, useJobInvoiceAction } from "../../features/jobBilling/index.js";
import { describeMissingItems, jobApi, listMissingItems } from "../../features/jobs/index.js";
import { useCameraButton } from "../../features/photos/index.js";
import { useOutdatedSignOff } from "../../features/signOff/index.js";
import ROUTES from "../../routes/routeNames.js";

const MAX_NAMED_ITEM_COUNT = 2;

const FooterNotice = ({ icon, text, action }) => (
  <Row gap={6}>
    <Icon name={icon} size={14} color="warningText" />
    <AppText
      variant="label"
      color="warningText"
      numberOfLines={action ? undefined : 2}
      maxFontSizeMultiplier={1.4}
      style={styles.noticeText}
    >
      {text}
    </AppText>
    {action ? <TextButton {...action} /> : null}
  </Row>
);

// The footer is in view wherever the change is made, and moves no row when it grows.
const SignAgainNotice = ({ job }) => {
  const navigation = useNavigation();
  const signOff = useOutdatedSignOff(job);
  if (!signOff) return null;
  const onPress = () =>
    navigation.navigate(ROUTES.JOB_SIGN_OFF, { jobId: job.id, stage: signOff.stage });
  return (
    <FooterNotice
      icon="warning"
      text={signOff.changesText}
      action={{ label: "Sign again", onPress }}
    />
  );
};

const OpenJobFooter = ({ job, onStart, onComplete }) => {
  const cameraButton = useCameraButton(job.id);
  const startAction = useAction(async (services) => {
    await jobApi.startJob(services, job.id);
    onStart();
  });
  const missingItems = listMissingItems(job.checklistItems);
  const isGated = missingItems.length > 0;

  return (
    <>
      {isGated ? (
        <FooterNotice
          icon="lock-closed"
          text={describeMissingItems(missingItems, MAX_NAMED_ITEM_COUNT)}
        />
      ) : null}
      <ButtonPair
        primary={
          job.status === "scheduled"
            ? { label: "Start job", icon: "play", onPress: startAction.run }
            : cameraButton
        }
        // It only looks disabled: a tap reaches the API, whose rejection names the missing items.
        secondary={{
          label: "Complete",
          variant: isGated ? "disabled" : "tinted",
          accessibilityHint: isGated ? "Check the must-do items first" : undefined,
          onPress: onComplete,
        }}
      />
    </>
  );
};

const ClosedJobFooter = ({ job, onOpenReport }) => {
  const { label, isPending, run } = useJobInvoiceAction(job);
  const restoreAction = useAction(async (services) => {
    await cancelledJobApi.restoreJob(services, job.id);
    showToast("Job restored");
  });

  const invoiceButton = { label, isPending, onPress: run };
  const restoreButton = { label: "Restore job", onPress: restoreAction.run };
  if (job.cancellationFeeCents)
    return <ButtonPair primary={invoiceButton} secondary={restoreButton} />;
  return (
    <ButtonPair
      primary={job.status === "completed" ? invoiceButton : restoreButton}
      secondary={{ label: "Report PDF", onPress: onOpenReport }}
    />
  );
};

/** Start, then the camera, then the invoice: the right-hand button is always the next step. */
const JobFooter = ({ isOpen, ...props }) => (
  <>
    <SignAgainNotice job={props.job} />
    {isOpen ? <OpenJobFooter {...props} /> : <ClosedJobFooter {...props} />}
  </>
);

export default JobFooter;

const styles = StyleSheet.create({
  noticeText: { flex: 1 },
});
