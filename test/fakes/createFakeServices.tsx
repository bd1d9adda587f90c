import { TextInput } from 'react-native';
import { parseCalendarDate } from '../../app/domain/calendarDate';
import { loadLocale } from '../../app/i18n/loadLocale';
import { FakeStore } from './FakeStore';
import { createId } from './records';

/** A test picks a date by typing `YYYY-MM-DD` into the field labelled "Date picker". */
function FakeDatePicker({ onPick }) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onPick(parseCalendarDate(text))} />;
}

function createSeededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

export function createFakeServices({ now = new Date(2027, 4, 30, 9, 41), device = {}, ...overrides } = {}) {
  return {
    store: new FakeStore(),
    getNow: () => new Date(now),
    createId,
    getRandom: createSeededRandom(20270530),
    getDeviceSettings: () => ({
      languageTags: ['en-GB'],
      regionCode: 'GB',
      timeZone: 'Europe/London',
      currencyCode: 'GBP',
      usesMiles: false,
      ...device,
    }),
    loadLocale,
    playHaptic: () => {},
    appearance: {
      applyTheme: jest.fn(),
      isMotionReduced: async () => false,
      isTransparencyReduced: async () => false,
      focusScreenReader: () => {},
    },
    files: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
