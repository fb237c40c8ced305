import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** A child of Library on iOS and of the internal files directory on Android. */
export const DATA_DIRECTORY_NAME = 'turnout';

export function toAbsolutePath(path: string): string {
  const parentDirectory = Platform.OS === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath;
  return `${parentDirectory}/${DATA_DIRECTORY_NAME}/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The data directory itself does not exist until the first write. */
export async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/** `RNFS.unlink` removes directory trees, and rejects for a missing path. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath);
}
