import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "../../../assets/theme/index.js";
import { AppText, Row, TextButton } from "../../../components/index.js";
import { MARKUP_TOOLS } from "../constants.js";

const getHint = ({ annotations, history, selectedIndex, tool }) => {
  if (annotations[selectedIndex]) return "Drag to move it.";
  const isReopened = annotations.length > 0 && history.length === 0 && tool === "arrow";
  return isReopened ? "Tap a mark to change it." : MARKUP_TOOLS[tool].hint;
};

/** The row under the photo: what to do next, and the actions on the selected annotation. */
const MarkupContextBar = ({ controller, state, onRemoveMarkup }) => {
  const selection = state.annotations[state.selectedIndex];
  return (
    <Row gap={16} style={styles.bar}>
      <AppText
        variant="secondary"
        color="textMuted"
        isCentered={!selection && !onRemoveMarkup}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.hint}
      >
        {getHint(state)}
      </AppText>
      {selection?.type === "text" && (
        <TextButton label="Edit text" onPress={controller.editSelectedText} />
      )}
      {selection ? (
        <TextButton label="Delete mark" color="dangerText" onPress={controller.deleteSelection} />
      ) : null}
      {onRemoveMarkup && !selection ? (
        <TextButton label="Remove markup" onPress={onRemoveMarkup} />
      ) : null}
    </Row>
  );
};

export default MarkupContextBar;

const styles = StyleSheet.create({
  // A fixed height, so that the photo never moves under the finger.
  bar: { height: MIN_TOUCH_SIZE, paddingHorizontal: SCREEN_MARGIN },
  hint: { flex: 1 },
});
