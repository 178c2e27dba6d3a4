import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { TestContext } from 'node:test';

/** A TCP relay in front of PostgreSQL. While it is cut, every connection through it is dropped. */
export async function databaseRelay(t: TestContext, databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  t.after(() => (cut(), relay.close()));
  return { url: url.href, cut, mend: () => void (isCut = false) };
}
