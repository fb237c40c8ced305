import type * as Api from '../../../src/api/generated/types.gen';
import { zBackupMetadata } from '../../../src/api/generated/zod.gen';
import { computeSha256 } from '../../adapters/sha256';
import type { ServerContext } from '../context';
import { defineRoute, HttpError, requireFound, type Route, type RouteRequest } from '../route';

const BACKUPS_PER_INSTALLATION = 7;

export type FakeBackup = { userId: string; response: Api.BackupResponse; bytes: Uint8Array<ArrayBuffer> };

export type BackupsResource = {
  routes: Route[];
  limits: Pick<Api.BackupListResponse, 'quotaBytes' | 'maxBackupBytes'>;
  /** Most recently uploaded first. */
  listBackups(userId: string): FakeBackup[];
};

type UploadData = Omit<Api.UploadBackupData, 'body'> & { body: FormData };

function countBytes(backups: FakeBackup[]): number {
  return backups.reduce((total, { bytes }) => total + bytes.length, 0);
}

export function createBackupsResource({ clock }: ServerContext): BackupsResource {
  const limits = { quotaBytes: 10_000_000_000, maxBackupBytes: 1_000_000_000 };
  let backups: FakeBackup[] = [];

  function listBackups(userId: string): FakeBackup[] {
    return backups.filter((backup) => backup.userId === userId);
  }

  function findBackup({ authenticate, path }: RouteRequest<Api.DownloadBackupData>): FakeBackup {
    return requireFound(listBackups(authenticate().user.id).find(({ response }) => response.id === path.backup_id));
  }

  async function storeBackup({ authenticate, body, path, query }: RouteRequest<UploadData>): Promise<FakeBackup> {
    const userId = authenticate().user.id;
    const metadata = zBackupMetadata.parse(JSON.parse(body.get('metadata') as string));
    const bytes = new Uint8Array(await (body.get('file') as Blob).arrayBuffer());
    if ((await computeSha256(bytes)) !== metadata.sha256) {
      throw new HttpError(422, 'checksum_mismatch', 'The file differs from metadata.sha256');
    }
    const ownBackups = listBackups(userId);
    const existingBackup = ownBackups.find(({ response }) => response.id === path.backup_id);
    if (existingBackup?.response.metadata.sha256 === metadata.sha256) return existingBackup;
    if (existingBackup) throw new HttpError(409, 'backup_conflict', 'A different backup has this id');

    const obsoleteBackups = ownBackups
      .filter(({ response }) => query.prune !== 'false' && response.metadata.installationId === metadata.installationId)
      .slice(BACKUPS_PER_INSTALLATION - 1);
    if (countBytes(ownBackups) - countBytes(obsoleteBackups) + bytes.length > limits.quotaBytes) {
      throw new HttpError(409, 'quota_exceeded', "The account's backups would exceed its quota");
    }
    const uploadedAt = new Date(clock.now()).toISOString();
    const backup = { userId, bytes, response: { id: path.backup_id, sizeBytes: bytes.length, uploadedAt, metadata } };
    backups = [backup, ...backups.filter((item) => !obsoleteBackups.includes(item))];
    return backup;
  }

  const routes = [
    defineRoute<Api.ListBackupsData, Api.BackupListResponse>('GET', '/backups', ({ authenticate }) => {
      const ownBackups = listBackups(authenticate().user.id);
      return { ...limits, backups: ownBackups.map(({ response }) => response), usedBytes: countBytes(ownBackups) };
    }),
    defineRoute<UploadData, Api.BackupResponse>(
      'PUT',
      '/backups/{backup_id}',
      async (request) => (await storeBackup(request)).response,
    ),
    defineRoute<Api.DownloadBackupData>(
      'GET',
      '/backups/{backup_id}',
      (request) => new Response(findBackup(request).bytes),
    ),
    defineRoute<Api.DeleteBackupData>('DELETE', '/backups/{backup_id}', (request) => {
      const deletedBackup = findBackup(request);
      backups = backups.filter((backup) => backup !== deletedBackup);
    }),
  ];

  return { routes, limits, listBackups };
}
