const { getDefaultConfig } = require("expo/metro-config");
const mobileConfig = require("@flankline/mobile/metro.config.js");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions =
  mobileConfig.transformer.getTransformOptions;

module.exports = config;
