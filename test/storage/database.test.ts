import { NewerSchemaError, openDatabase } from '../../src/storage/database';
import { createFakePlatform } from '../fakes/create-fake-platform';

const FIRST_MIGRATION = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('first')"];

async function createDatabaseFile() {
  const { sqlite } = createFakePlatform();
  await (await openDatabase(sqlite, 'test.db', [FIRST_MIGRATION])).close();
  return sqlite;
}

test('applies only the migrations that a database lacks', async () => {
  const sqlite = await createDatabaseFile();

  const database = await openDatabase(sqlite, 'test.db', [FIRST_MIGRATION, ['ALTER TABLE items ADD size INTEGER']]);

  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'first', size: null }]);
});

test('a failed migration changes nothing', async () => {
  const sqlite = await createDatabaseFile();
  await expect(openDatabase(sqlite, 'test.db', [FIRST_MIGRATION, ['DELETE FROM items', 'NOT SQL']])).rejects.toThrow();

  const database = await openDatabase(sqlite, 'test.db', [FIRST_MIGRATION]);

  expect(await database.query('SELECT * FROM items')).toEqual([{ name: 'first' }]);
});

test('refuses a database with a newer schema version', async () => {
  const sqlite = await createDatabaseFile();

  await expect(openDatabase(sqlite, 'test.db', [])).rejects.toBeInstanceOf(NewerSchemaError);
});

test('a query made while the file is closed runs after it reopens', async () => {
  const database = await openDatabase(await createDatabaseFile(), 'test.db', [FIRST_MIGRATION]);
  let rows;

  await database.runWhileClosed(async () => {
    rows = database.query('SELECT * FROM items');
  });

  expect(await rows).toEqual([{ name: 'first' }]);
});
