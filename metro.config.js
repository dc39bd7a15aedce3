const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module when a named import of it is first used, so start-up runs only
// what Today needs. A default or namespace import is still evaluated at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro's default leaves one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
