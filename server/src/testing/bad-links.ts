import { once } from 'node:events';
import { createServer as createHttpServer, request as httpRequest } from 'node:http';
import { connect, createServer, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

async function listenOnLoopback(server) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) =>
    sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/** `cutAt` drops the connection after that share of the request's body. */
export type LinkFault = { cutAt: number } | 'lose the reply' | null;

/** A proxy with one address for a server that moves, which spoils the requests it is told to. */
export function flakyLink(target: () => string, faultFor: (method: string) => LinkFault) {
  return listenOnLoopback(
    createHttpServer(async (request, response) => {
      const { url, method, headers } = request;
      const drop = () => response.destroy();
      const body = await buffer(request).catch(drop);
      if (response.destroyed) return;
      const fault = url === '/health' ? null : faultFor(method);
      const onward = httpRequest(target() + url, { method, headers, agent: false }).on(
        'error',
        drop,
      );
      if (fault?.cutAt !== undefined) {
        onward.write(body.subarray(0, body.length * fault.cutAt), () => onward.destroy());
        return;
      }
      onward.end(body).on('response', (reply) => {
        reply.on('error', drop);
        if (fault) return reply.resume().on('end', drop);
        reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      });
    }),
  );
}

const PACKET_BYTES = 1460;

/** A TCP link with this speed each way, and this round trip. */
export function slowLink(targetUrl: string, { kbps, roundTripMs }) {
  function carry(from: Socket, to: Socket) {
    let freeAt = 0;
    let delivered = Promise.resolve();
    from.on('data', (bytes) => {
      for (let start = 0; start < bytes.length; start += PACKET_BYTES) {
        const packet = bytes.subarray(start, start + PACKET_BYTES);
        freeAt = Math.max(freeAt, performance.now()) + (packet.length * 8) / kbps;
        const dueAt = freeAt + roundTripMs / 2;
        delivered = delivered.then(async () => {
          if (dueAt > performance.now()) await setTimeout(dueAt - performance.now());
          to.write(packet);
        });
      }
    });
    from.on('error', () => {}).on('close', () => delivered.then(() => to.destroy()));
  }
  return listenOnLoopback(
    createServer((near) => {
      const far = connect(Number(new URL(targetUrl).port), '127.0.0.1');
      carry(near, far);
      carry(far, near);
    }),
  );
}
