const { availableParallelism } = require('node:os');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('./app.json');

const MAX_WORKER_COUNT = 6;

/** The Metro configuration that the release project and the development project share. */
function createMetroConfig(projectRoot) {
  // Sentry's configuration adds the debug id that links a crash report to its source map.
  const config = process.env.EXPO_PUBLIC_SENTRY_DSN ? getSentryExpoConfig(projectRoot) : getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // By default Metro uses only one worker on two cores.
  config.maxWorkers = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  // expo-sqlite loads SQLite as WebAssembly in the browser.
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate a module at its first use, so start-up runs only the code of the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // A release build inlines these variables, and a web build app.json, so cached modules depend on their values.
  config.cacheVersion = JSON.stringify([
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_SENTRY_DSN,
    appConfig,
  ]);
  return config;
}

module.exports = { createMetroConfig };
