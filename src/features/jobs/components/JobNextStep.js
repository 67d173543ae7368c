import { useNavigation } from "@react-navigation/native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../../assets/theme/index.js";
import { AppText, Button, Icon, Row, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import jobApi from "../api/jobApi.js";
import { describeJobStart } from "../lib/jobText.js";

/**
 * Start, the start time or Book again. All have one height: a checklist tap can change the status,
 * and the rows below must not move under the finger.
 */
const JobNextStep = ({ job }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const startAction = useAction((services) => jobApi.startJob(services, job.id));

  if (job.status === "scheduled") {
    return <Button label="Start job" icon="play" isCompact onPress={startAction.run} />;
  }
  if (job.status === "in_progress") {
    return (
      <Row gap={8} style={styles.startTime}>
        <Icon name="time-outline" color="textMuted" />
        <AppText color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {describeJobStart(job, today)}
        </AppText>
      </Row>
    );
  }
  return (
    <Button
      label="Book again"
      icon="calendar-outline"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate(ROUTES.JOB_FORM, { copyJobId: job.id })}
    />
  );
};

export default JobNextStep;

const useStyles = createThemedStyles(({ colors }) => ({
  startTime: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
}));
