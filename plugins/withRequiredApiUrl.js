const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const checkApiUrl = (config) => {
  if (!config.extra.apiUrl?.startsWith('https://')) {
    throw new Error('Set LULLWREN_API_URL to the https:// address of your Lullwren server.');
  }
  return config;
};

/** Stops the build of an app that would have no server to talk to. */
const withRequiredApiUrl = (config) =>
  withInfoPlist(withAndroidManifest(config, checkApiUrl), checkApiUrl);

module.exports = withRequiredApiUrl;
