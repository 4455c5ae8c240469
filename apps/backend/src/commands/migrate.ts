import { connectDatabase } from '../config/dataSource.js';
import { databaseEnvironmentSchema, loadEnvironment } from '../config/environment.js';
import { runEntryPoint } from '../errors/startupError.js';

async function main(): Promise<void> {
  const dataSource = await connectDatabase(loadEnvironment(databaseEnvironmentSchema).DATABASE_URL);
  const appliedMigrations = await dataSource.runMigrations({ transaction: 'all' });
  for (const { name } of appliedMigrations) {
    console.log(`Applied ${name}`);
  }
  console.log('The database is up to date.');
  await dataSource.destroy();
}

await runEntryPoint(main);
