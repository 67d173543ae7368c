import path from "node:path";
import { DEV_DIRECTORY, runExpo } from "./runExpo.js";
import startPrintServer from "./startPrintServer.js";

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, ".expo", "web-build");

/** Exports the dev entry in production mode and serves it. Resolves to `{ url, close }`. */
const serveWebBuild = async () => {
  await runExpo(["export", "--platform", "web", "--no-minify", "--output-dir", OUTPUT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
  });
  return startPrintServer(OUTPUT_DIRECTORY);
};

export default serveWebBuild;
