import type { ComponentType, PropsWithChildren } from "react";

import type { CalendarDate } from "../utils/dates";
import type { MapViewProps } from "./map";
import type { NotificationAdapter } from "./notifications";

/** Mounted while the picker is open. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface SecureStoreAdapter {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** Durable files, addressed by relative path: an absolute URI changes when iOS updates the app. */
export interface FileAdapter {
  /** Returns null when `path` does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** Returns the names in the directory `path`, or none when it does not exist. */
  listFileNames(path: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  /** Deletes a picker's copy of a file. A `uri` outside the cache directory is left alone. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns a value that `FormData` uploads as a file. `uri` may be a data URI. */
  createUploadPart(file: { uri: string; name: string; mimeType: string }): Promise<Blob>;
}

export interface SharingAdapter {
  shareFile(file: { name: string; mimeType: string; content: Uint8Array }): Promise<void>;
  sharePdf(document: { name: string; html: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

export interface DeviceLockAdapter {
  hasScreenLock(): Promise<boolean>;
  /** Asks for biometrics or the passcode, and resolves to whether the user passed. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
}

export interface ScreenCaptureAdapter {
  /** Hides the app from screenshots, recordings and the app switcher. */
  setCaptureBlocked(isBlocked: boolean): Promise<void>;
}

/** What the app needs from its host. The entry point hands in an implementation. */
export interface DeviceAdapters {
  apiUrl: string;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  secureStore: SecureStoreAdapter;
  notifications: NotificationAdapter;
  files: FileAdapter;
  sharing: SharingAdapter;
  deviceLock: DeviceLockAdapter;
  screenCapture: ScreenCaptureAdapter;
  openSystemSettings: () => Promise<void>;
}

let registeredAdapters: DeviceAdapters | null = null;

export function registerDeviceAdapters(adapters: DeviceAdapters): void {
  registeredAdapters = adapters;
}

export function getDeviceAdapters(): DeviceAdapters {
  if (!registeredAdapters) throw new Error("registerDeviceAdapters has not been called");
  return registeredAdapters;
}
