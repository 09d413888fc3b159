const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { checkApiUrl } = require('./config/check-api-url');

// Metro compiles the address into the bundle, so an invalid one fails the build here.
checkApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
});
