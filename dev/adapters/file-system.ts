import type { FileEntry, FileSystem } from '../../src/platform/file-system';
import { type Bytes, type Disk, type DiskEntry, type FileContent, getContentByteCount, getParentPath } from './disk';
import type { MapChange } from './persistent-map';
import type { PhoneStore } from './phone-store';
import { computeSha256 } from './sha256';

const FREE_BYTE_COUNT = 32 * 1024 ** 3;

export type FakeFileSystem = FileSystem &
  Pick<Disk, 'readBytes' | 'writeBytes'> & {
    /** Returns the URI of a file outside the data directory, as a picker does. */
    createTemporaryFile(bytes: Bytes): string;
    setDiskFull(isDiskFull: boolean): void;
  };

/** `content` is undefined when no file exists at `path`. */
export type UriFactory = (path: string, content: FileContent | undefined) => string;

export function createFakeFileSystem(store: PhoneStore, disk: Disk, createUri: UriFactory): FakeFileSystem {
  const temporaryFiles = new Map<string, Bytes>();

  function findContent(path: string): FileContent | undefined {
    const entry = disk.entries.get(path);
    return entry === 'directory' ? undefined : entry;
  }

  function describeEntry(path: string): FileEntry {
    const content = findContent(path);
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { name, isDirectory: !content, byteCount: content ? getContentByteCount(content) : 0 };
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
    readText: async (path) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(await disk.loadBytes(path)),
    writeText: (path, text) => disk.writeBytes(path, new TextEncoder().encode(text)),
    copyFile: async (sourcePath, destinationPath) => disk.writeBytes(destinationPath, disk.getContent(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      if (!disk.entries.has(sourcePath)) throw new Error(`ENOENT: no such file: ${sourcePath}`);
      disk.assertParentExists(destinationPath);
      const additions = listTree(sourcePath).map((path): MapChange<DiskEntry> => [
        destinationPath + path.slice(sourcePath.length),
        findContent(path) ?? 'directory',
      ]);
      await disk.write([...createRemovals(destinationPath), ...createRemovals(sourcePath), ...additions]);
    },
    async importFile(sourceUri, destinationPath) {
      const bytes = temporaryFiles.get(sourceUri);
      if (!bytes) throw new Error(`ENOENT: no such temporary file: ${sourceUri}`);
      await disk.writeBytes(destinationPath, bytes);
    },
    remove: (path) => disk.write(createRemovals(path)),
    getByteCount: async (path) => getContentByteCount(disk.getContent(path)),
    getFreeByteCount: async () => (store.getState().isDiskFull ? 0 : FREE_BYTE_COUNT),
    computeSha256: async (path) => computeSha256(await disk.loadBytes(path)),
    getUri: (path) => createUri(path, findContent(path)),
    createTemporaryFile(bytes) {
      const uri = createUri(`tmp/${temporaryFiles.size}.jpg`, bytes);
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    setDiskFull: (isDiskFull) => store.setState({ isDiskFull }),
  };
}
