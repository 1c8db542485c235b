// Runs one TDLib client per device and sorts the library's output by client.
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Library } from './library';
import type { Route } from './routes';
import { typeAt, type WireObject } from '../wireObject';

export interface ClientEvents {
  onBatch(clientId: number, json: string): void;
  onLost(clientId: number): void;
}

interface Client extends ReturnType<Route> {
  id: number;
  device: string;
  isAbandoned: boolean;
  closed: Promise<void>;
  markClosed(): void;
}

export function runClients(
  library: Library,
  route: Route,
  directory: string,
  events: ClientEvents,
) {
  const clients = new Map<number, Client>();
  const folderOf = (device: string) => join(directory, 'devices', device);

  function deliver(client: Client, objects: WireObject[]) {
    const visible = objects.filter(client.fromTdlib);
    if (visible.length && !client.isAbandoned)
      events.onBatch(client.id, JSON.stringify(visible));
    if (
      visible.some(
        object =>
          typeAt(object, 'authorization_state') === 'authorizationStateClosed',
      )
    ) {
      clients.delete(client.id);
      client.markClosed();
    }
  }

  async function receiveForever() {
    for (;;) {
      const batch = await library.receiveBatch();
      for (const client of clients.values()) {
        deliver(
          client,
          batch.filter(object => object['@client_id'] === client.id),
        );
      }
    }
  }

  async function close(clientId: number) {
    const client = clients.get(clientId);
    if (client && !client.isAbandoned) {
      client.isAbandoned = true;
      events.onLost(clientId);
      library.send(clientId, { '@type': 'close' });
    }
    await client?.closed;
  }

  receiveForever();
  return {
    close,
    closeAll: () => Promise.all([...clients.keys()].map(close)),
    folderOf,
    hasFolder: (device: string) => existsSync(folderOf(device)),
    eraseFolder: (device: string) =>
      rm(folderOf(device), { recursive: true, force: true }),

    /** A client is silent until it is opened, so its listener can be ready first. */
    reserveId: () => library.createClient(),

    /** A database takes one client, so the device's earlier one is closed first. */
    async open(id: number, device: string) {
      for (const client of clients.values()) {
        if (client.device === device) await close(client.id);
      }
      let markClosed = () => {};
      const closed = new Promise<void>(resolve => (markClosed = resolve));
      const ends = route(request => library.send(id, request));
      clients.set(id, {
        ...ends,
        id,
        device,
        isAbandoned: false,
        closed,
        markClosed,
      });
    },

    send(clientId: number, json: string) {
      const client = clients.get(clientId);
      if (!client || client.isAbandoned) return;
      const request: WireObject = JSON.parse(json);
      if (request['@type'] === 'setTdlibParameters') {
        request.database_directory = folderOf(client.device);
        request.files_directory = '';
      }
      client.fromApp(request);
    },
  };
}
