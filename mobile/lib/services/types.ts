/** A phone streams a file by its address; a browser sends a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's own folder, which the system never purges. Files go by relative
 * name, because the folder's path changes when the app is updated. A call
 * resolves once its change is stored, and rejects when it was not.
 */
export interface FileStore {
  /** Moves a new photo in, leaving no other copy. Resolves to its SHA-256. */
  importPhoto(temporaryUri: string, name: string): Promise<string>;
  /** Replaces `to`, perhaps by half if interrupted. Does nothing if `from` is gone. */
  copy(from: string, to: string): Promise<void>;
  /** Replaces the whole file or, if interrupted, none of it. */
  writeText(name: string, text: string): Promise<void>;
  /** Null when there is no such file. */
  readText(name: string): Promise<string | null>;
  /** Null when there is no such file. */
  uploadPart(name: string): Promise<UploadPart | null>;
  /** An address to show the image by. Null when there is no such file. */
  viewUri(name: string): Promise<string | null>;
  /** Removing a file that is gone is no error. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A call resolves once its change is stored, and rejects when it was not. */
export interface KeyValueStore extends SecretStore {
  keys(): Promise<readonly string[]>;
  /** Values in the order of `keys`. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
}

type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds, which jump when someone sets the phone's clock. */
  now(): number;
  /** Calls back after that much real time. Returns a function that cancels. */
  after(ms: number, callback: () => void): () => void;
}

export interface AppActivity {
  isActive(): boolean;
  /** Calls back when the app comes to the front, and when it leaves. */
  onChange(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  /** True only when the device knows it has no network. False proves nothing. */
  isOffline(): boolean;
  onChange(listener: () => void): Unsubscribe;
}

/** Why an upload failed, in terms that say nothing of the people involved. */
export interface UploadFailureReport {
  step: 'health' | 'photo' | 'attempt';
  cause: string;
  status: number | null;
}

export interface CrashLog {
  identify(userId: string | null): void;
  reportError(error: unknown): void;
  reportUploadFailure(report: UploadFailureReport): void;
}

/**
 * Has the system run `work` now and then while the app is not in front. Call it
 * as the bundle loads, because the system can start the app with no screen.
 */
export type ScheduleInBackground = (work: () => Promise<void>) => void;
