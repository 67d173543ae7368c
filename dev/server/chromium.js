import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// The address bar's popups cost a second of CPU in each new context. This switch replaces
// Playwright's own, so the rest repeats its features that affect pages or use the network.
const DISABLED_FEATURES = `WebUIOmniboxPopup WebUIOmniboxAimPopup WebUIOmniboxFullPopup
  AimEnabled HttpsUpgrades MediaRouter NetworkTimeServiceQuerying OptimizationHints PaintHolding
  PreconnectToSearch DestroyProfileOnBrowserClose LensOverlay`.split(/\s+/);

/** Playwright launch options for the installed Chromium. */
export const getLaunchOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}; set CHROMIUM_PATH`);
  }
  const args = ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_FEATURES}`];
  return { executablePath, args };
};
