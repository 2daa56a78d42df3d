import type { ComponentType } from 'react';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and gives its rows, for PRAGMA, WITH and RETURNING too. */
  execute(sql: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens the SQLite file of this name under `data/`, creating it if there is none. */
  open(fileName: string): Promise<SqlConnection>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * A path under one of two roots, whose real place only the adapter knows, because iOS moves it.
 * `data/` is kept, and left out of cloud backups. `cache/` holds what is being picked or shared.
 */
export type FilePath = `data/${string}` | `cache/${string}`;

export interface ByteRange {
  start: number;
  /** Exclusive, and no greater than the file's size. */
  end: number;
}

/**
 * Writes create missing folders, and reject unless every byte was written. The base64 calls exist
 * because a phone's files cross into JavaScript as base64, which is also what a backup holds.
 */
export interface Files {
  read(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath, range?: ByteRange): Promise<string>;
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** Appends as UTF-8, creating the file if there is none. */
  appendText(path: FilePath, text: string): Promise<void>;
  /** In bytes, or null if there is no such file. */
  size(path: FilePath): Promise<number | null>;
  /** In lower-case hex. */
  sha256(path: FilePath): Promise<string>;
  /** The names directly inside a folder; none if there is no such folder. `cache/` is the root. */
  list(folder: FilePath): Promise<string[]>;
  /** Removes a file or a whole folder, and succeeds if there is none. */
  remove(path: FilePath): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address that `Image` can show. Never stored. */
  uri(path: FilePath): Promise<string>;
}

/** Picked images are copies under `cache/`, scaled to at most `maxSide` pixels on the long side. */
export type PickedImages =
  { status: 'picked'; paths: FilePath[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface Camera {
  takePhoto(maxSide: number): Promise<PickedImages>;
}

/** The platform shows its own picker, as on Android. */
export interface SystemGallery {
  kind: 'system';
  pick(maxSide: number, limit: number): Promise<PickedImages>;
}

export interface LibraryPage {
  /** Addresses that `Image` can show, newest first. */
  uris: string[];
  next: string | null;
}

/** The app lists the library in a grid of its own, as on iOS. */
export interface LibraryGallery {
  kind: 'library';
  requestAccess(): Promise<'granted' | 'limited' | 'denied'>;
  /** Under limited access, lets the fitter choose more photos for the app to see. */
  widenAccess(): Promise<void>;
  page(after: string | null): Promise<LibraryPage>;
  copy(uri: string, maxSide: number): Promise<FilePath>;
}

export interface DocumentPicker {
  /** A copy under `cache/` of a file of any name or type, or null if cancelled. */
  pick(): Promise<FilePath | null>;
}

export interface Sharing {
  /** The file must be under `cache/`, and stay there: the receiver may read it later. */
  share(path: FilePath, mimeType: string): Promise<'shared' | 'cancelled'>;
  print(path: FilePath): Promise<void>;
}

export interface PdfViewProps {
  path: FilePath;
  label: string;
  backgroundColor: string;
  onError(error: unknown): void;
}

export interface Links {
  /** Rejects if nothing on the device opens this kind of address. */
  open(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface StorePurchase {
  state: 'purchased' | 'pending';
  /** Tells the store that the unlock was delivered. Harmless if it was told before. */
  finish(): Promise<void>;
}

export type BillingEvent =
  | { kind: 'purchase'; purchase: StorePurchase }
  | { kind: 'pending' | 'cancelled' | 'alreadyOwned' | 'failed' };

/** The store's side of the one product, the ad-free unlock. Calls reject if it cannot be reached. */
export interface Billing {
  /** The store's own price text, in the buyer's currency. */
  price(): Promise<string>;
  /** What the account holds now. A refunded purchase is absent. Never prompts. */
  purchases(): Promise<StorePurchase[]>;
  /** Asks the store to refresh the account's purchases. May prompt for sign-in. */
  sync(): Promise<void>;
  /** Opens the store's payment sheet. The outcome comes to the listeners. */
  buy(): Promise<void>;
  listen(listener: (event: BillingEvent) => void): void;
}

export type AnalyticsEvent =
  'job_created' | 'job_finished' | 'sheet_shared' | 'backup_created' | 'restore_failed';

export interface Analytics {
  capture(event: AnalyticsEvent): void;
  /** Resolves once the report is stored, so that a dying app can wait for it. Never rejects. */
  captureException(error: unknown): Promise<void>;
  isEnabled(): Promise<boolean>;
  /** Stores the choice. Opting out also drops whatever is waiting to be sent. */
  setEnabled(enabled: boolean): Promise<void>;
}

export interface Ad {
  id: string;
  title: string;
  body: string;
  url: string;
}

export interface AdSource {
  /** An ad to show, or null if there is none to be had. Never rejects. */
  next(): Promise<Ad | null>;
}

export interface Ports {
  databases: Databases;
  keyValue: KeyValueStore;
  files: Files;
  camera: Camera;
  gallery: SystemGallery | LibraryGallery;
  documents: DocumentPicker;
  sharing: Sharing;
  PdfView: ComponentType<PdfViewProps>;
  links: Links;
  billing: Billing;
  analytics: Analytics;
  ads: AdSource;
  now(): Date;
  /** A version 7 UUID. These sort by time, which keeps recent records together on the disk. */
  newId(): string;
}
