import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdmin.js';
import { startDevServer } from '../../dev/devServer.js';
import { MailCatcher } from '../../dev/mail/mailCatcher.js';
import { Database } from '../../src/database/database.js';

/** Runs the server, on a database of its own, for the tests of the calling file or suite. */
export function setUpServer(environment = {}) {
  let devServer;
  const server = {
    url: '',
    databaseUrl: '',
    getProvider: (type) => devServer.application.get(type),
    executeSql: async (query) => (await server.getProvider(Database).orm.execute(query)).rows,
    findLatestMail: (email) => server.getProvider(MailCatcher).findLatestMail(email),
    createClient: (accessToken?) =>
      supertest
        .agent(server.url)
        .set(accessToken ? { Authorization: `Bearer ${accessToken}` } : {}),
  };

  beforeAll(async () => {
    const templateUrl = inject('templateUrl');
    server.databaseUrl = await createTemporaryDatabase(templateUrl, templateUrl);
    devServer = await startDevServer({
      environment: {
        DATABASE_URL: server.databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        // Dropping the database can end a connection that is still closing, which logs a warning.
        LOG_LEVEL: 'error',
        ...environment,
      },
    });
    server.url = devServer.url;
  });

  afterAll(async () => {
    await devServer.close();
    await dropDatabase(server.databaseUrl);
  });

  return server;
}
