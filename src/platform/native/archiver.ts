import { BEST_SPEED, getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';

import type { Archiver, ProgressListener } from '../file-system';
import { createParentDirectory, removeIfPresent, toAbsolutePath } from './data-directory';

async function runWithProgress(operation: () => Promise<unknown>, onProgress?: ProgressListener): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

async function createZip(sourceDirectory: string, zipPath: string, onProgress?: ProgressListener): Promise<void> {
  await createParentDirectory(zipPath);
  // Android appends to an existing archive.
  await removeIfPresent(toAbsolutePath(zipPath));
  // Most of a backup is JPEG data, which a higher level does not shrink.
  await runWithProgress(() => zip(toAbsolutePath(sourceDirectory), toAbsolutePath(zipPath), BEST_SPEED), onProgress);
}

function extractZip(zipPath: string, destinationDirectory: string, onProgress?: ProgressListener): Promise<void> {
  return runWithProgress(() => unzip(toAbsolutePath(zipPath), toAbsolutePath(destinationDirectory)), onProgress);
}

async function getUncompressedByteCount(zipPath: string): Promise<number> {
  const byteCount = await getUncompressedSize(toAbsolutePath(zipPath));
  if (byteCount < 0) throw new Error(`Cannot read the entries of zipPath "${zipPath}"`);
  return byteCount;
}

export const archiver: Archiver = { createZip, extractZip, getUncompressedByteCount };
