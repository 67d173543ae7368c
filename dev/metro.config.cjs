const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const releaseConfig = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "..")];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.resolver.assetExts = [...releaseConfig.resolver.assetExts, "wasm"];

module.exports = config;
