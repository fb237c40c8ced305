import type { FileEntry, FileSystem } from '../../src/platform/file-system';
import { type Bytes, type Disk, type DiskEntry, getParentPath } from './disk';
import type { MapChange } from './persistent-map';
import type { PhoneStore } from './phone-store';

const FREE_BYTE_COUNT = 32 * 1024 ** 3;

export type FakeFileSystem = FileSystem &
  Pick<Disk, 'readBytes' | 'writeBytes'> & {
    /** Returns the URI of a file outside the data directory, as a picker does. */
    createTemporaryFile(bytes: Bytes): string;
    setDiskFull(isDiskFull: boolean): void;
  };

/** `bytes` is undefined when no file exists at `path`. */
export type UriFactory = (path: string, bytes: Bytes | undefined) => string;

export function createFakeFileSystem(store: PhoneStore, disk: Disk, createUri: UriFactory): FakeFileSystem {
  const temporaryFiles = new Map<string, Bytes>();

  function findBytes(path: string): Bytes | undefined {
    const entry = disk.entries.get(path);
    return entry === 'directory' ? undefined : entry;
  }

  function describeEntry(path: string): FileEntry {
    const bytes = findBytes(path);
    return { name: path.slice(path.lastIndexOf('/') + 1), isDirectory: !bytes, byteCount: bytes?.length ?? 0 };
  }

  function listTree(path: string): string[] {
    return [path, ...disk.listDescendants(path)];
  }

  function createRemovals(path: string): MapChange<DiskEntry>[] {
    return listTree(path).map((removedPath) => [removedPath, null]);
  }

  return {
    readBytes: disk.readBytes,
    writeBytes: disk.writeBytes,
    createDirectory: disk.createDirectory,
    exists: async (path) => disk.entries.has(path),
    listDirectory: async (directory) =>
      disk
        .listDescendants(directory)
        .filter((path) => getParentPath(path) === directory)
        .map(describeEntry),
    readText: async (path) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(disk.readBytes(path)),
    writeText: (path, text) => disk.writeBytes(path, new TextEncoder().encode(text)),
    copyFile: async (sourcePath, destinationPath) => disk.writeBytes(destinationPath, disk.readBytes(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      if (!disk.entries.has(sourcePath)) throw new Error(`ENOENT: no such file: ${sourcePath}`);
      disk.assertParentExists(destinationPath);
      const additions = listTree(sourcePath).map((path): MapChange<DiskEntry> => [
        destinationPath + path.slice(sourcePath.length),
        findBytes(path) ?? 'directory',
      ]);
      await disk.write([...createRemovals(destinationPath), ...createRemovals(sourcePath), ...additions]);
    },
    async importFile(sourceUri, destinationPath) {
      const bytes = temporaryFiles.get(sourceUri);
      if (!bytes) throw new Error(`ENOENT: no such temporary file: ${sourceUri}`);
      await disk.writeBytes(destinationPath, bytes);
    },
    remove: (path) => disk.write(createRemovals(path)),
    getByteCount: async (path) => disk.readBytes(path).length,
    getFreeByteCount: async () => (store.getState().isDiskFull ? 0 : FREE_BYTE_COUNT),
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', disk.readBytes(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    getUri: (path) => createUri(path, findBytes(path)),
    createTemporaryFile(bytes) {
      const uri = createUri(`tmp/${temporaryFiles.size}.jpg`, bytes);
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    setDiskFull: (isDiskFull) => store.setState({ isDiskFull }),
  };
}
