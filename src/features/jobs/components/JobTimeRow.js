import { StyleSheet, View } from "react-native";
import { AppText, IconBox, Row, StatusPill, useCurrency } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { formatJobPrice } from "../../properties/lib/jobPrice.js";
import { JOB_STATUS_CONFIG } from "../constants.js";
import { formatJobTimeRange } from "../lib/jobText.js";

/** When a job that is not in progress is, its price and its status. */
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
          <AppText isTabular>
            {job.cancellationFeeCents
              ? `${formatAmount(job.cancellationFeeCents)} fee`
              : formatJobPrice(job, formatAmount)}
          </AppText>
        </Row>
        <Row gap={4}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.fill}>
            {formatRelativeDate(job.startAt, today)}
          </AppText>
          <StatusPill {...JOB_STATUS_CONFIG[job.status]} />
        </Row>
      </View>
    </Row>
  );
};

export default JobTimeRow;

const styles = StyleSheet.create({ fill: { flex: 1 } });
