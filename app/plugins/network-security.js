const { withAndroidManifest, withDangerousMod, AndroidConfig } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const RELEASE = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
</network-security-config>
`;

// Metro speaks plain HTTP, and a server on the LAN has a certificate from its own CA.
const DEBUG = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
  <debug-overrides>
    <trust-anchors>
      <certificates src="user" />
    </trust-anchors>
  </debug-overrides>
</network-security-config>
`;

const BY_SOURCE_SET = { main: RELEASE, debug: DEBUG, debugOptimized: DEBUG };

async function writeConfigs(config) {
  for (const [sourceSet, xml] of Object.entries(BY_SOURCE_SET)) {
    const folder = path.join(
      config.modRequest.platformProjectRoot,
      'app/src',
      sourceSet,
      'res/xml',
    );
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, 'network_security_config.xml'), xml);
  }
  return config;
}

/** A release build speaks only TLS. A development build also trusts CAs that its user installed. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeConfigs]), (withManifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(withManifest.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return withManifest;
  });
