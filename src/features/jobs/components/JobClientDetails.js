import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import {
  AppText,
  Avatar,
  Icon,
  IconBox,
  IconButton,
  Row,
  Touchable,
} from "../../../components/index.js";
import { joinDetails, toSingleLine } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { ContactButtons } from "../../contact/index.js";
import { useJobMessageMenu } from "../../messages/index.js";
import { PROPERTY_KINDS } from "../../properties/index.js";

// The header truncates a longer title on a small phone, so the card repeats it in full.
const MAX_HEADER_TITLE_LENGTH = 22;

const DetailLine = ({ icon, text, color = "textMuted", ...textProps }) =>
  text ? (
    <Row gap={8} style={styles.detail}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={6}
        selectable
        style={styles.fill}
        {...textProps}
      >
        {text}
      </AppText>
    </Row>
  ) : null;

const ClientRow = ({ job: { client, property }, summary, onPress }) => (
  <Touchable
    accessibilityHint="Opens the client"
    onPress={() => onPress(client.id)}
    style={styles.clientRow}
  >
    {property ? (
      <IconBox icon={PROPERTY_KINDS[property.kind].icon} />
    ) : (
      <Avatar name={client.name} />
    )}
    <View style={styles.fill}>
      <AppText variant="bodyStrong" numberOfLines={summary ? 1 : undefined}>
        {property?.name ?? client.name}
        {property ? <AppText>{` · ${client.name}`}</AppText> : null}
      </AppText>
      {summary}
    </View>
  </Touchable>
);

/** Who and where, for the job's top card. `children` are further lines of its expanded form. */
const JobClientDetails = ({ job, isExpanded, onToggle, confirmDirections, children }) => {
  const { openClient } = useRecordNavigation();
  const { address, client, property } = job;
  const openMessageMenu = useJobMessageMenu({
    ...job,
    clientName: client.name,
    clientPhone: client.phone,
  });
  const accessNotes = [property?.accessNotes, client.notes].filter(Boolean).join("\n");
  // On site, the door code matters more than the address.
  const summaryProps =
    job.status === "in_progress" && accessNotes
      ? { icon: "key-outline", text: joinDetails(...accessNotes.split("\n")), color: "text" }
      : { icon: "location-outline", text: toSingleLine(joinDetails(property?.plate, address)) };
  const summary = isExpanded ? null : (
    <DetailLine {...summaryProps} numberOfLines={2} selectable={false} />
  );

  return (
    <>
      <Row gap={0}>
        <ClientRow job={job} summary={summary} onPress={openClient} />
        <IconButton
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={isExpanded ? "Hide details" : "Show details"}
          size={20}
          color="textMuted"
          onPress={onToggle}
          style={styles.toggle}
        />
      </Row>
      {isExpanded ? (
        <>
          {job.title.length > MAX_HEADER_TITLE_LENGTH && (
            <DetailLine icon="briefcase-outline" text={job.title} color="text" />
          )}
          {children}
          <DetailLine icon="car-outline" text={property?.plate} />
          <DetailLine icon="location-outline" text={address} />
          <DetailLine icon="key-outline" text={accessNotes} color="text" />
          <ContactButtons
            variant="card"
            confirmDirections={confirmDirections}
            clientName={client.name}
            phone={client.phone}
            email={client.email}
            address={address}
            onText={openMessageMenu}
          />
        </>
      ) : null}
      {job.isInvoiceSkipped && !job.isInvoiced ? (
        <DetailLine icon="checkmark-done" text="No invoice needed" />
      ) : null}
    </>
  );
};

export default JobClientDetails;

const styles = StyleSheet.create({
  detail: { alignItems: "flex-start" },
  fill: { flex: 1 },
  clientRow: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  toggle: { marginRight: -10 },
});
