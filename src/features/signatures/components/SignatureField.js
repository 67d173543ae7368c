import { useState, useSyncExternalStore } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Field } from "../../../components/index.js";
import createStrokeRecorder from "../lib/createStrokeRecorder.js";
import { buildStrokePath } from "../lib/signatureSvg.js";
import StrokePath from "./StrokePath.js";

// The only component that renders for each point.
const ActiveStroke = ({ recorder }) => {
  const points = useSyncExternalStore(recorder.subscribe, recorder.getPoints);
  return points.length > 0 ? <StrokePath pathData={buildStrokePath(points)} /> : null;
};

/** A drawing area that fills its parent. Its form value is the array of finished strokes. */
const SignatureField = ({ form, name }) => {
  const styles = useStyles();
  const [recorder] = useState(createStrokeRecorder);
  const {
    field: { value: strokes, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      Keyboard.dismiss();
      recorder.addPoint(event);
    })
    .onStart((event) => recorder.addPoint(event))
    .onUpdate((event) => recorder.addPoint(event))
    .onFinalize(() => {
      const points = recorder.finishStroke();
      // Not `strokes`: two quick strokes can both end before the next render.
      if (points.length > 0) onChange([...form.getValues(name), points]);
    });

  return (
    <Field errorMessage={fieldState.error?.message} style={styles.field}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          onLayout={({ nativeEvent }) => recorder.setBounds(nativeEvent.layout)}
          style={[styles.pad, fieldState.invalid && styles.invalidPad]}
        >
          <View style={styles.baseline}>
            <AppText variant="secondary" color="textMuted" isCentered>
              Sign with your finger
            </AppText>
          </View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {strokes.map((points, index) => (
              <StrokePath key={index} pathData={buildStrokePath(points)} />
            ))}
            <ActiveStroke recorder={recorder} />
          </Svg>
        </View>
      </GestureDetector>
    </Field>
  );
};

export default SignatureField;

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flexGrow: 1 },
  pad: {
    flexGrow: 1,
    minHeight: 160,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  invalidPad: { borderColor: colors.dangerText },
  baseline: {
    position: "absolute",
    top: "68%",
    left: 20,
    right: 20,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.strongBorder,
  },
}));
