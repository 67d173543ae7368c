import { StyleSheet, View } from "react-native";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import IconBox from "../primitives/IconBox.js";
import Touchable from "../primitives/Touchable.js";

/** A row of a RowGroup or a sheet. With `onPress`, `trailing` defaults to a chevron. */
const ListRow = ({ icon, tone, leading, title, subtitle, value, trailing, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = trailing === undefined && Boolean(props.onPress);
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconBox icon={icon} tone={tone} size={36} /> : leading}
      <View style={styles.text}>
        <AppText color={tone === "danger" ? "dangerText" : "text"}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 9 },
  text: { flex: 1 },
  value: { maxWidth: "42%" },
});
