import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from './nativeProject';

const NETWORK_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  "import { Linking } from 'react-native';",
  "fetch('');",
  "globalThis.fetch('');",
  'new XMLHttpRequest();',
  "new WebSocket('');",
  "new EventSource('');",
  "navigator.sendBeacon('');",
  "File.downloadFileAsync('');",
  "File.createDownloadTask('');",
  "file.upload('');",
  "file.createUploadTask('');",
  "Image.prefetch('');",
];

let lintMessages;

beforeAll(() => {
  const eslintArguments = ['--stdin', '--stdin-filename', 'app/hooks/useExample.ts', '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, ['node_modules/eslint/bin/eslint.js', ...eslintArguments], {
    cwd: PROJECT_ROOT,
    input: NETWORK_STATEMENTS.join('\n'),
  });
  lintMessages = JSON.parse(stdout)[0].messages;
});

it.each(NETWORK_STATEMENTS)('lint rejects %s in app/', (statement) => {
  expect(lintMessages).toContainEqual(
    expect.objectContaining({
      line: NETWORK_STATEMENTS.indexOf(statement) + 1,
      message: expect.stringContaining('Moodway makes no network request.'),
    }),
  );
});
