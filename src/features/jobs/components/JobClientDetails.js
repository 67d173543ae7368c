import { StyleSheet } from "react-native";
import { AppText, Icon, Row, useCurrency } from "../../../components/index.js";
import { formatRelativeDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ClientStatusRow } from "../../clients/index.js";
import { ContactButtons } from "../../contact/index.js";
import { JOB_STATUS_CONFIG } from "../constants.js";
import { formatJobTimeRange } from "../lib/jobText.js";

// The header truncates a longer title on a small phone, so the card repeats it in full.
const MAX_HEADER_TITLE_LENGTH = 22;

const DetailLine = ({ icon, text, color = "textMuted" }) =>
  text ? (
    <Row gap={8} style={styles.detail}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={6}
        selectable
        style={styles.detailText}
      >
        {text}
      </AppText>
    </Row>
  ) : null;

/** Who, when and where, for the job's top card. `children` are further detail lines. */
const JobClientDetails = ({ job, children }) => {
  const { openClient } = useRecordNavigation();
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { client } = job;
  const address = job.address ?? client.address;

  return (
    <>
      {job.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="header">{job.title}</AppText>
      )}
      <ClientStatusRow
        clientId={client.id}
        name={client.name}
        detail={joinDetails(
          formatJobTimeRange(job),
          job.priceCents !== null && formatAmount(job.priceCents),
        )}
        status={JOB_STATUS_CONFIG[job.status]}
        onPress={openClient}
      />
      {toLocalDate(job.startAt) !== today && (
        <DetailLine icon="calendar-outline" text={formatRelativeDate(job.startAt, today)} />
      )}
      {children}
      <DetailLine icon="location-outline" text={address} />
      <DetailLine icon="key-outline" text={client.notes} color="text" />
      {job.isInvoiceSkipped && !job.isInvoiced ? (
        <DetailLine icon="checkmark-done" text="No invoice needed" />
      ) : null}
      <ContactButtons
        variant="card"
        clientName={client.name}
        phone={client.phone}
        email={client.email}
        address={address}
      />
    </>
  );
};

export default JobClientDetails;

const styles = StyleSheet.create({
  detail: { alignItems: "flex-start" },
  detailText: { flex: 1 },
});
