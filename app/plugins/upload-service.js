const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:foregroundServiceType': 'dataSync',
};

/** Android 14 refuses a foreground service with no type, and the library declares none. */
module.exports = (config) =>
  withAndroidManifest(config, (withManifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== SERVICE['android:name'],
    );
    application.service = [...others, { $: SERVICE }];
    return withManifest;
  });
