import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createBackupsQuery, deleteAccountBackup, downloadBackup, uploadBackup } from '../../../src/api/backups';
import type { BackupMetadata } from '../../../src/api/generated/types.gen';
import type { Backend } from './backends';
import { type Client, describeEachBackend, expect, expectRefusal, test } from './fixtures';

const BYTES = new Uint8Array(randomBytes(1000));
const INSTALLATION_ID = randomUUID();

type UploadOptions = Partial<BackupMetadata> & { backupId?: string; bytes?: typeof BYTES; shouldPrune?: boolean };

/** Resolves to the backup's id. */
async function upload({ files }: Backend, { api }: Client, options: UploadOptions = {}) {
  const { backupId = randomUUID(), bytes = BYTES, shouldPrune = true, ...fields } = options;
  const metadata = {
    createdAt: new Date().toISOString(),
    installationId: INSTALLATION_ID,
    deviceName: 'Pixel 8',
    formatVersion: 1,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    contentCounts: { notes: 1 },
    ...fields,
  };
  files.set('upload.zip', bytes);
  await uploadBackup(api, { backupId, filePath: 'upload.zip', metadata, shouldPrune, onProgress() {} });
  return backupId;
}

/** Resolves to the ids, newest first. */
async function uploadSeveral(backend: Backend, client: Client, count: number, options: UploadOptions = {}) {
  const ids: string[] = [];
  while (ids.length < count) ids.unshift(await upload(backend, client, options));
  return ids;
}

async function download({ files }: Backend, { api }: Client, backupId: string) {
  await downloadBackup(api, { backupId, filePath: backupId, onProgress() {} });
  return files.get(backupId);
}

async function listBackupIds({ api }: Client) {
  return (await createBackupsQuery(api).queryFn()).backups.map(({ id }) => id);
}

describeEachBackend(() => {
  test('a download has the bytes of the upload', async ({ backend, client }) => {
    const backupId = await upload(backend, client);

    expect(await download(backend, client, backupId)).toEqual(BYTES);
  });

  test('the list gives the limits and the bytes in use', async ({ backend, client }) => {
    await upload(backend, client);

    const list = await createBackupsQuery(client.api).queryFn();

    expect(list).toMatchObject({ usedBytes: 1000, maxBackupBytes: 1_000_000_000, quotaBytes: 10_000_000_000 });
  });

  test('a repeated upload stores one backup', async ({ backend, client }) => {
    const backupId = await upload(backend, client);

    await upload(backend, client, { backupId });

    expect(await listBackupIds(client)).toEqual([backupId]);
  });

  test('other bytes under the same id get 409', async ({ backend, client }) => {
    const backupId = await upload(backend, client);

    await expectRefusal(upload(backend, client, { backupId, bytes: BYTES.slice(1) }), 409, 'backup_conflict');
  });

  test('an incorrect checksum gets 422', async ({ backend, client }) => {
    await expectRefusal(upload(backend, client, { sha256: '0'.repeat(64) }), 422, 'checksum_mismatch');
  });

  test('each installation keeps its last 7 backups', async ({ backend, client }) => {
    const oldInstallationBackupId = await upload(backend, client, { installationId: randomUUID() });

    const ids = await uploadSeveral(backend, client, 8);

    expect(await listBackupIds(client)).toEqual([...ids.slice(0, 7), oldInstallationBackupId]);
  });

  test('an upload without pruning removes nothing', async ({ backend, client }) => {
    const ids = await uploadSeveral(backend, client, 8, { shouldPrune: false });

    expect(await listBackupIds(client)).toEqual(ids);
  });

  test('a deleted backup is not listed', async ({ backend, client }) => {
    await deleteAccountBackup(client.api, await upload(backend, client));

    expect(await listBackupIds(client)).toEqual([]);
  });

  test("another user's backup gets 404", async ({ backend, client, colleague }) => {
    const backupId = await upload(backend, client);

    await expect(download(backend, colleague, backupId)).rejects.toMatchObject({ status: 404 });
  });
});
