import { View } from "react-native";
import { createThemedStyles } from "../../assets/theme/index.js";
import ListRow from "./ListRow.js";

/** The whole row is the switch, so the track is only drawn and is not a second control. */
const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
};

export default SwitchRow;

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.strongBorder },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onPrimary },
}));
