import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../../", import.meta.url));
export const DEV_DIRECTORY = fileURLToPath(new URL("../", import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs the Expo CLI without contacting Expo's servers. Rejects on a nonzero exit code. */
export const runExpo = async (args, { cwd, env, stdio = ["ignore", "ignore", "inherit"] }) => {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    stdio,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
  });
  process.once("SIGTERM", () => child.kill());
  const [exitCode] = await once(child, "exit");
  if (exitCode) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
};
