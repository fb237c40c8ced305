export type FileEntry = { name: string; isDirectory: boolean; byteCount: number };

/** Every path is relative to the app's private data directory, whose absolute path changes between iOS installs. */
export type FileSystem = {
  exists(path: string): Promise<boolean>;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Empty for a missing directory. */
  listDirectory(path: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Replaces an existing destination. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing destination. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies the temporary file that a picker returned. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is no error. */
  remove(path: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Lower-case hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  /** A URI that `Image` can display. */
  getUri(path: string): string;
};

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Paths are FileSystem paths. */
export type Archiver = {
  createZip(sourceDirectory: string, zipPath: string, onProgress?: ProgressListener): Promise<void>;
  /** Rejects an entry whose path leaves `destinationDirectory`. */
  extractZip(zipPath: string, destinationDirectory: string, onProgress?: ProgressListener): Promise<void>;
  getUncompressedByteCount(zipPath: string): Promise<number>;
};
