const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A library's named imports are evaluated when first used. For src/, see babel.config.cjs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.assetExts.push("woff2");

module.exports = config;
