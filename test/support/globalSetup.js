const { startTemporaryServer } = require('../../dev/processes');

module.exports = async function startTestServer() {
  globalThis.testServer = await startTemporaryServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};
