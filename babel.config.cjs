const path = require("node:path");

const SOURCE_DIRECTORY = path.join(__dirname, "src", path.sep);
// The index files of packages that declare no side effects.
const PACKAGE_INDEX_PATTERN =
  /(?:@react-navigation.(?:native|elements|bottom-tabs|native-stack).lib.module|@tanstack.[\w-]+.build.modern|react-native-web.dist).index\.js$/;

// Metro's inlineRequires defers only named imports, so an index.js would evaluate its whole feature
// or package. With these options, a module that such a file imports is evaluated when first used.
const LAZY_IMPORT_OPTIONS = { disableImportExportTransform: false, lazyImports: () => true };

const hasLazyImports = (fileName = "") =>
  fileName.startsWith(SOURCE_DIRECTORY) || PACKAGE_INDEX_PATTERN.test(fileName);

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // Jest would transform a lazy module inside a test, and count that toward its timeout.
      test: (fileName, { envName }) => envName !== "test" && hasLazyImports(fileName),
      presets: [["babel-preset-expo", LAZY_IMPORT_OPTIONS]],
    },
  ],
};
