const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

// Expo reads .env from the project root only, which is this directory.
process.loadEnvFile(require.resolve('../.env'));

const config = getDefaultConfig(__dirname);
config.watchFolders = [releaseConfig.projectRoot];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
