import { createThemedStyles } from "../../assets/theme/index.js";

/** The text and background colors of each tone, by its name. */
const useToneStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(
    Object.entries(tones).map(([name, { text, background }]) => [
      name,
      { color: text, backgroundColor: background },
    ]),
  ),
);

export default useToneStyles;
