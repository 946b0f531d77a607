import type { Coordinates } from '@domain/distance';
import type { Instant } from '@domain/instant';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { DownloadedFile } from '@/api/http/http-client';

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  httpAdapter: AxiosAdapter;
  /** Calls `listener` when a connection may have returned. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}

export type PositionResult =
  | (Coordinates & { status: 'found'; accuracyM: number | null; isMockLocation: boolean })
  | { status: 'denied' | 'switched_off' | 'no_fix' };

export interface LocationService {
  /** Asks for permission if needed. Never rejects, and never returns a last known position. */
  getCurrentPosition(): Promise<PositionResult>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A wall-clock `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  /** Offers the year straight away, for a date that is years from `value`. */
  isYearFirst?: boolean;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePickerService {
  /** A `dialog` opens by itself and reports once; an `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface MapPinProps extends Coordinates {
  radiusM: number;
}

/** Photos that wait for upload, kept by a name relative to the app's document directory. */
export interface PhotoFiles {
  /** Resizes the image at `sourceUri`, moves it out of the cache as a JPEG and resolves to its file name. */
  savePhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  /** The multipart value of a stored photo; null when the file is missing. */
  createUploadPart(fileName: string): Blob | null;
  deletePhoto(fileName: string): void;
}

/** `denied` can be requested again; `blocked` can be changed only in the phone's settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary image, or to undefined when none was taken. */
  takePhoto(): Promise<string | undefined>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  /** `takePhoto` must not be called before this. */
  onReady(): void;
  onError(): void;
}

export interface PhotoCapture {
  requestCameraPermission(): Promise<CameraPermission>;
  /** The live camera image, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Resolves to the URIs of at most `maxCount` temporary images; empty when cancelled. */
  pickLibraryPhotos(maxCount: number): Promise<string[]>;
}

export interface Reminder {
  shiftId: string;
  at: Instant;
  title: string;
  body: string;
}

/** `undetermined` means that the phone will still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications only; the app has no push service. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every scheduled reminder, then schedules these if permission is granted. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToReminderPress(listener: (shiftId: string) => void): () => void;
}

export interface SsoBrowser {
  redirectUri: string;
  createPkcePair(): Promise<{ codeVerifier: string; codeChallenge: string }>;
  /** Resolves to the redirect's URL, or to null when the user closes the browser. */
  openAuthSession(authorizationUrl: string): Promise<string | null>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  uploadPart: Blob;
  /** Deletes the app's temporary copy, never the user's file. */
  deleteCopy(): void;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Opens the share sheet with a temporary file, which is deleted afterwards. */
  shareFile(file: DownloadedFile): Promise<void>;
  /** Deletes every picked or shared file that is still in the cache. */
  deleteCachedFiles(): Promise<void>;
}

export interface AppSwitcherService {
  /** Calls `onCoverChange` where the app must draw its own cover. Returns the stop function. */
  protectSnapshots(onCoverChange: (isCovered: boolean) => void): () => void;
}

export interface SystemService {
  hideSplashScreen(): void;
  openSettings(): void;
  callPhoneNumber(phoneNumber: string): void;
  playHaptic(type: 'success' | 'error'): void;
}

/** What only a phone has. `index.ts` hands in the native modules; tests and the preview hand in fakes. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  location: LocationService;
  dateTimePicker: DateTimePickerService;
  /** Null when the build has no map key. */
  MapPin: ComponentType<MapPinProps> | null;
  photoCapture: PhotoCapture;
  photoFiles: PhotoFiles;
  notifications: NotificationService;
  ssoBrowser: SsoBrowser;
  documents: DocumentService;
  appSwitcher: AppSwitcherService;
  system: SystemService;
}
