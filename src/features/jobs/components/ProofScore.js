import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";
import { AppText, Row } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { computeProofScore, READY_PROOF_SCORE } from "../lib/proofScore.js";

const RING_SIZE = 56;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };

const ProofScore = ({ job }) => {
  const { colors } = useTheme();
  // It never shrinks as its text shortens, which would move the checklist under the finger.
  const [minHeight, setMinHeight] = useState(RING_SIZE);
  const { score, isReady, missingParts } = computeProofScore(job);
  // The no-break space keeps each part's points on the line of its label.
  const missingText = joinDetails(
    ...missingParts.map(({ label, points }) => `${label}\u00a0+${points}`),
  );

  return (
    <Row
      onLayout={({ nativeEvent }) =>
        setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))
      }
      style={{ minHeight }}
    >
      <View accessible role="img" aria-label={`Proof score ${score} of 100`} style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          {score > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={isReady ? colors.successText : colors.brand}
              strokeLinecap="round"
              strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
        <AppText variant="header" isTabular allowFontScaling={false}>
          {score}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isReady ? "successText" : "text"}>
          {isReady ? "Ready to send" : `Proof score: ${READY_PROOF_SCORE - score} more to send`}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {isReady
            ? "Your proof is strong enough for the report."
            : missingText || "The rest is work you couldn't do."}
        </AppText>
      </View>
    </Row>
  );
};

export default ProofScore;

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  text: { flex: 1 },
});
