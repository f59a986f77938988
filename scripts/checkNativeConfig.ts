/** Fails when the config plugins produce other permissions or schemes than docs/phone.md lists. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

/** An element of AndroidManifest.xml, with its attributes under `$`. */
interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        queries: [{ intent: { data: ManifestElement[] }[] }];
        application: [{ activity: [{ 'intent-filter': { data?: ManifestElement[] }[] }] }];
      };
    };
  };
  ios: { infoPlist: { CFBundleURLTypes: { CFBundleURLSchemes: string[] }[] } };
}

function getSchemes(intents: { data?: ManifestElement[] }[]): Set<string | undefined> {
  return new Set(intents.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme'])));
}

const json = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios }: NativeConfig = JSON.parse(json)['_internal'].modResults;
const { manifest } = android.manifest;

assert.deepEqual(
  {
    androidPermissions: new Set(
      manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']?.replace('android.permission.', '')),
    ),
    androidSchemes: getSchemes(manifest.application[0].activity[0]['intent-filter']),
    androidQueriedSchemes: getSchemes(manifest.queries[0].intent),
    iosPermissions: new Set(
      Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
    ),
    iosSchemes: new Set(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)),
  },
  {
    androidPermissions: new Set([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]),
    androidSchemes: new Set(['tezgah', 'exp+tezgah']),
    androidQueriedSchemes: new Set(['https']),
    iosPermissions: new Set([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]),
    iosSchemes: new Set(['tezgah', 'app.tezgah', 'exp+tezgah']),
  },
);
