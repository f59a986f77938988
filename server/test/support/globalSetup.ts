import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase(loadDevConfig(process.env).DATABASE_URL);
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
