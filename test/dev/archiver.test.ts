import { strToU8, zipSync } from 'fflate';

import { createFakePlatform } from '../fakes/create-fake-platform';

describe('the fake Archiver', () => {
  it('extracts the files that it archived', async () => {
    const { archiver, fileSystem } = createFakePlatform();
    await fileSystem.createDirectory('source/photos');
    await fileSystem.writeText('source/photos/1.jpg', 'photo');
    await archiver.createZip('source', 'backup.zip');

    await archiver.extractZip('backup.zip', 'destination');

    expect(await fileSystem.computeSha256('destination/photos/1.jpg')).toBe(
      await fileSystem.computeSha256('source/photos/1.jpg'),
    );
  });

  it('rejects an entry outside the destination directory', async () => {
    const { archiver, fileSystem } = createFakePlatform();
    await fileSystem.writeBytes('backup.zip', zipSync({ '../notes.db': strToU8('notes') }));

    await expect(archiver.extractZip('backup.zip', 'destination')).rejects.toThrow('outside the destination');
  });
});
