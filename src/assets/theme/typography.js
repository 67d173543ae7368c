// Android selects a bundled font by family name only, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
};

const createTextStyle = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: FONT_FAMILIES[weight],
});

export const TEXT_STYLES = {
  figure: createTextStyle(30, 38, "extrabold"),
  title: createTextStyle(22, 28, "extrabold"),
  subtitle: createTextStyle(20, 26, "bold"),
  header: createTextStyle(17, 22, "bold"),
  body: createTextStyle(15, 21, "regular"),
  bodyStrong: createTextStyle(15, 21, "bold"),
  secondary: createTextStyle(13, 18, "regular"),
  label: createTextStyle(13, 18, "semibold"),
  caption: createTextStyle(12, 16, "regular"),
  captionStrong: createTextStyle(12, 16, "semibold"),
  section: {
    ...createTextStyle(12, 16, "extrabold"),
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
};
