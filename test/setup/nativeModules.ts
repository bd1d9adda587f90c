import 'react-native-gesture-handler/jestSetup';
import { Dimensions } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// The library's mock has a default export but does not mark itself as an ES module.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// The preset reports a fontScale of 2, which would select the large-text layouts in every test.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
