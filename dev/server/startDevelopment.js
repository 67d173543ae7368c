import { DEV_DIRECTORY, runExpo } from "./runExpo.js";
import startPrintServer from "./startPrintServer.js";

const printServer = await startPrintServer();
try {
  await runExpo(["start", "--go", ...process.argv.slice(2)], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_PRINT_SERVER_URL: printServer.url },
    stdio: "inherit",
  });
} finally {
  await printServer.close();
}
