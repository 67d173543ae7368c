import {
  createThemedStyles,
  FIELD_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
} from "../../assets/theme/index.js";

/** The box shared by text inputs and picker buttons. */
const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADII.field,
    backgroundColor: colors.inputBackground,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.dangerText },
  icon: { marginRight: 8 },
  pickerValue: { flex: 1, marginVertical: 12 },
  value: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 12,
    paddingHorizontal: 0,
  },
}));

export default useInputStyles;
