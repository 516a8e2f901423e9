const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications always claims remote push. Ours are all local, and a free Apple account cannot sign that claim. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** For a trial against `local --lan`. Android's release builds refuse plain HTTP, and iOS asks before using the LAN. */
function withPlainHttp(config) {
  const android = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
  return withInfoPlist(android, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription = 'This trial version talks to a server on your network.';
    return mod;
  });
}

// The plugin listed first in app.json has the last word, so this one is.
// expo-calendar's reminders text must stay there: without it, that module stops the app at launch on iOS.
module.exports = (config) =>
  withoutRemotePush(process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http:') ? withPlainHttp(config) : config);
