import lightTheme from "./lightTheme.js";

export default {
  isDark: true,
  colors: {
    ...lightTheme.colors,
    background: "#151515",
    surface: "#1C1C1E",
    raisedSurface: "#45454B",
    inputBackground: "#242427",
    border: "#2E2E32",
    controlBorder: "#404047",
    strongBorder: "#52525B",
    text: "#F5F5F7",
    textMuted: "#A1A1AA",
    primaryText: "#FF8A65",
    primaryTint: "#3A2219",
    strongPrimaryTint: "#3A2219",
    accent: "#7AA5FF",
    successText: "#4ADE80",
    warningText: "#FCD34D",
    dangerText: "#FCA5A5",
    backdrop: "rgba(0, 0, 0, 0.62)",
  },
  tones: {
    info: { background: "#172B4D", text: "#93C5FD" },
    warning: { background: "#3D2E0B", text: "#FCD34D" },
    success: { background: "#12351F", text: "#86EFAC" },
    danger: { background: "#451A1A", text: "#FCA5A5" },
    neutral: { background: "#2E2E32", text: "#C4C4CC" },
    violet: { background: "#2E2050", text: "#C4B5FD" },
    primary: { background: "#3A2219", text: "#FF8A65" },
  },
  shadows: {
    card: "0 1px 3px rgba(0, 0, 0, 0.2)",
    floating: "0 6px 16px rgba(0, 0, 0, 0.5)",
    overlay: "0 8px 24px rgba(0, 0, 0, 0.6)",
  },
};
