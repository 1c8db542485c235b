import { once } from 'node:events';
import { render, screen } from '@testing-library/react-native';
import express from 'express';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../dev/phone/demoServices';
import { attachBridge, folderRoutes } from '../../dev/server/bridge';
import { startApp } from '../../src/bootstrap/startApp';
import { ANSWERS } from '../aiStandIn/answers';
import { nativeNetworking } from '../support/nativeNetworking';
import { addAnn } from '../support/phoneUser';
import { withStandIn } from '../support/realAi';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const { keychain } = withPhoneModules(network);
const standIn = withStandIn();

let preview;
const sockets = [];
beforeAll(async () => {
  global.WebSocket = require('ws');
  preview = express().use(folderRoutes(network.host)).listen(0, '127.0.0.1');
  attachBridge(preview, undefined, network.host);
  preview.on('connection', socket => sockets.push(socket));
  await once(preview, 'listening');
});
afterAll(() => {
  preview.close();
  for (const socket of sockets) socket.destroy();
});

test('demo mode uses the preview’s accounts and assistant, and its own keychain entries', async () => {
  const host = `127.0.0.1:${preview.address().port}`;
  nativeNetworking.toPath = url => url.split(`http://${host}/dev/ai`)[1];
  await render(<App store={startApp(createPhoneServices(host))} />);
  const ann = await addAnn(network);
  await ann.signIn();
  await ann.translateWith(standIn.key);
  await screen.findByText(ANSWERS.translate.it);
  expect([...keychain.keys()]).toEqual([
    'linnet.demo.databaseKey',
    'linnet.demo.aiKey',
  ]);
});
