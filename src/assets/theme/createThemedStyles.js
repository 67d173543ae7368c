import { StyleSheet } from "react-native";
import { useTheme } from "./ThemeProvider.js";

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once for each theme. */
const createThemedStyles = (buildStyles) => {
  const stylesByTheme = new Map();
  const getStyles = (theme) => {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
  return function useStyles() {
    return getStyles(useTheme());
  };
};

export default createThemedStyles;
