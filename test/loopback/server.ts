import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { route } from './api';
import type { Device } from './model';
import { serveConnection } from './mtproto/connection';
import { createEndpoint, type Query } from './mtproto/endpoint';
import type { Session } from './mtproto/session';
import { refuse } from './rpcError';
import { World, digitsOf } from './world';

export interface Refusal {
  phone: string;
  method: Query['_'];
  code: number;
  text: string;
}

/** A small in-memory Telegram for the real TDLib to sign in to. */
export class LoopbackServer {
  readonly world = new World();
  readonly calls: { phone?: string; query: Query }[] = [];
  /** Each is spent on the first call it matches. */
  readonly refusals = new Set<Refusal>();
  readonly bugs = new Set<string>();
  latencyMs = 0;
  port = 0;

  private readonly sockets = new Set<Socket>();
  private readonly listener = createServer({ noDelay: true }, socket =>
    this.serve(socket),
  );
  private readonly endpoint = createEndpoint({
    invoke: (query, device, session) => this.invoke(query, device, session),
    onBug: error => this.bugs.add(String(error)),
  });

  get publicKey() {
    return this.endpoint.pem;
  }

  async up() {
    if (this.listener.listening) return;
    await once(this.listener.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.listener.address() as AddressInfo).port;
  }

  /** Cuts every connection. Accounts and keys are kept for the next `up`. */
  async down() {
    for (const socket of this.sockets) socket.destroy();
    await new Promise(resolve => this.listener.close(resolve));
  }

  private invoke(query: Query, device: Device, session: Session) {
    const phone =
      'phoneNumber' in query
        ? digitsOf(query.phoneNumber)
        : (device.user ?? device.candidate)?.phone;
    this.calls.push({ phone, query });
    for (const refusal of this.refusals) {
      if (refusal.phone === phone && refusal.method === query._) {
        this.refusals.delete(refusal);
        refuse(refusal.code, refusal.text);
      }
    }
    return route(query, { world: this.world, device, session });
  }

  private serve(socket: Socket) {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    serveConnection(socket, async (packet, write) => {
      if (this.latencyMs) await sleep(this.latencyMs);
      await this.endpoint.onPacket(packet, write);
    }).catch(error => {
      this.bugs.add(String(error));
      socket.destroy();
    });
  }
}
