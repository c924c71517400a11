export type SqlValue = string | number | null;

/** The synchronous subset of expo-sqlite's `SQLiteDatabase` that the app calls. */
export interface Database {
  execSync(source: string): void;
  runSync(source: string, params: SqlValue[]): { changes: number };
  getFirstSync<Row>(source: string, params: SqlValue[]): Row | null;
  getAllSync<Row>(source: string, params: SqlValue[]): Row[];
  withTransactionSync(task: () => void): void;
}

export interface SecureStore {
  /** Resolves to `null` for a missing entry, and rejects for an unreadable one. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface CryptoProvider {
  createId(): string;
  /** Resolves to 16 random bytes in hexadecimal. */
  createSalt(): Promise<string>;
  /** Resolves to the SHA-256 digest of `text` in hexadecimal. */
  hashSha256(text: string): Promise<string>;
}

export interface ExportFile {
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `file` to the cache and opens the share sheet. Resolves the same way when the user cancels. */
  shareFile(file: ExportFile): Promise<void>;
  /** Opens the document picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` leave in the cache. Never throws: the next call retries. */
  deleteCachedFiles(): void;
}

export type HapticPattern = 'tap' | 'selection' | 'success' | 'error';

export interface Haptics {
  /** Never throws: a device without haptics must not fail the action. */
  playPattern(pattern: HapticPattern): void;
}

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  decimalSeparator: string;
  currencySymbol: string | null;
  /** 0 (Sunday) to 6. */
  weekStart: number;
}

export interface Clock {
  getNow(): Date;
}

/** Every device capability that the app uses. The entry point creates one and passes it to `<App />`. */
export interface Platform {
  openDatabase(): Database;
  secureStore: SecureStore;
  crypto: CryptoProvider;
  files: Files;
  haptics: Haptics;
  locale: DeviceLocale;
  clock: Clock;
}
