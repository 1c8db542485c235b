// The app's side of the bridge, for the browser and for a phone's demo mode.
import { version } from '../package.json';
import type { Device } from '../src/services/device/Device';
import type { SecretStore } from '../src/services/device/SecretStore';
import { createTdlibClient } from '../src/services/network/tdlib';

export interface Bridge {
  /** The preview's address, such as 127.0.0.1:5173. */
  host: string;
  deviceId: string;
}

const addressOf = ({ host, deviceId }: Bridge, name: string) =>
  `//${host}/bridge/${name}?device=${deviceId}`;

export const fileOriginOf = ({ host, deviceId }: Bridge) =>
  `http://${host}/bridge/files/${deviceId}`;

export const openSocket = (bridge: Bridge, name: 'tdlib' | 'device') =>
  new WebSocket(`ws:${addressOf(bridge, name)}`);

export function createBridgeClient(
  bridge: Bridge,
  secrets: SecretStore,
  device: Device,
) {
  async function askFolder(method: 'GET' | 'DELETE') {
    const reply = await fetch(`http:${addressOf(bridge, 'folder')}`, {
      method,
    });
    if (!reply.ok) throw new Error(`The preview answered ${reply.status}`);
    return reply;
  }

  return createTdlibClient({
    transport: listener =>
      new Promise(resolve => {
        const socket = openSocket(bridge, 'tdlib');
        socket.onopen = () => resolve({ send: json => socket.send(json) });
        socket.onmessage = event => listener.onBatch(event.data);
        socket.onclose = listener.onLost;
      }),
    secrets,
    // The bridge picks the path and adds the credentials.
    folder: {
      exists: async () => (await askFolder('GET')).json(),
      create: async () => '',
      async erase() {
        await askFolder('DELETE');
      },
    },
    freeBytes: device.freeBytes,
    apiId: 0,
    apiHash: '',
    deviceModel: 'Linnet preview',
    languageTag: device.locale.languageTag,
    appVersion: version,
  });
}
