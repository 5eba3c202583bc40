const ESM_PACKAGES = [
  "lucide-react-native",
  "@shopify/flash-list",
  "@exodus/bytes",
  "saxen",
  "htmlparser2",
  "entities",
  "domhandler",
  "domutils",
  "domelementtype",
  "dom-serializer",
  "color-string",
  "color-name",
];

function buildProject(platform) {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );

  return {
    ...preset,
    displayName: platform,
    setupFiles: [...preset.setupFiles, "<rootDir>/test/setup.js"],
    transform: {
      ...preset.transform,
      "\\.mjs$": preset.transform["\\.[jt]sx?$"],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  // The first render includes uncached Babel transforms.
  testTimeout: 120_000,
};
