import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 5000 });

let violations = [];

beforeEach(() => {
  jest.useFakeTimers();
  violations = [];
  for (const method of ['warn', 'error']) {
    console[method] = (...values) => violations.push(`console.${method}: ${format(...values)}`);
  }
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    globalThis[name] = function rejectNetworkCall() {
      violations.push(`Network API called: ${name}`);
      throw new Error(`${name} is unavailable: the device is offline`);
    };
  }
});

// A console warning or a network call fails the test that caused it.
afterEach(() => {
  jest.clearAllTimers();
  expect(violations).toEqual([]);
});
