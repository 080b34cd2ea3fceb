import { once } from 'node:events';
import { globalAgent } from 'node:http';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback relay between one device and the test server, which can drop out or lose a reply. */
export async function openFlakyNetwork(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isUp = true;
  let repliesToLose = 0;
  let dropsWrites = false;

  const relay = createServer((device) => {
    if (!isUp) return void device.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    let isWriting = false;
    for (const socket of [device, server]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        device.end();
        server.end();
      });
    }
    device.on('data', (bytes) => {
      const method = /^(GET|POST|PATCH|DELETE) \/(?!socket)/.exec(
        bytes.toString('latin1', 0, 20),
      )?.[1];
      if (method) isWriting = method !== 'GET';
      if (isWriting && dropsWrites) return void device.destroy();
      server.write(bytes);
    });
    server.on('data', (bytes) => {
      if (!isWriting || repliesToLose === 0) return void device.write(bytes);
      repliesToLose -= 1;
      device.destroy();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;

  function cut() {
    isUp = false;
    for (const socket of sockets) socket.destroy();
    // Node would otherwise hand these to requests made before it has heard that they are closed.
    const idle = Object.values(globalAgent.freeSockets).flatMap((pool) => pool ?? []);
    for (const socket of idle) if (socket.remotePort === port) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${port}`,
    cut,
    /** Reads and the socket go on. */
    dropWrites: () => void (dropsWrites = true),
    restore() {
      isUp = true;
      dropsWrites = false;
    },
    loseNextReply: () => void (repliesToLose += 1),
    close() {
      cut();
      relay.close();
    },
  };
}
