import type { IncomingMessage } from 'node:http';

/** Whoever reaches the bridge can use the account, so other sites must not. */
export function isOwnRequest({
  headers: { host = '', origin },
  socket,
}: IncomingMessage) {
  const ownHosts = ['127.0.0.1', 'localhost'].map(
    name => `${name}:${socket.localPort}`,
  );
  return (
    ownHosts.includes(host) &&
    (origin === undefined || origin === `http://${host}`)
  );
}
