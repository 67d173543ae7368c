import { StyleSheet, View } from "react-native";
import { AppText, IconBox, Row, StatusPill, useCurrency } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { JOB_STATUS_CONFIG } from "../constants.js";
import { describeJobStart, formatJobTimeRange } from "../lib/jobText.js";

/**
 * When the job is, its price and its status. A checklist tap can start the job, so its height does
 * not depend on the status: the rows below must not move under the finger.
 */
const JobTimeRow = ({ job }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();

  return (
    <Row gap={12}>
      <IconBox icon="time" />
      <View style={styles.fill}>
        <Row>
          <AppText variant="bodyStrong" style={styles.fill}>
            {formatJobTimeRange(job)}
          </AppText>
          {job.priceCents !== null && <AppText isTabular>{formatAmount(job.priceCents)}</AppText>}
        </Row>
        <Row gap={4}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.fill}>
            {job.status === "in_progress"
              ? describeJobStart(job, today)
              : formatRelativeDate(job.startAt, today)}
          </AppText>
          <StatusPill {...JOB_STATUS_CONFIG[job.status]} />
        </Row>
      </View>
    </Row>
  );
};

export default JobTimeRow;

const styles = StyleSheet.create({ fill: { flex: 1 } });
