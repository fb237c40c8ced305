import { unzipSync, type Zippable, zipSync } from 'fflate';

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
      const entries: Zippable = {};
      for (const path of disk.listDescendants(sourceDirectory)) {
        if (disk.entries.get(path) === 'directory') continue;
        // A phone deflates natively. Here it would hold the main thread, and a JPEG gets no smaller.
        const level = path.endsWith('.jpg') ? 0 : 1;
        entries[path.slice(sourceDirectory.length + 1)] = [await disk.loadBytes(path), { level }];
      }
      await disk.writeBytes(zipPath, new Uint8Array(zipSync(entries)));
      onProgress?.(1);
    },
    async extractZip(zipPath, destinationDirectory, onProgress) {
      const entries = Object.entries(unzipSync(await disk.loadBytes(zipPath)));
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
      unzipSync(await disk.loadBytes(zipPath), {
        filter({ originalSize }) {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    },
  };
}
