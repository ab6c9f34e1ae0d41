import type { UploadPart } from '@/lib/services/types';

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  part: UploadPart;
  /** Deletes the app's own copy. Call it once the file is sent or refused. */
  release(): void;
}

/**
 * Opens the system's picker, and gives null if it is cancelled. `types` are
 * MIME types, and endings such as `.csv`, which only a browser goes by.
 */
export type PickFile = (types: readonly string[]) => Promise<PickedFile | null>;

export interface DropHandlers {
  onFile(file: PickedFile): void;
  /** A file is held over the window, or no longer is. */
  onHover(isOver: boolean): void;
  /** Text was pasted outside any input. */
  onText?(text: string): void;
}

/** Takes what is dropped or pasted on the window, until its result is called. */
export type WatchDrops = (handlers: DropHandlers) => () => void;
