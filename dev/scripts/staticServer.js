const { once } = require('node:events');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves `directory` on a free loopback port. */
async function startStaticServer(directory) {
  const server = createServer(sirv(directory, { dotfiles: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startStaticServer };
