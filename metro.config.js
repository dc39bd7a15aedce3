const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate each module on first use, so start-up runs only what Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's default leaves one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
