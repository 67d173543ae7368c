import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import {
  AppText,
  Avatar,
  Icon,
  Row,
  StatusPill,
  Touchable,
  useCurrency,
} from "../../../components/index.js";
import { formatRelativeDate, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../navigators/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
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
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { client } = job;
  const address = job.address ?? client.address;

  return (
    <>
      {job.title.length > MAX_HEADER_TITLE_LENGTH && (
        <AppText variant="header">{job.title}</AppText>
      )}
      <Touchable
        accessibilityHint="Opens the client"
        onPress={() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: client.id })}
        style={styles.client}
      >
        <Avatar name={client.name} />
        <View style={styles.clientContent}>
          <View style={styles.clientText}>
            <AppText variant="bodyStrong">{client.name}</AppText>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(
                formatJobTimeRange(job),
                job.priceCents !== null && formatAmount(job.priceCents),
              )}
            </AppText>
          </View>
          <StatusPill {...JOB_STATUS_CONFIG[job.status]} />
        </View>
      </Touchable>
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
  client: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  clientContent: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  clientText: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  detail: { alignItems: "flex-start" },
  detailText: { flex: 1 },
});
