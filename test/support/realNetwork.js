import { randomUUID } from 'node:crypto';
import { submitAnswer } from '../../src/redux/features/auth/authThunks';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import { selectWindow } from '../../src/redux/features/history/historySelectors';
import { toEvent } from '../../src/services/network/tdlib/toEvent';
import { decodeBatch } from '../../src/services/network/tdlib/wire';
import { lookUp } from '../../src/utils/table';
import { startLoopbackHost } from '../tdlib/host';
import { eventually } from './eventually';
import { nextPhone } from './phones';
import { readRequest } from './schema';
import { startTestApp } from './testApp';

/** Gives a test file the real TDLib, and fails any test that upsets it or the server. */
export function withRealNetwork() {
  const faults = [];
  function note(check) {
    try {
      check();
    } catch (error) {
      faults.push(error.message);
    }
  }
  const checkedTransport = deviceId => async listener => {
    const channel = await network.host.connect(deviceId, {
      ...listener,
      onBatch(json) {
        // The app skips an update that it cannot read, so a test would not notice.
        for (const object of decodeBatch(json))
          if (!('@extra' in object)) note(() => toEvent(object));
        listener.onBatch(json);
      },
    });
    return {
      send(json) {
        note(() => readRequest(json));
        channel.send(json);
      },
    };
  };
  const network = {
    async addUser(profile) {
      const phone = nextPhone();
      return {
        phone,
        id: await network.server.addUser({
          firstName: 'Sam',
          phone,
          ...profile,
        }),
      };
    },

    /** Pass an earlier app to start again on its device. */
    launch(
      { deviceId = randomUUID(), ...stored } = {},
      transport = checkedTransport(deviceId),
    ) {
      const folder = {
        exists: () => network.host.hasFolder(deviceId),
        erase: () => network.host.eraseFolder(deviceId),
      };
      const app = startTestApp(transport, { folder, ...stored });
      const messages = chatId => {
        const { ids, byId } = selectWindow(app.state(), chatId);
        return ids.map(id => lookUp(byId, id));
      };
      return {
        ...app,
        deviceId,
        messages,
        texts: chatId => messages(chatId).map(message => message.content.text),
        submit: answer => app.dispatch(submitAnswer(answer)),
        expectStep: step =>
          eventually(() => expect(app.state().auth.step).toMatchObject(step)),
      };
    },

    /** A device runs one client, so this closes the app's. */
    async quit({ deviceId }) {
      const channel = await network.host.connect(deviceId, {
        onBatch() {},
        onLost() {},
      });
      await channel.close();
    },

    async enterCode(app, { phone }) {
      await app.expectStep({ name: 'code' });
      return app.submit({
        to: 'code',
        code: await network.server.latestCode(phone),
      });
    },

    async signIn(user, app = network.launch()) {
      await app.expectStep({ name: 'phone' });
      await app.submit({ to: 'phone', phone: user.phone });
      await network.enterCode(app, user);
      await app.expectStep({ name: 'ready' });
      app.dispatch(moreChatsWanted('main'));
      await eventually(() =>
        expect(app.state().chats.main.paging.status).not.toBe('loading'),
      );
      return app;
    },
  };

  beforeAll(async () => {
    network.host = await startLoopbackHost();
    network.server = network.host.server;
  });
  afterEach(async () =>
    expect([...faults.splice(0), ...(await network.server.problems())]).toEqual(
      [],
    ),
  );
  afterAll(() => network.host.stop());
  return network;
}
