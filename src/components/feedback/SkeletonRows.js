import { useEffect, useState } from "react";
import { View } from "react-native";
import { CARD_GAP, createThemedStyles } from "../../assets/theme/index.js";
import Card from "../layout/Card.js";

// Most queries finish sooner, and a skeleton shown for one frame is only a flicker.
const APPEARANCE_DELAY_MS = 200;
const TITLE_WIDTHS = ["70%", "55%", "64%"];

const SkeletonRows = ({ style }) => {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View role="progressbar" aria-label="Loading" style={[styles.rows, style]}>
      {(isVisible ? TITLE_WIDTHS : []).map((width) => (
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
