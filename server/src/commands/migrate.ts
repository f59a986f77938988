import { loadDatabaseUrl } from '../config/config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';

await migrateDatabase(loadDatabaseUrl(process.env));
console.log('The database schema is current.');
