import { networkInterfaces } from 'node:os';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { loadDevConfig } from './devConfig.js';
import { startDevServer } from './devServer.js';
import { getLanUrl } from './lanUrl.js';
import { DEMO_PASSWORD, ShopSeeder } from './shop/shopSeeder.js';

const DEMO_EMAILS = { ownerEmail: 'usta@tezgah.test', technicianEmail: 'kalfa@tezgah.test' };

async function main(): Promise<void> {
  const config = loadDevConfig(process.env);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const publicUrl = process.env.PUBLIC_URL || getLanUrl(config, networkInterfaces());
  const { application, url } = await startDevServer({
    environment: { ...process.env, PUBLIC_URL: publicUrl },
    printLine: console.log,
  });
  await application.get(ShopSeeder).seedDemoShopOnce(DEMO_EMAILS);

  console.log(`Server:     ${url}`);
  console.log(`Links:      ${publicUrl} (set PUBLIC_URL if phones cannot reach it)`);
  console.log(`Owner:      ${DEMO_EMAILS.ownerEmail} / ${DEMO_PASSWORD}`);
  console.log(`Technician: ${DEMO_EMAILS.technicianEmail} / ${DEMO_PASSWORD}`);
  console.log('Sign-in codes are printed here.');
  process.send?.({ url });
}

try {
  await main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
