import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { generateNativeProjects, PROJECT_ROOT } from './nativeProject';

let projectDirectory;

beforeAll(() => {
  projectDirectory = generateNativeProjects();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const getManifestPath = (sourceSet) =>
  path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');

async function readPermissions(manifestPath) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return Object.keys(manifest)
    .filter((tagName) => tagName.startsWith('uses-permission'))
    .flatMap((tagName) => manifest[tagName])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isBlocked: attributes['tools:node'] === 'remove',
    }));
}

function findDependencyManifests(directory = path.join(PROJECT_ROOT, 'node_modules')) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    if (entry.isDirectory()) return findDependencyManifests(path.join(directory, entry.name));
    return /^AndroidManifest.*\.xml$/.test(entry.name) ? [path.join(directory, entry.name)] : [];
  });
}

describe('the Android release', () => {
  it('requests no permission', async () => {
    const permissions = await readPermissions(getManifestPath('main'));
    expect(permissions.filter(({ isBlocked }) => !isBlocked)).toEqual([]);
  });

  it('blocks INTERNET', async () => {
    expect(await readPermissions(getManifestPath('main'))).toContainEqual({
      name: 'android.permission.INTERNET',
      isBlocked: true,
    });
  });

  it('blocks every permission that a dependency adds', async () => {
    const blockedPermissions = (await readPermissions(getManifestPath('main'))).filter(
      ({ isBlocked }) => isBlocked,
    );
    const addedPermissions = (await Promise.all(findDependencyManifests().map(readPermissions))).flat();
    expect(addedPermissions).not.toHaveLength(0);
    expect(
      addedPermissions.filter(({ name }) => !blockedPermissions.some((blocked) => blocked.name === name)),
    ).toEqual([]);
  });

  it('has no manifest overlay, unlike the debug builds', () => {
    expect(readdirSync(path.join(projectDirectory, 'android/app/src')).sort()).toEqual([
      'debug',
      'debugOptimized',
      'main',
    ]);
  });

  it('turns cloud backup off', () => {
    expect(readFileSync(getManifestPath('main'), 'utf8')).toContain('android:allowBackup="false"');
  });
});

describe('an Android debug build', () => {
  it.each(['debug', 'debugOptimized'])('requests INTERNET in the %s manifest', async (sourceSet) => {
    expect(await readPermissions(getManifestPath(sourceSet))).toContainEqual({
      name: 'android.permission.INTERNET',
      isBlocked: false,
    });
  });
});

describe('the iOS release', () => {
  const readInfoPlist = () => readProjectFile('ios/Moodway/Info.plist');

  it('has no usage description', () => {
    expect(readInfoPlist()).not.toMatch(/UsageDescription/);
  });

  it('has no entitlement', () => {
    expect(readProjectFile('ios/Moodway/Moodway.entitlements')).not.toMatch(/<key>/);
  });

  it('excludes the store from backups', () => {
    expect(readInfoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  });

  it('allows no arbitrary loads', () => {
    expect(readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('downloads no updates', () => {
    expect(readProjectFile('ios/Moodway/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});
