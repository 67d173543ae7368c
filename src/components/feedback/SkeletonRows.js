import { View } from "react-native";
import { CARD_GAP, createThemedStyles } from "../../assets/theme/index.js";
import Card from "../layout/Card.js";

const TITLE_WIDTHS = ["70%", "55%", "64%"];

const SkeletonRows = ({ style }) => {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={[styles.rows, style]}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
};

export default SkeletonRows;

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { gap: CARD_GAP },
  bar: { width: "38%", height: 14, borderRadius: 7, backgroundColor: colors.border },
}));
