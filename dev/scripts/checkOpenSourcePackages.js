import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../server/runExpo.js";

const LIST_PATH = path.join(ROOT_DIRECTORY, "src", "assets", "openSourcePackages.json");
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^\W*(Copyright (?:\([cC]\)|©|\d{4}).{0,120}?)(?: [<(]\S+[>)].*)?$/m;

// For a package whose package.json has no `license`, as its LICENSE file states it.
const UNDECLARED_LICENSES = { "@mapbox/polyline": "BSD-3-Clause" };

const describePackage = (directory) => {
  const readText = (fileName) =>
    readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), "utf8");
  const { name, license = UNDECLARED_LICENSES[name] } = JSON.parse(readText("package.json"));
  if (!license) throw new Error(`Package ${name} declares no license`);
  const licenseText = readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readText)
    .join("\n");
  return { id: name, license, copyright: COPYRIGHT_PATTERN.exec(licenseText)?.[1].trim() };
};

/** Rewrites the list behind the licenses screen from a bundle's `sources`, and throws if it differed. */
const checkOpenSourcePackages = (sources) => {
  const directories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source) ?? []),
  );
  const packagesById = new Map(
    [...directories]
      .sort()
      .map(describePackage)
      .map((entry) => [entry.id, entry]),
  );
  const packages = [...packagesById.keys()].sort().map((id) => packagesById.get(id));
  const json = `${JSON.stringify(packages, null, 2)}\n`;
  if (json === readFileSync(LIST_PATH, "utf8")) return;
  writeFileSync(LIST_PATH, json);
  throw new Error(`The bundled packages changed. Commit the rewritten ${LIST_PATH}`);
};

export default checkOpenSourcePackages;
