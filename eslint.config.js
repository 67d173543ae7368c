import { readdirSync } from "node:fs";
import expoConfig from "eslint-config-expo/flat.js";
import jest from "eslint-plugin-jest";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// A feature imports only the features before it, so the features form no cycle.
const FEATURE_ORDER = [
  "media",
  "about",
  "plan",
  "profile",
  "contact",
  "messages",
  "signatures",
  "clients",
  "templates",
  "properties",
  "jobs",
  "photos",
  "markup",
  "problems",
  "signOff",
  "savedItems",
  "pricing",
  "timeEntries",
  "exportHistory",
  "monthlyList",
  "trips",
  "missingTrips",
  "vehicle",
  "expenses",
  "invoices",
  "statements",
  "estimates",
  "jobBilling",
  "recurrence",
  "retention",
  "schedule",
  "timeOff",
  "turnovers",
  "clientLifecycle",
  "documents",
  "closeout",
  "quickPayments",
  "insights",
  "taxExport",
  "reminders",
  "calendarSync",
  "lock",
  "clientExport",
  "clientImport",
  "search",
  "backup",
];

const unlistedFeatures = readdirSync(new URL("src/features", import.meta.url), {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory() && !FEATURE_ORDER.includes(entry.name))
  .map(({ name }) => name);
if (unlistedFeatures.length > 0) {
  throw new Error(`FEATURE_ORDER lacks these directories of src/features: ${unlistedFeatures}`);
}

const BASE_LAYERS = ["components", "database", "routes", "services", "helpers", "assets"];

const IMPORT_ZONES = [
  {
    target: BASE_LAYERS.map((name) => `src/${name}`),
    from: ["src/features", "src/app", "src/navigators"],
  },
  { target: "src/features", from: ["src/app", "src/navigators"] },
  ...FEATURE_ORDER.map((feature, index) => ({
    target: `src/features/${feature}`,
    from: "src/features",
    except: FEATURE_ORDER.slice(0, index + 1).map((name) => `./${name}`),
    message: "See FEATURE_ORDER in eslint.config.js.",
  })),
  { target: ["src", "index.js"], from: ["dev", "e2e", "bench"] },
];

const HERMES_MESSAGE = "Hermes lacks it on at least one platform.";
const HERMES_MISSING_PROPERTIES = [
  ...["toSorted", "formatToParts", "toBase64", "fromBase64", "fromAsync", "throwIfAborted"].map(
    (property) => ({ property }),
  ),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy" })),
  ...["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const UNAVAILABLE_GLOBALS = `Buffer crypto document fetch localStorage location navigator
  window`.split(/\s+/);

const QUERY_IMPORT_RESTRICTION = {
  regex: "/useDatabaseQuery",
  message: "Put the query in a named hook, in its feature's hooks/.",
};
const NAVIGATION_IMPORT_RESTRICTION = {
  regex: "^@react-navigation/|/routes/",
  message: "A row or card takes onPress.",
};

const TEST_FILES = ["**/*.test.js", "dev/testing/**/*.js"];

export default defineConfig([
  globalIgnores(["build/", "**/.expo/", "ios/", "android/"]),
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/named": "error",
      "import/default": "error",
      // A leaked 0 or "" crashes a phone, although a browser renders it.
      "react/jsx-no-leaked-render": "error",
      "react/no-unescaped-entities": "off",
      // These rules parse every imported library, which multiplies the run time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
    settings: { "import/ignore": ["node_modules"] },
  },
  {
    files: ["src/**/*.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-properties": ["error", ...HERMES_MISSING_PROPERTIES],
      "no-restricted-globals": ["error", ...UNAVAILABLE_GLOBALS],
      "no-console": ["error", { allow: ["error"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportDeclaration[source.value=/^dayjs.plugin.timezone/]",
          message: "It parses date strings that Hermes rejects.",
        },
        {
          selector: "[source.value=/^\\./]:not([source.value=/\\.\\w+$/])",
          message: "Write the file extension, so that plain Node can load the module.",
        },
      ],
    },
  },
  {
    files: [
      "src/features/*/{lib,api}/**/*.js",
      "src/features/*/constants.js",
      "src/helpers/**/*.js",
    ],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo)|/(hooks|components)/|^\\.\\./(\\.\\./\\w+/)?index\\.js$",
              message: "lib/, api/, constants.js and helpers/ must load without React.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/app/**/*.js", "src/features/*/components/**/*.js"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [QUERY_IMPORT_RESTRICTION] }] },
  },
  {
    files: ["src/{app,features}/**/[A-Z]*{Card,Row}.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [QUERY_IMPORT_RESTRICTION, NAVIGATION_IMPORT_RESTRICTION] },
      ],
    },
  },
  {
    files: ["dev/**", "e2e/**", "bench/**", "*.config.*", ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs["flat/recommended"]],
    languageOptions: { globals: { setTimeZone: "readonly" } },
    rules: { "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }] },
  },
]);
