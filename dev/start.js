/** `npm run dev`: runs the dev server and Expo. Arguments go to `expo start`. */
const { startExpo, startServer } = require('./processes');

async function main() {
  const server = await startServer('main.js');
  const expo = startExpo(server.url, ['--dev-client', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });

  function stopChildren() {
    server.child.kill();
    expo.kill();
  }
  // Expo outlives a stopped server, so that the app can be tried without one.
  expo.once('exit', stopChildren);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopChildren);
}

main().catch((error) => {
  // A server that exited has printed its own reason.
  if (error.exitCode === undefined) console.error(error.message);
  process.exitCode = 1;
});
