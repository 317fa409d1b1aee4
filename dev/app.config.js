const path = require('node:path');

const releaseConfig = require('../app.json').expo;

// Paths in app.json are relative to the repository's root.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../'));

// Its own identifiers let the development build be installed beside the release build.
module.exports = {
  ...config,
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  // Unlike the other paths, this one is resolved from the working directory.
  web: { ...config.web, favicon: path.resolve(__dirname, config.web.favicon) },
  // Route types are generated from the release project by `npm run typecheck`.
  experiments: { ...config.experiments, typedRoutes: false },
};
