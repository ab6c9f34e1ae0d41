export interface FileRequest {
  uri: string;
  headers: Record<string, string>;
  name: string;
}

export interface FetchedFile {
  /** Opens the share sheet, or saves it as a download. The app keeps no copy. */
  offer(): Promise<void>;
  /** For a file that arrives after its screen has closed. */
  abandon(): void;
}

/** The file, or whatever answered instead. */
export type FileReply =
  { file: FetchedFile } | { status: number; body: unknown };

/** Rejects when nothing answered, or the file was cut short. */
export type FetchFile = (request: FileRequest) => Promise<FileReply>;

/** Hands one of the backend's files to the user. */
export interface Sharing {
  method: 'share' | 'download';
  fetchFile: FetchFile;
  /** Deletes every file that is left, as after a kill. */
  sweep(): void;
}
