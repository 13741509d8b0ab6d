const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, { input: '../plotside-mobile/global.css' });
