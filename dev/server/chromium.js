import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Playwright launch options for the installed Chromium. */
export const getLaunchOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}; set CHROMIUM_PATH`);
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
};
