import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import darkTheme from "./darkTheme.js";
import lightTheme from "./lightTheme.js";

const ThemeContext = createContext(lightTheme);

export const useTheme = () => useContext(ThemeContext);

/** Follows the system setting, unless `colorScheme` overrides it for a subtree. */
export const ThemeProvider = ({ colorScheme, children }) => {
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme ?? systemColorScheme) === "dark";
  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
};
