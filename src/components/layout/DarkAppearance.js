import { StatusBar } from "expo-status-bar";
import { ThemeProvider } from "../../assets/theme/index.js";

/** Keeps a screen and the status bar above it dark, whatever the system setting. */
const DarkAppearance = ({ children }) => (
  <ThemeProvider colorScheme="dark">
    <StatusBar style="light" />
    {children}
  </ThemeProvider>
);

export default DarkAppearance;
