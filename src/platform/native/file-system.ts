import RNFS from 'react-native-fs';

import type { FileEntry, FileSystem } from '../file-system';
import { createParentDirectory, removeIfPresent, toAbsolutePath, toFileUri } from './data-directory';

// Hermes defines it, but React Native's types omit it.
declare function btoa(binaryText: string): string;

const FILE_SCHEME = 'file://';

async function listDirectory(path: string): Promise<FileEntry[]> {
  if (!(await RNFS.exists(toAbsolutePath(path)))) return [];
  const items = await RNFS.readDir(toAbsolutePath(path));
  return items.map((item) => ({ name: item.name, isDirectory: item.isDirectory(), byteCount: item.size }));
}

/** react-native-fs would encode one character at a time in JavaScript, which freezes the screen for a large text. */
function encodeUtf8AsBase64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

async function writeText(path: string, text: string): Promise<void> {
  await createParentDirectory(path);
  await RNFS.writeFile(toAbsolutePath(path), encodeUtf8AsBase64(text), 'base64');
}

/** A file replaces its destination atomically. On iOS that relies on the patch of react-native-fs. */
async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  const source = await RNFS.stat(toAbsolutePath(sourcePath));
  await createParentDirectory(destinationPath);
  if (source.isDirectory()) await removeIfPresent(toAbsolutePath(destinationPath));
  await RNFS.moveFile(toAbsolutePath(sourcePath), toAbsolutePath(destinationPath));
}

/** Copies under a temporary name first, so that a failed copy leaves an existing destination intact. */
async function copyIntoDataDirectory(absoluteSourcePath: string, destinationPath: string): Promise<void> {
  const temporaryPath = toAbsolutePath(`${destinationPath}.partial`);
  await createParentDirectory(destinationPath);
  await removeIfPresent(temporaryPath);
  try {
    await RNFS.copyFile(absoluteSourcePath, temporaryPath);
    await RNFS.moveFile(temporaryPath, toAbsolutePath(destinationPath));
  } catch (error) {
    await removeIfPresent(temporaryPath);
    throw error;
  }
}

/** react-native-fs strips the file scheme without decoding percent escapes. It opens a content: URI as it is. */
function toReadablePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export const fileSystem: FileSystem = {
  exists: (path) => RNFS.exists(toAbsolutePath(path)),
  createDirectory: (path) => RNFS.mkdir(toAbsolutePath(path)),
  listDirectory,
  readText: (path) => RNFS.readFile(toAbsolutePath(path), 'utf8'),
  writeText,
  copyFile: (sourcePath, destinationPath) => copyIntoDataDirectory(toAbsolutePath(sourcePath), destinationPath),
  moveFile,
  importFile: (sourceUri, destinationPath) => copyIntoDataDirectory(toReadablePath(sourceUri), destinationPath),
  remove: (path) => removeIfPresent(toAbsolutePath(path)),
  getByteCount: async (path) => (await RNFS.stat(toAbsolutePath(path))).size,
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
  computeSha256: (path) => RNFS.hash(toAbsolutePath(path), 'sha256'),
  getUri: (path) => toFileUri(toAbsolutePath(path)),
};
