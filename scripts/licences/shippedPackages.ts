import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const EXPORT_DIRECTORY = 'output/licences';
/** Greedy, so that it finds the innermost package of a nested path. */
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

const runCommand = (...commandArguments: string[]) =>
  execFileSync('npx', commandArguments, { encoding: 'utf8' });

function listBundledFiles(): string[] {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runCommand(
    'expo',
    'export',
    ...platformOptions,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    EXPORT_DIRECTORY,
  );
  return readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.js.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8')).sources);
}

/** A native module can ship without any of its JavaScript. */
function listNativeModuleFiles(): string[] {
  return PLATFORMS.flatMap((platform) => {
    const output = runCommand('expo-modules-autolinking', 'search', '--platform', platform, '--json');
    return Object.values<{ path: string }>(JSON.parse(output)).map((nativeModule) => nativeModule.path);
  });
}

/** Reads the bundles instead of the dependency tree, which includes the build tools of `expo` and `react-native`. */
export function listShippedPackageDirectories(): string[] {
  const directories = [...listBundledFiles(), ...listNativeModuleFiles()].flatMap(
    (filePath) => filePath.replaceAll(path.sep, '/').match(PACKAGE_DIRECTORY_PATTERN) ?? [],
  );
  return [...new Set(directories)].sort();
}
