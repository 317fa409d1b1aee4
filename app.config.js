// Sentry's plugin uploads source maps and debug symbols during a native build, and fails that build without credentials.
const crashReportPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];

/** `config` is the content of app.json. */
module.exports = ({ config }) => ({ ...config, plugins: [...config.plugins, ...crashReportPlugins] });
