const { getDefaultConfig } = require("expo/metro-config");
const mobileConfig = require("@flankline/mobile/metro.config.js");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions =
  mobileConfig.transformer.getTransformOptions;
// expo-sqlite's web build loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
