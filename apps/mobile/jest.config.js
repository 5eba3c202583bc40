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
  projects: [
    buildProject("ios"),
    // A create-* factory imports no React Native, so one preset is enough for its tests.
    {
      ...buildProject("android"),
      testPathIgnorePatterns: ["/node_modules/", "/create-"],
    },
  ],
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: "100%",
  // The first render includes uncached Babel transforms.
  testTimeout: 120_000,
};
