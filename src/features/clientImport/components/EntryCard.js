import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Card, CheckboxIcon, StatusPill } from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { isImportable } from "../lib/duplicates.js";

const getStatus = ({ match, isArchived }) => {
  if (match?.type === "saved") return { label: "Duplicate: already a client" };
  if (match?.type === "repeated") return { label: "Duplicate: merged with the first" };
  if (match) return { label: "Possible duplicate", tone: "warning" };
  return isArchived ? { label: "Archived" } : null;
};

const EntryCard = ({ entry, isSelected, onChange }) => {
  const { name, phone, email, address, notes, properties } = entry.client;
  const status = getStatus(entry);
  const matchText = entry.match?.name && `Same ${entry.match.field} as ${entry.match.name}`;
  const propertyText =
    properties?.length > 0 && formatCount(properties.length, "property", "properties");
  const details = [joinDetails(phone, email), matchText, joinDetails(address, propertyText), notes]
    .filter(Boolean)
    .join("\n");

  return (
    <Card
      gap={12}
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isImportable(entry)}
      onPress={() => onChange([entry], !isSelected)}
      style={styles.card}
    >
      <CheckboxIcon isChecked={isSelected} isDisabled={!isImportable(entry)} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isSelected ? "text" : "textMuted"} numberOfLines={2}>
          {name}
        </AppText>
        {details ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={6}>
            {details}
          </AppText>
        ) : null}
        {status ? (
          <View style={styles.status}>
            <StatusPill {...status} />
          </View>
        ) : null}
      </View>
    </Card>
  );
};

export default memo(EntryCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, gap: 2 },
  status: { alignSelf: "flex-start", maxWidth: "100%", marginTop: 4 },
});
