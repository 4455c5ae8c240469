import { createTemporaryDatabase, dropDatabase, migrateDatabase } from '../../dev/databases.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  try {
    await migrateDatabase(templateDatabaseUrl);
  } catch (error) {
    await dropDatabase(templateDatabaseUrl);
    throw error;
  }
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
