import { unzipSync, zipSync } from 'fflate';

import type { Archiver } from '../../src/platform/file-system';
import { type Disk, getParentPath } from './disk';

function assertSafeEntryName(name: string): void {
  if (name.startsWith('/') || name.split('/').includes('..')) {
    throw new Error(`Zip entry is outside the destination directory: ${name}`);
  }
}

export function createFakeArchiver(disk: Disk): Archiver {
  return {
    async createZip(sourceDirectory, zipPath, onProgress) {
      const entries = disk
        .listDescendants(sourceDirectory)
        .filter((path) => disk.entries.get(path) !== 'directory')
        .map((path) => [path.slice(sourceDirectory.length + 1), disk.readBytes(path)] as const);
      await disk.writeBytes(zipPath, new Uint8Array(zipSync(Object.fromEntries(entries), { level: 1 })));
      onProgress?.(1);
    },
    async extractZip(zipPath, destinationDirectory, onProgress) {
      const entries = Object.entries(unzipSync(disk.readBytes(zipPath)));
      for (const [index, [name, bytes]] of entries.entries()) {
        assertSafeEntryName(name);
        const path = `${destinationDirectory}/${name}`;
        await disk.createDirectory(getParentPath(path));
        if (!name.endsWith('/')) await disk.writeBytes(path, new Uint8Array(bytes));
        onProgress?.((index + 1) / entries.length);
      }
    },
    async getUncompressedByteCount(zipPath) {
      let byteCount = 0;
      unzipSync(disk.readBytes(zipPath), {
        filter({ originalSize }) {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    },
  };
}
