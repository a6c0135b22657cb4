const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The geoid grid.
config.resolver.assetExts.push('bin');

module.exports = config;
