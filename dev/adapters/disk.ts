import type { MapChange, PersistentMap } from './persistent-map';
import type { PhoneStore } from './phone-store';

export type Bytes = Uint8Array<ArrayBuffer>;
/** A Blob stays in the browser's storage until it is read, as a file on a phone does. */
export type FileContent = Bytes | Blob;
export type DiskEntry = FileContent | 'directory';

/** The files behind the FileSystem, Archiver and Sqlite fakes. */
export type Disk = PersistentMap<DiskEntry> & {
  assertFreeSpace(): void;
  assertParentExists(path: string): void;
  getContent(path: string): FileContent;
  loadBytes(path: string): Promise<Bytes>;
  /** For Jest, whose files are all in memory. It throws for a Blob. */
  readBytes(path: string): Bytes;
  writeBytes(path: string, content: FileContent): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** The paths below `directory`, at any depth, in ascending order. */
  listDescendants(directory: string): string[];
};

export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}

export function getContentByteCount(content: FileContent): number {
  return ArrayBuffer.isView(content) ? content.length : content.size;
}

export async function loadContentBytes(content: FileContent): Promise<Bytes> {
  return ArrayBuffer.isView(content) ? content : new Uint8Array(await content.arrayBuffer());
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

  function getContent(path: string): FileContent {
    const entry = files.entries.get(path);
    if (entry === undefined || entry === 'directory') throw new Error(`ENOENT: no such file: ${path}`);
    return entry;
  }

  return {
    ...files,
    assertFreeSpace,
    assertParentExists,
    getContent,
    loadBytes: async (path) => loadContentBytes(getContent(path)),
    readBytes(path) {
      const content = getContent(path);
      if (!ArrayBuffer.isView(content)) throw new Error(`${path} is not in memory. Use loadBytes.`);
      return content;
    },
    async writeBytes(path, content) {
      assertFreeSpace();
      assertParentExists(path);
      await files.write([[path, content]]);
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
