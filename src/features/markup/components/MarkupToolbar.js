import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from "../../../assets/theme/index.js";
import { Row, Touchable } from "../../../components/index.js";
import { ToolButton } from "../../photos/index.js";
import { ANNOTATION_COLORS, MARKUP_TOOLS } from "../constants.js";

const MarkupToolbar = ({ controller, state }) => {
  const styles = useStyles();
  return (
    <>
      <Row role="radiogroup" aria-label="Color" gap={4} style={styles.colors}>
        {Object.entries(ANNOTATION_COLORS).map(([color, { label, fill }]) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === state.color}
            onPress={() => controller.selectColor(color)}
            style={styles.colorButton}
          >
            <View style={[styles.ring, color === state.color && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: fill }]} />
            </View>
          </Touchable>
        ))}
      </Row>
      <Row gap={0}>
        <Row role="radiogroup" aria-label="Tool" gap={0} style={styles.tools}>
          {Object.entries(MARKUP_TOOLS).map(([tool, { label, icon }]) => (
            <ToolButton
              key={tool}
              role="radio"
              aria-checked={tool === state.tool}
              isSelected={tool === state.tool}
              label={label}
              icon={icon}
              onPress={() => controller.selectTool(tool)}
            />
          ))}
        </Row>
        <ToolButton
          label="Undo"
          icon="arrow-undo-outline"
          isDisabled={state.history.length === 0}
          onPress={controller.undoChange}
        />
      </Row>
    </>
  );
};

export default MarkupToolbar;

const useStyles = createThemedStyles(({ colors }) => ({
  colors: { justifyContent: "center" },
  colorButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  ring: {
    flex: 1,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: RADII.pill },
  tools: { flex: Object.keys(MARKUP_TOOLS).length },
}));
