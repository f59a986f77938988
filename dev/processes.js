/** Starts the dev server and Expo, for `npm run dev` and for the tests. */
const { execSync, fork, spawn } = require('node:child_process');
const events = require('node:events');
const { existsSync } = require('node:fs');
const path = require('node:path');

const serverDirectory = path.join(__dirname, '../server');

/** Builds the server's dev code, runs `entry` from it, and resolves once that listens. */
async function startServer(entry) {
  if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
    throw new Error('The server’s packages are missing: run `npm ci --prefix server`.');
  }
  execSync('npm run --silent build:dev', { cwd: serverDirectory, stdio: 'inherit' });
  const child = fork(path.join(serverDirectory, 'dev/dist/dev', entry), {
    execArgv: ['--enable-source-maps'],
  });
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) =>
      reject(Object.assign(new Error(`the server exited with code ${exitCode}`), { exitCode })),
    );
  });
  return { child, ...addresses };
}

/** Starts the server on a temporary database, which `stopServer` drops. */
async function startTemporaryServer() {
  const { child, url, databaseUrl } = await startServer('commands/runTemporaryServer.js');
  async function stopServer() {
    child.disconnect();
    await events.once(child, 'exit');
  }
  return { url, databaseUrl, stopServer };
}

/** Starts Expo on the dev entry, with no request to Expo's own services. */
function startExpo(serverUrl, expoArguments, spawnOptions) {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...expoArguments],
    {
      ...spawnOptions,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...(process.stdout.isTTY && spawnOptions.stdio === 'inherit'
          ? {}
          : { EXPO_UNSTABLE_HEADLESS: '1' }),
        ...process.env,
        ...spawnOptions.env,
        EXPO_PUBLIC_DEV_API_PORT: new URL(serverUrl).port,
      },
    },
  );
}

module.exports = { startExpo, startServer, startTemporaryServer };
