import type { TdTransport } from '../../src/services/network/transport';
import { DEVICE_COOKIE } from '../routes';

// Kept beside the database key, so that clearing one never leaves the other behind.
const deviceId = localStorage.getItem(DEVICE_COOKIE) ?? crypto.randomUUID();
localStorage.setItem(DEVICE_COOKIE, deviceId);

export function openBridge(name: 'tdlib' | 'device') {
  document.cookie = `${DEVICE_COOKIE}=${deviceId}; path=/; samesite=strict`;
  return new WebSocket(`ws://${location.host}/bridge/${name}`);
}

export const bridgeTransport: TdTransport = listener =>
  new Promise(resolve => {
    const socket = openBridge('tdlib');
    socket.onopen = () => resolve({ send: json => socket.send(json) });
    socket.onmessage = (event: MessageEvent<string>) =>
      listener.onBatch(event.data);
    socket.onclose = listener.onLost;
  });
