import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Appearance } from '@/domain/themeOptions';

import type { CrashReporter } from './crashReporter';
import type { FileService } from './fileService';
import type { PdfService } from './pdfService';
import type { SyncClient } from './sync/syncClient';

/** The subset of AsyncStorage that the app uses. Only a single `setItem` call is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain on iOS and keystore-encrypted preferences on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TextSharing {
  copyText(text: string): Promise<void>;
  pasteText(): Promise<string>;
  /** Opens the share sheet. Resolves also when the user cancels it. */
  shareText(text: string): Promise<void>;
}

export interface Haptics {
  playSuccess(): void;
}

/** Themes the views that the system draws: the window background, pickers and the share sheet. */
export interface SystemTheme {
  setAppearance(appearance: Appearance): void;
  setBackgroundColor(color: string): void;
}

export interface Clock {
  getNow(): Date;
}

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  maxDate: CalendarDate;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** Applies to a picker that renders inline. */
  style: StyleProp<ViewStyle>;
  onChange: (date: CalendarDate) => void;
  /** Called by a picker that opens as a dialog, when the dialog closes. */
  onClose: () => void;
}

/** Every device and network capability. The entry point chooses the implementations. */
export interface Services {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileService: FileService;
  pdfService: PdfService;
  textSharing: TextSharing;
  haptics: Haptics;
  systemTheme: SystemTheme;
  /** Shown for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  syncClient: SyncClient;
  crashReporter: CrashReporter;
  clock: Clock;
  generateUuid: () => string;
}
