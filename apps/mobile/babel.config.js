module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // As Metro's inlineRequires does in the app, so that a test loads only the modules that it uses.
    test: {
      exclude: /node_modules/,
      presets: [
        [
          "babel-preset-expo",
          {
            lazyImports: (specifier) => !specifier.includes("testing-library"),
          },
        ],
      ],
    },
  },
};
