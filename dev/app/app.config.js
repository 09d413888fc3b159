const path = require('node:path');

const { expo: appConfig } = require('@loungeway/mobile/app.json');

const appDirectory = path.dirname(require.resolve('@loungeway/mobile/app.json'));

/** The router plugin expects routes in this project; the other permits only HTTPS. */
const EXCLUDED_PLUGINS = ['expo-router', 'expo-build-properties'];

/** Rewrites the app's `./` paths, which are relative to its own directory. */
function rebasePath(_key, value) {
  const isRelativePath = typeof value === 'string' && value.startsWith('./');
  return isRelativePath ? path.relative(__dirname, path.join(appDirectory, value)) : value;
}

const config = JSON.parse(JSON.stringify(appConfig), rebasePath);

module.exports = {
  ...config,
  name: 'Loungeway Dev',
  scheme: 'loungeway-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { output: 'single' },
  plugins: config.plugins.filter((plugin) => !EXCLUDED_PLUGINS.includes([plugin].flat()[0])),
};
