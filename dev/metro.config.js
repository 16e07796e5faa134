const config = require('../metro.base')(__dirname);

// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
