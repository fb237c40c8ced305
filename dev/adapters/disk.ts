import type { MapChange, PersistentMap } from './persistent-map';
import type { PhoneStore } from './phone-store';

export type Bytes = Uint8Array<ArrayBuffer>;
export type DiskEntry = Bytes | 'directory';

/** The files behind the FileSystem, Archiver and Sqlite fakes. */
export type Disk = PersistentMap<DiskEntry> & {
  assertFreeSpace(): void;
  assertParentExists(path: string): void;
  readBytes(path: string): Bytes;
  writeBytes(path: string, bytes: Bytes): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** The paths below `directory`, at any depth, in ascending order. */
  listDescendants(directory: string): string[];
};

export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

export function createDisk(store: PhoneStore, files: PersistentMap<DiskEntry>): Disk {
  function assertFreeSpace(): void {
    if (store.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
  }

  function assertParentExists(path: string): void {
    const parentPath = getParentPath(path);
    if (parentPath !== '' && files.entries.get(parentPath) !== 'directory') {
      throw new Error(`ENOENT: no such directory: ${parentPath}`);
    }
  }

  return {
    ...files,
    assertFreeSpace,
    assertParentExists,
    readBytes(path) {
      const entry = files.entries.get(path);
      if (entry === undefined || entry === 'directory') throw new Error(`ENOENT: no such file: ${path}`);
      return entry;
    },
    async writeBytes(path, bytes) {
      assertFreeSpace();
      assertParentExists(path);
      await files.write([[path, bytes]]);
    },
    async createDirectory(path) {
      const segments = path.split('/').filter(Boolean);
      const paths = segments.map((_, index) => segments.slice(0, index + 1).join('/'));
      const missingPaths = paths.filter((directoryPath) => !files.entries.has(directoryPath));
      await files.write(missingPaths.map((directoryPath): MapChange<DiskEntry> => [directoryPath, 'directory']));
    },
    listDescendants: (directory) =>
      [...files.entries.keys()].filter((path) => directory === '' || path.startsWith(`${directory}/`)).sort(),
  };
}
