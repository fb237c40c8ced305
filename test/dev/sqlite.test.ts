import { createFakePlatform } from '../fakes/create-fake-platform';

const insertNote = (text: string | null) => ({ sql: 'INSERT INTO notes VALUES (?)', parameters: [text] });

async function openNotesDatabase() {
  const platform = createFakePlatform();
  const connection = await platform.sqlite.open('notes.db');
  await connection.executeBatch([{ sql: 'CREATE TABLE notes (text TEXT NOT NULL)', parameters: [] }]);
  return { platform, connection };
}

describe('the fake Sqlite', () => {
  it('keeps a write when the app stops without closing the connection', async () => {
    const { platform, connection } = await openNotesDatabase();
    await connection.executeBatch([insertNote('Held at North Junction')]);

    const nextConnection = await platform.sqlite.open('notes.db');

    expect(await nextConnection.query('SELECT text FROM notes')).toEqual([{ text: 'Held at North Junction' }]);
  });

  it('leaves the whole database in its main file after close', async () => {
    const { platform, connection } = await openNotesDatabase();
    await connection.executeBatch([insertNote('Held at North Junction')]);

    await connection.close();

    await platform.fileSystem.copyFile('notes.db', 'copy.db');
    const copy = await platform.sqlite.open('copy.db');
    expect(await copy.query('SELECT text FROM notes')).toHaveLength(1);
  });

  it('rolls back a batch in which a statement fails', async () => {
    const { connection } = await openNotesDatabase();

    await expect(connection.executeBatch([insertNote('First'), insertNote(null)])).rejects.toThrow('NOT NULL');

    expect(await connection.query('SELECT text FROM notes')).toEqual([]);
  });

  it('rejects syntax that SQLite 3.9 lacks', async () => {
    const { connection } = await openNotesDatabase();

    await expect(connection.query("INSERT INTO notes VALUES ('a') RETURNING text")).rejects.toThrow('SQLite 3.9');
  });
});
