import type { ComponentType, Ref } from 'react';
import type { PasskeyJson } from '@lerem/core/api/passkeys';
import type { Site } from '@lerem/core/geo/geofence';
import type { PushGateway, PushLink } from './push';

/** Everything the app needs from the device. An entry point hands it in. */
export interface Device {
  info: DeviceInfo;
  clock: Clock;
  lifecycle: Lifecycle;
  locale: Locale;
  network: Network;
  /** Opens the encrypted store. Rejects, and destroys nothing, if it cannot. */
  openStorage(): Promise<KeyValueStore>;
  keychain: Keychain;
  permissions: Permissions;
  position: Position;
  keepAlive: KeepAlive;
  Camera: ComponentType<CameraProps>;
  photos: Photos;
  documents: Documents;
  notifier: Notifier;
  createPushGateway(link: PushLink): PushGateway;
  /** Null when no map can be drawn, as with no Maps key. */
  TeamMap: ComponentType<TeamMapProps> | null;
  passkeys: Passkeys;
  DatePicker: ComponentType<DatePickerProps>;
  crashReports: CrashReports;
}

export type Unsubscribe = () => void;

interface DeviceInfo {
  apiUrl: string;
  platform: string;
  /** Such as "Pixel 8"; it names a passkey. */
  model: string;
  appVersion: string;
}

export interface Clock {
  /** Wall time in epoch milliseconds, which the user can change. */
  now(): number;
  monotonic(): MonotonicReading;
  /** Runs `callback` once after `ms`, unless cancelled first. */
  after(ms: number, callback: () => void): Unsubscribe;
}

export interface MonotonicReading {
  ms: number;
  /** Readings compare only when their origins are equal. */
  origin: string;
  /** If false, a difference between readings is only a lower bound. */
  countsSleep: boolean;
}

export interface Lifecycle {
  isForeground(): boolean;
  onChange(listener: (foreground: boolean) => void): Unsubscribe;
  hideSplash(): Promise<void>;
  restart(): void;
}

export interface Locale {
  /** The phone's languages, the preferred one first. */
  preferred(): PhoneLocale[];
  /** The direction that this launch is laid out in. */
  isRightToLeft(): boolean;
  /** Saves the direction for the next launch; resolves once a restart is safe. */
  setRightToLeft(rightToLeft: boolean): Promise<void>;
}

export interface PhoneLocale {
  languageCode: string;
  scriptCode?: string;
  countryCode: string;
  isRTL: boolean;
}

export interface Network {
  /** False only when the phone knows that it has no connection. */
  isConnected(): boolean;
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

/** Synchronous and durable. `set` throws when the value could not be saved. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Holds the session's tokens as one secret. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export type PermissionName =
  'camera' | 'location' | 'backgroundLocation' | 'notifications';

/**
 * `denied` may be asked for again; `blocked` changes only in the phone's
 * settings; `approximate` is location without precision.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(page: 'app' | 'location' | 'battery'): Promise<void>;
}

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the fix was taken, in epoch milliseconds. It may be stale. */
  time: number;
  mocked: boolean;
}

/** `unavailable` may pass, so the watch goes on. */
export type PositionFault = 'denied' | 'switched_off' | 'unavailable';

export interface Position {
  /** Reports every fix, unfiltered. At most one watch may run at a time. */
  watch(
    onFix: (fix: Fix) => void,
    onFault: (fault: PositionFault) => void,
  ): Unsubscribe;
}

/** Keeps the app running in the background. Start it only in the foreground. */
export interface KeepAlive {
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface CameraHandle {
  /** Saves an upright JPEG under `name`, where `Photos` finds it. */
  capture(name: string, limits: PhotoLimits): Promise<void>;
}

export interface PhotoLimits {
  longEdgePx: number;
  maxBytes: number;
}

/** A preview that fills its parent. Mount it only with the camera permitted. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(error: Error): void;
}

export interface Photos {
  /** Resolves false, and appends nothing, if the photo is gone. */
  appendTo(form: FormData, field: string, name: string): Promise<boolean>;
  /** An address that `Image` can show. */
  uri(name: string): Promise<string>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

/** Files that the employee reads. Names are ASCII, with an extension. */
export interface Documents {
  /**
   * Resolves with the HTTP status. Only a complete PDF is kept; a cut or
   * stalled download, or a 200 that is not a PDF, rejects.
   */
  downloadPdf(
    source: { url: string; headers: Record<string, string>; timeoutMs: number },
    name: string,
  ): Promise<number>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  open(name: string, title: string): Promise<'opened' | 'no_viewer'>;
  /** Offers text as a file in the system's share sheet. */
  share(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export interface LocalNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  channel: { id: 'news' | 'reminders'; name: string };
  data: Record<string, string>;
}

export interface Notifier {
  show(notice: LocalNotice): Promise<void>;
  /** Shows the notice at a future time, even if the app is closed by then. */
  schedule(notice: LocalNotice, at: number): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Removes all that is shown or scheduled. */
  cancelAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (data: Record<string, string>) => void): Unsubscribe;
}

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  label: string;
  /** The fill behind the label, whose text is black. */
  color: string;
  /** Drawn over the others, so that a crowd cannot hide it. */
  onTop: boolean;
}

/** A map that fills its parent and frames every site and pin. */
export interface TeamMapProps {
  sites: Site[];
  pins: MapPin[];
  dark: boolean;
  onPinPress(id: string): void;
}

/** Both calls take and give WebAuthn's JSON forms; null means cancelled. */
export interface Passkeys {
  isSupported(): boolean;
  create(options: PasskeyJson): Promise<PasskeyJson | null>;
  get(options: PasskeyJson): Promise<PasskeyJson | null>;
}

/**
 * The system's picker, open while mounted. Values are what the user saw:
 * `YYYY-MM-DD` for a date, `HH:mm` for a time.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  dark: boolean;
  labels: { title: string; confirm: string; cancel: string };
  onPick(value: string): void;
  onDismiss(): void;
}

/** The app scrubs an error before it comes here. */
export interface CrashReports {
  setEmployeeId(id: string | null): void;
  record(error: Error): void;
}
