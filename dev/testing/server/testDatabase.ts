// Each test file that imports this module has its own database, which is empty before each test.
import { connectToDatabase, type Database } from '../../../server/database/connection';
import { migrateDatabase } from '../../../server/database/migrations';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../server/databases';

let temporaryDatabase: TemporaryDatabase;
let database: Database;
let tableNames;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = await connectToDatabase(temporaryDatabase.databaseUrl);
  await migrateDatabase(database);
  const tables = await database.withoutPlugins().introspection.getTables();
  tableNames = tables.map(table => table.name);
});

beforeEach(async () => {
  for (const tableName of tableNames) {
    await database.deleteFrom(tableName).execute();
  }
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.dropDatabase();
});

export function getTestDatabaseUrl() {
  return temporaryDatabase.databaseUrl;
}

/** Resolves the rows of every table that has any, by table name. */
export async function dumpDatabase() {
  const rowsByTable = {};
  for (const tableName of tableNames) {
    const rows = await database.selectFrom(tableName).selectAll().execute();
    if (rows.length > 0) {
      rowsByTable[tableName] = rows;
    }
  }
  return rowsByTable;
}
