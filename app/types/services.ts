import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Locale } from '../i18n/locale';
import type { Language } from './language';
import type { Settings } from './userData';

export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
  clearAll(): Promise<void>;
}

export interface DeviceSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** Upper-case ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  /** IANA time zone name. */
  timeZone: string | null;
  /** ISO 4217 code. */
  currencyCode: string | null;
  usesMiles: boolean;
}

export interface DatePickerProps {
  value: Date;
  localeTag: string;
  isDark: boolean;
  accentColor: string;
  /** An inline calendar reports every change, a turn of its month wheel included. The field then confirms. */
  onPreview: (date: Date) => void;
  /** A dialog reports the date that its own button confirmed. */
  onPick: (date: Date) => void;
  onDismiss: () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies that `shareFile` wrote. */
  deleteSharedFiles(): Promise<void>;
}

export interface AppearanceService {
  /** Applies the theme to the system's own views: the keyboard, the date picker and the share sheet. */
  applyTheme(theme: Settings['theme']): void;
  isMotionReduced(): Promise<boolean>;
  isTransparencyReduced(): Promise<boolean>;
  focusScreenReader(view: View): void;
}

/** Everything that the app takes from its host. The entry points and the tests each pass their own. */
export interface Services {
  store: Store;
  getNow(): Date;
  createId(): string;
  /** Returns a number in [0, 1). */
  getRandom(): number;
  getDeviceSettings(): DeviceSettings;
  loadLocale(language: Language): Locale;
  playHaptic(): void;
  appearance: AppearanceService;
  files: FileService;
  /** Mounted while a date is being picked: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
}
