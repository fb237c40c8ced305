import type { FileSystem, ProgressListener } from '../../platform/file-system';
import type { Account } from '../../state/account';
import { assertFreeSpace, BackupError } from './backup-errors';
import { createStagingDirectory } from './backup-files';
import { type Manifest, MANIFEST_ENTRY, parseManifest } from './backup-format';

/** Photos hardly shrink in a zip, so only the database can make the contents much larger than the archive. */
const MAX_DATABASE_BYTES = 250_000_000;
const MAX_PHOTO_COMPRESSION_RATIO = 2;

export type ExtractedArchive = { directory: string; manifest: Manifest };

/** Extracts to a new staging directory, and checks the manifest and every checksum. */
export async function extractVerifiedArchive(
  account: Account,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<ExtractedArchive> {
  const { archiver, fileSystem } = account.platform;
  const uncompressedBytes = await archiver.getUncompressedByteCount(archivePath).catch(throwDamagedError);
  const limitBytes = MAX_DATABASE_BYTES + MAX_PHOTO_COMPRESSION_RATIO * (await fileSystem.getByteCount(archivePath));
  if (uncompressedBytes > limitBytes) {
    throw new BackupError(
      { reason: 'extraction-limit', limitBytes },
      `Uncompressed size is ${uncompressedBytes} bytes`,
    );
  }
  await assertFreeSpace(fileSystem, uncompressedBytes);

  const directory = await createStagingDirectory(account);
  await archiver.extractZip(archivePath, directory, (fraction) => onProgress(fraction / 2)).catch(throwDamagedError);
  const manifest = await readManifest(fileSystem, directory);
  await verifyChecksums(fileSystem, { directory, manifest }, (fraction) => onProgress((1 + fraction) / 2));
  return { directory, manifest };
}

export async function hasChecksum(fileSystem: FileSystem, path: string, expectedSha256: string): Promise<boolean> {
  return (await fileSystem.exists(path)) && (await fileSystem.computeSha256(path)) === expectedSha256;
}

export function throwDamagedError(cause: unknown): never {
  throw new BackupError({ reason: 'damaged' }, String(cause));
}

async function readManifest(fileSystem: FileSystem, directory: string): Promise<Manifest> {
  const path = `${directory}/${MANIFEST_ENTRY}`;
  if (!(await fileSystem.exists(path))) {
    throw new BackupError({ reason: 'not-a-backup' }, `The archive has no ${MANIFEST_ENTRY}`);
  }
  return parseManifest(await fileSystem.readText(path).catch(throwDamagedError));
}

async function verifyChecksums(
  fileSystem: FileSystem,
  { directory, manifest }: ExtractedArchive,
  onProgress: ProgressListener,
): Promise<void> {
  const checksums = Object.entries(manifest.checksums);
  for (const [index, [entry, sha256]] of checksums.entries()) {
    if (!(await hasChecksum(fileSystem, `${directory}/${entry}`, sha256))) {
      throwDamagedError(`Entry ${entry} is missing or differs from its checksum`);
    }
    onProgress((index + 1) / checksums.length);
  }
}
