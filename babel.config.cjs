const path = require("node:path");

const SOURCE_DIRECTORY = path.join(__dirname, "src", path.sep);

// Metro's inlineRequires defers only named imports, so a feature's index.js would evaluate the
// whole feature. With these options, a module that src/ imports is evaluated when first used.
const LAZY_IMPORT_OPTIONS = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // Jest would transform a lazy module inside a test, and count that toward its timeout.
      test: (fileName, { envName }) =>
        envName !== "test" && Boolean(fileName?.startsWith(SOURCE_DIRECTORY)),
      presets: [["babel-preset-expo", LAZY_IMPORT_OPTIONS]],
    },
  ],
};
