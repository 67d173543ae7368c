export { default as createThemedStyles } from "./createThemedStyles.js";
export * from "./metrics.js";
export { ThemeProvider, useTheme } from "./ThemeProvider.js";
export * from "./typography.js";
