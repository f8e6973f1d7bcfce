const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used, so launch doesn't pay for the chart, the QR code or phone metadata.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Settings are written into the bundle, so a changed one mustn't be answered from the cache.
config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
);

module.exports = config;
