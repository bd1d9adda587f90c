import { randomUUID } from 'expo-crypto';
import { loadLocale } from '../../i18n/loadLocale';
import type { Services } from '../../types/services';
import { asyncStorageStore } from '../asyncStorageStore';
import { getDeviceSettings } from '../deviceSettings';
import { appearanceService } from './appearanceService';
import { DatePicker } from './DatePicker';
import { fileService } from './fileService';
import { playHaptic } from './haptics';

export const nativeServices: Services = {
  store: asyncStorageStore,
  getNow: () => new Date(),
  createId: randomUUID,
  getRandom: Math.random,
  getDeviceSettings,
  loadLocale,
  playHaptic,
  appearance: appearanceService,
  files: fileService,
  DatePicker,
};
