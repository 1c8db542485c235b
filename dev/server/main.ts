import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import { createServer as createVite } from 'vite';
import '../../scripts/loadEnv';
import { startLoopbackHost, startTelegramHost } from '../../test/tdlib/host';
import { webConfig } from '../viteConfig';
import { addressBook } from '../world/addressBook';
import { seedWorld } from '../world/seedWorld';
import { attachBridge, folderRoutes } from './bridge';
import { Devices } from './devices';
import { devRoutes } from './devRoutes';
import { isOwnRequest } from './guard';
import { readSettings } from './settings';

const inProject = (path: string) => join(__dirname, '../..', path);

async function startDemo(app: express.Express, devices: Devices) {
  const host = await startLoopbackHost();
  // Only here, so that invented numbers never reach a real account.
  devices.change({ addressBook });
  app.use('/dev', devRoutes(host, await seedWorld(host.server), devices));
  return host;
}

async function main() {
  const { port, network, aiMode, credentials } = readSettings(process.env);

  const app = express();
  app.use((request, response, next) =>
    isOwnRequest(request) ? next() : response.sendStatus(403),
  );
  const devices = new Devices();
  const host = credentials
    ? await startTelegramHost(credentials, inProject('.preview'))
    : await startDemo(app, devices);
  app.use(folderRoutes(host));

  // Never listens: it only receives the hot-reload upgrades that pass the guard.
  const hotReload = createServer();
  const vite = await createVite({
    ...webConfig(inProject('dev/web')),
    appType: 'mpa',
    define: {
      __NETWORK__: JSON.stringify(network),
      __AI_MODE__: JSON.stringify(aiMode),
    },
    server: {
      middlewareMode: true,
      hmr: { server: hotReload },
      fs: {
        allow: ['App.tsx', 'package.json', 'dev', 'src', 'node_modules'].map(
          inProject,
        ),
      },
      headers: { 'Content-Security-Policy': "frame-ancestors 'none'" },
    },
  });
  app.use((request, _, next) => {
    // Only the page reads a theme link, however malformed.
    if (/^\/theme(\/|$)/.test(request.url)) request.url = '/';
    next();
  });
  app.use(vite.middlewares);
  await vite.warmupRequest('/main.tsx');
  await vite.waitForRequestsIdle();

  const server = createServer(app);
  attachBridge(server, hotReload, host, devices);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  console.log(
    `Linnet preview, on the ${network} network: http://127.0.0.1:${port}`,
  );

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, host.stop);
  const [status] = await host.exited;
  if (status !== 0) throw new Error('TDLib stopped unexpectedly.');
  process.exit();
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? 'That port is in use. Set PORT to another.'
      : error.message,
  );
  process.exit(1);
});
