// Exports the iOS and Android bundles, and fails when one contains a module from dev/, a test,
// or a package that the licenses screen lacks.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { ROOT_DIRECTORY, runExpo } from "../server/runExpo.js";
import checkOpenSourcePackages from "./checkOpenSourcePackages.js";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "build", "release");
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\/|doneslip-dev|\.test\.js$/;

const platformArgs = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler rejects syntax and regular expressions that a phone cannot run. Its Linux
// build exists only for x64.
const bytecodeArgs =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
await runExpo(
  ["export", ...platformArgs, "--source-maps", ...bytecodeArgs, "--output-dir", OUTPUT_DIRECTORY],
  { cwd: ROOT_DIRECTORY },
);

const allSources = [];
for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo", "static", "js", platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map"));
  const sourceMap = JSON.parse(await readFile(path.join(bundleDirectory, mapName), "utf8"));
  const sources = sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, "/"));

  // Proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
  if (!sources.includes("/src/App.js")) throw new Error(`The ${platform} map lacks /src/App.js`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
  allSources.push(...sources);
}
checkOpenSourcePackages(allSources);
