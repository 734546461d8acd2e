import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

type Unsubscribe = () => void;

/** Persistent strings. Keep each value far below Android's 2 MB row limit. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItems(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  /** Atomic on Android. On iOS a crash can leave only some of `entries` written. */
  setItems(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Keys may hold only letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current connectivity, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface BackButton {
  /** Calls `listener` for Android's back button instead of navigating. */
  intercept(listener: () => void): Unsubscribe;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** `documents` persists; the operating system may clear `cache`. */
export type FileLocation = "documents" | "cache";

/** Every `path` is relative to its location, because iOS moves the app's directories on update. */
export interface Files {
  getUri(location: FileLocation, path: string): string;
  /** Returns the file names in `directory`, or an empty list if it does not exist. */
  listFileNames(location: FileLocation, directory: string): Promise<string[]>;
  /** Downloads `url` and returns the file's URI. A failed download leaves no file at `path`. */
  downloadFile(url: string, location: FileLocation, path: string): Promise<string>;
  /** Copies the file at `sourceUri` and returns the copy's URI. */
  copyFile(sourceUri: string, location: FileLocation, path: string): Promise<string>;
  /** Does nothing if `path` does not exist. */
  deleteFile(location: FileLocation, path: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Reads an asset that was imported with the bundle, such as a font. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Returns the value that this platform's `FormData.append` accepts for `file`. */
  createUploadPart(file: LocalFile): Promise<UploadPart>;
}

export type UploadPart = Blob | { uri: string; name: string; type: string };

export type PickResult<Value> =
  { status: "picked"; value: Value } | { status: "cancelled" } | { status: "denied" };

/** An upright image without metadata. */
export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

export interface PhotoOptions {
  /** The longest side of the result, in pixels. */
  maxSide: number;
  /** Gives a PNG, because a JPEG turns a transparent background black. */
  keepsTransparency?: boolean;
}

export interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface Photos {
  takePhoto(options: PhotoOptions): Promise<PickResult<LocalPhoto>>;
  pickPhotos(options: PhotoOptions & { maxCount: number }): Promise<PickResult<LocalPhoto[]>>;
  cropPhoto(photo: LocalPhoto, rectangle: CropRectangle): Promise<LocalPhoto>;
  saveVideo(uri: string): Promise<"saved" | "denied">;
}

export interface PickedContact {
  id: string;
  name: string;
  phones: { label: string | null; number: string }[];
  emails: string[];
}

export interface Contacts {
  pickContact(): Promise<PickResult<PickedContact>>;
}

export interface PickedDocument extends LocalFile {
  byteCount: number | null;
}

export interface Documents {
  pickSpreadsheet(): Promise<PickResult<PickedDocument>>;
}

export interface Printer {
  /** Renders self-contained `html` to an A4 PDF named `fileName`. */
  createPdf(html: string, fileName: string): Promise<LocalFile>;
}

/** Neither share method can tell whether the recipient got anything. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
  playWarning(): void;
}

export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export type ThemePreference = "system" | "light" | "dark";

export interface Appearance {
  applyTheme(preference: ThemePreference): void;
}

/** Everything that the app needs from the phone. The entry point supplies the implementation. */
export interface Device {
  appearance: Appearance;
  backButton: BackButton;
  contacts: Contacts;
  documents: Documents;
  files: Files;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  network: Network;
  photos: Photos;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  /** Plays `uri` in a loop, with the platform's controls. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  createUuid(): string;
}
