import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';

import type { Documents } from '../documents';
import { getFileName, removeIfPresent, toAbsolutePath, toFileUri } from './data-directory';

// Android document providers disagree about the MIME type of a zip file.
const ZIP_TYPES =
  Platform.OS === 'android' ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream'] : [types.zip];

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const result = await Share.open({ ...options, failOnCancel: false });
  return result.success;
}

/**
 * The library's Android FileProvider exposes the cache directory and not the data directory. The copy stays until the
 * next share, because the receiving app reads it after the sheet closes.
 */
async function shareFile(path: string, mimeType: string): Promise<boolean> {
  const shareDirectory = `${RNFS.CachesDirectoryPath}/share`;
  const copyPath = `${shareDirectory}/${getFileName(path)}`;
  await removeIfPresent(shareDirectory);
  await RNFS.mkdir(shareDirectory);
  await RNFS.copyFile(toAbsolutePath(path), copyPath);
  return openShareSheet({ url: toFileUri(copyPath), type: mimeType });
}

async function pickZipFile(): Promise<string | null> {
  try {
    const [{ uri }] = await pick({ type: ZIP_TYPES });
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked.zip' }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
    return copy.localUri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

export const documents: Documents = {
  shareFile,
  shareText: (text) => openShareSheet({ message: text }),
  pickZipFile,
};
