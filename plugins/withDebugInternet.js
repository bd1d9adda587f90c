const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

async function allowInternet(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    // "replace" overrides the main manifest's tools:node="remove".
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Lets a debug build reach Metro. Gradle merges these manifests into no release build. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const sourceDirectory = path.join(androidConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await allowInternet(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return androidConfig;
    },
  ]);
};
