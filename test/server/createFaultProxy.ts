import {once} from 'node:events';
import net from 'node:net';

/** `stalled` accepts connections and forwards nothing; `down` resets them. */
type ProxyMode = 'up' | 'stalled' | 'down';

/** A loopback TCP proxy in front of the database at `databaseUrl`, for simulating outages. */
export async function createFaultProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<net.Socket>();
  let mode: ProxyMode = 'up';

  function forward(source: net.Socket, destination: net.Socket) {
    sockets.add(source);
    source.on('data', chunk => mode === 'up' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function closeConnections() {
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const server = net.createServer(client => {
    if (mode === 'down') {
      client.destroy();
      return;
    }
    const upstream = net.connect(Number(target.port || 5432), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;
  return {
    url: url.href,
    setMode(nextMode: ProxyMode) {
      mode = nextMode;
      if (mode === 'down') {
        closeConnections();
      }
    },
    close() {
      closeConnections();
      server.close();
    },
  };
}
