// What a device reaches: a WebSocket per TDLib client, one for its simulated
// state, and its database folder.
import type { Server } from 'node:http';
import { Router } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import type { TdlibHost } from '../../test/tdlib/host';
import { deviceReport } from '../routes';
import { deviceOf, type Devices } from './devices';
import { fileRoutes } from './fileRoutes';
import { isOwnRequest } from './guard';

function relayTdlib(socket: WebSocket, device: string, host: TdlibHost) {
  const channel = host.connect(device, {
    onBatch: json => socket.send(json),
    onLost: () => socket.close(),
  });
  socket.on('message', async data => (await channel).send(String(data)));
  socket.on('close', async () => (await channel).close());
}

function relayDevice(socket: WebSocket, device: string, devices: Devices) {
  const report = () => socket.send(JSON.stringify(devices.stateOf(device)));
  report();
  devices.on('change', report);
  socket.on('message', data => {
    try {
      const { alerts, ...change } = deviceReport.parse(
        JSON.parse(String(data)),
      );
      if (alerts) devices.alerts.set(device, alerts);
      else devices.change(change, device);
    } catch {
      socket.close();
    }
  });
  socket.on('close', () => {
    devices.off('change', report);
    devices.alerts.delete(device);
  });
}

export const folderRoutes = (host: TdlibHost) =>
  Router()
    .use(fileRoutes(host))
    .all('/bridge/folder', async (request, response) => {
      const device = deviceOf(request);
      if (!device) return response.sendStatus(403);
      if (request.method === 'DELETE') await host.eraseFolder(device);
      return response.json(await host.hasFolder(device));
    });

/** Upgrades that pass the guard and are not the bridge's go on to `others`. */
export function attachBridge(
  server: Server,
  others: Server,
  host: TdlibHost,
  devices: Devices,
) {
  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, stream, head) => {
    const device = deviceOf(request);
    const path = request.url?.split('?')[0];
    const isBridge = path === '/bridge/tdlib' || path === '/bridge/device';
    stream.on('error', () => stream.destroy());
    if (!isOwnRequest(request) || (isBridge && !device))
      stream.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    else if (!isBridge || !device)
      others.emit('upgrade', request, stream, head);
    else {
      sockets.handleUpgrade(request, stream, head, socket => {
        socket.on('error', () => socket.terminate());
        if (path === '/bridge/tdlib') relayTdlib(socket, device, host);
        else relayDevice(socket, device, devices);
      });
    }
  });
}
