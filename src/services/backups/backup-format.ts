import { z } from 'zod';

import { decodeJson } from '../../api/responses';
import { BackupError } from './backup-errors';

// docs/backup-format.md describes the archive.

export const FORMAT_NAME = 'turnout-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const SETTINGS_ENTRY = 'settings.json';
export const DATABASE_ENTRY = 'personal.db';
export const PHOTOS_ENTRY = 'photos';

/** A photo's name is one path segment, and never "." or "..". */
const ENTRY_PATH_PATTERN = /^(settings\.json|personal\.db|photos\/\w[\w.-]*)$/;

/** The fields that every format version keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

const manifestSchema = headerSchema.extend({
  createdAt: z.iso.datetime(),
  userId: z.string(),
  deviceName: z.string(),
  appVersion: z.string(),
  contentCounts: z.record(z.string(), z.int().min(0)),
  /** The SHA-256 of every other file in the archive, by its path. */
  checksums: z
    .record(z.string().regex(ENTRY_PATH_PATTERN), z.hash('sha256'))
    .refine((checksums) => SETTINGS_ENTRY in checksums && DATABASE_ENTRY in checksums),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(text: string): Manifest {
  const json = decodeJson(text);
  const header = headerSchema.safeParse(json).data;
  if (header !== undefined && header.formatVersion > FORMAT_VERSION) {
    throw new BackupError({ reason: 'newer-format' }, `formatVersion ${header.formatVersion} > ${FORMAT_VERSION}`);
  }
  const result = manifestSchema.safeParse(json);
  if (!result.success) throw new BackupError({ reason: 'damaged' }, z.prettifyError(result.error));
  return result.data;
}

export function getPhotoEntry(fileName: string): string {
  return `${PHOTOS_ENTRY}/${fileName}`;
}
