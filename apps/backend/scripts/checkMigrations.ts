import { createTemporaryDatabase, dropDatabase, migrateDatabase } from '../dev/databases.js';
import { buildDataSource } from '../src/config/dataSource.js';

/** Returns the statements that would make the migrated schema match the entities. */
async function findMissingStatements(databaseUrl: string): Promise<string[]> {
  await migrateDatabase(databaseUrl);
  const dataSource = await buildDataSource(databaseUrl).initialize();
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
  await dataSource.destroy();
  return upQueries.map(({ query }) => `${query};`);
}

const databaseUrl = await createTemporaryDatabase();
try {
  const missingStatements = await findMissingStatements(databaseUrl);
  if (missingStatements.length > 0) {
    console.error('The migrations differ from the entities. Add a migration that runs:');
    console.error(missingStatements.join('\n'));
    process.exitCode = 1;
  }
} finally {
  await dropDatabase(databaseUrl);
}
