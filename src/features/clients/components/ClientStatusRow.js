import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import { AppText, Avatar, StatusPill, Touchable } from "../../../components/index.js";

/** The first row of a job, an estimate or an invoice. It opens the client. */
const ClientStatusRow = ({
  clientId,
  name,
  detail,
  detailColor = "textMuted",
  status,
  onPress,
}) => {
  return (
    <Touchable
      accessibilityHint="Opens the client"
      onPress={() => onPress(clientId)}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <StatusPill {...status} />
        </View>
        <AppText variant="secondary" color={detailColor}>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
};

export default ClientStatusRow;

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1, gap: 1 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
  name: { flexGrow: 1, maxWidth: "100%" },
});
