import { StyleSheet, View } from "react-native";
import WrappingRow from "../layout/WrappingRow.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import IconBox from "../primitives/IconBox.js";
import Touchable from "../primitives/Touchable.js";

/**
 * A row of a RowGroup or a sheet. `value` is text or an element, which moves under the title when
 * the row is narrow. With `onPress`, `trailing` defaults to a chevron.
 */
const ListRow = ({ icon, tone, leading, title, subtitle, value, trailing, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = trailing === undefined && Boolean(props.onPress);
  const valueElement =
    typeof value === "string" ? (
      <AppText variant="secondary" color="textMuted">
        {value}
      </AppText>
    ) : (
      value
    );
  return (
    <Container style={styles.row} {...props}>
      {icon ? <IconBox icon={icon} tone={tone} size={36} /> : leading}
      <WrappingRow minTextWidth={108} trailing={valueElement} style={styles.text}>
        <AppText color={tone === "danger" ? "dangerText" : "text"}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </WrappingRow>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </Container>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 9 },
  text: { flex: 1 },
});
