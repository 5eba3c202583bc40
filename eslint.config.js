import { readdirSync } from "node:fs";
import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/*.test.js", "apps/mobile/test/**"];

const DEVICE_LIBRARIES = [
  "expo-*",
  "!expo-router",
  "!expo-font",
  "!expo-status-bar",
  "react-native-maps",
  "react-native-webview",
  "@sentry/*",
];

// Jest and the browser preview have these, so only a phone would reveal their use.
const GLOBALS_MISSING_ON_HERMES = [
  "document",
  "DOMParser",
  "localStorage",
  "crypto",
  "Buffer",
  "WebAssembly",
  "Iterator",
  "FinalizationRegistry",
  "CompressionStream",
  "DecompressionStream",
  "name",
  "location",
  "event",
];
const PROPERTIES_MISSING_ON_HERMES = [
  { property: "toSorted" },
  { property: "toBase64" },
  { property: "throwIfAborted" },
  { object: "AbortSignal", property: "abort" },
  { object: "RegExp", property: "escape" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
];
const SYNTAX_THAT_FAILS_ON_HERMES = [
  {
    selector: String.raw`Program:has(Literal[raw=/\(\?<\w/], TemplateElement[value.raw=/\(\?<\w/]) MemberExpression[property.name="matchAll"]`,
    message: "On Hermes, matchAll returns no named groups. Use exec.",
  },
];

function listDirectoryNames(path) {
  return readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

/** A feature imports another only through its index.js, and `ui` imports no feature. */
function buildFeatureZones(sourceDirectory) {
  const featuresDirectory = `${sourceDirectory}/features`;
  const featureNames = listDirectoryNames(featuresDirectory);
  const indexFiles = featureNames.map(
    (featureName) => `./${featureName}/index.js`,
  );

  return [
    { target: `${sourceDirectory}/ui`, from: featuresDirectory },
    ...featureNames.map((featureName) => ({
      target: `${featuresDirectory}/${featureName}`,
      from: featuresDirectory,
      except: [`./${featureName}`, ...indexFiles],
    })),
  ];
}

const importZones = [
  { target: ["./apps", "./packages"], from: ["./dev", "./backend", "./e2e"] },
  { target: "./packages", from: "./apps" },
  { target: "./backend", from: ["./apps", "./packages", "./dev"] },
  {
    target: ["app", "features", "ui", "database", "runtime"].map(
      (name) => `./apps/mobile/src/${name}`,
    ),
    from: "./apps/mobile/src/device",
  },
  {
    target: ["database", "runtime", "device"].map(
      (name) => `./apps/mobile/src/${name}`,
    ),
    from: "./apps/mobile/src/features",
  },
  ...buildFeatureZones("./apps/mobile/src"),
  ...buildFeatureZones("./apps/dashboard/src"),
];

export default defineConfig([
  globalIgnores(["**/dist/", "**/generated/", "**/.expo/", "**/*.d.ts"]),
  js.configs.recommended,
  expoConfig,
  {
    name: "all",
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    settings: {
      "import/resolver": {
        node: { preserveSymlinks: false },
        typescript: true,
      },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/named": "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
    },
  },
  {
    name: "import rules",
    files: ["{apps,packages,backend}/**/*.{js,jsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    name: "code that runs on Hermes",
    files: ["{apps/mobile,packages/core,packages/api-client}/src/**/*.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-globals": ["error", ...GLOBALS_MISSING_ON_HERMES],
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_ON_HERMES],
      "no-restricted-syntax": ["error", ...SYNTAX_THAT_FAILS_ON_HERMES],
    },
  },
  {
    name: "device libraries",
    files: ["apps/mobile/src/**/*.js"],
    ignores: ["apps/mobile/src/device/**", ...TEST_FILES],
    rules: {
      "no-restricted-imports": ["error", { patterns: DEVICE_LIBRARIES }],
    },
  },
  {
    name: "core",
    files: ["packages/core/src/**/*.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "axios"] },
      ],
    },
  },
  {
    name: "benchmarks, whose peers are installed separately",
    files: ["benchmarks/**"],
    rules: { "import/no-unresolved": "off" },
  },
  {
    name: "jest",
    files: ["apps/mobile/**/*.test.js", "apps/mobile/test/**"],
    languageOptions: { globals: globals.jest },
  },
]);
