import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** One magenta pixel. */
export const TILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4z/AfAAQAAf8iCjrwAAAAAElFTkSuQmCC',
  'base64',
);

/** A loopback stand-in for the tile endpoint. Status 0 drops the connection, and `hangs` leaves it open. */
export async function startTileServer() {
  const server = createServer((request, response) => {
    const tile = /\d+\/\d+\/\d+/.exec(request.url!)![0];
    const { hangs, status = 200, body = status === 200 ? TILE : '{"message":"No"}' } = tiles.answer(tile);
    tiles.asked.push(tile);
    if (hangs) return;
    if (status === 0) return void request.socket.destroy();
    if (body === TILE) tiles.served.push(tile);
    setTimeout(
      () => response.writeHead(status, { 'Access-Control-Allow-Origin': '*' }).end(body),
      tiles.delayMs,
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const tiles = {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    asked: [] as string[],
    served: [] as string[],
    delayMs: 0,
    answer: (_tile: string): { hangs?: boolean; status?: number; body?: string | Buffer } => ({}),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return tiles;
}
