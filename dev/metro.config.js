const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// The app's source is in the workspace root, which Expo does not watch by default.
config.watchFolders = [...config.watchFolders, path.dirname(__dirname)];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.maxWorkers = appConfig.maxWorkers;

module.exports = config;
