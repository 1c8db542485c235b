// Each folder in test/stored is what a release kept on a device. They are never changed.
import { randomBytes, randomUUID } from 'node:crypto';
import * as disk from 'node:fs';
import { join } from 'node:path';
import { saveAiAccount } from '../../src/redux/features/ai/accountThunks';
import { startNetwork } from '../../src/redux/features/auth/authThunks';
import { selectChat } from '../../src/redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import { openChat } from '../../src/redux/features/history/historyThunks';
import {
  saveDraft,
  sendDraft,
} from '../../src/redux/features/history/messageThunks';
import {
  chooseAiLanguage,
  chooseAlertSetting,
  chooseAppearance,
} from '../../src/redux/features/settings/settingsThunks';
import { selectActiveTheme } from '../../src/redux/features/themes/themesSlice';
import { saveTheme } from '../../src/redux/features/themes/themesThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { addPair, read, secretPair, signInAs } from '../support/secretPair';
import { REED } from '../support/themes';

const network = withRealNetwork();
const STORED = join(__dirname, '../stored');
const ALERTS = { isOn: false, showsText: false, staysConnected: true };
const AI = {
  provider: 'compatible',
  baseUrl: 'https://llm.example/v1',
  model: 'small',
};

/** Uses the app until it has stored one of everything, and copies that to `folder`. */
async function storeEverything(folder) {
  const { ann, ben, chatId } = await secretPair(network);
  await ann.dispatch(sendDraft(chatId, { text: 'a secret' }));
  await read(ben, chatId, 'a secret');
  await read(ann, ben.id, 'hi');
  ann.dispatch(chooseAppearance('dark'));
  ann.dispatch(chooseAiLanguage('fr'));
  for (const choice of Object.entries(ALERTS))
    ann.dispatch(chooseAlertSetting(...choice));
  await ann.dispatch(saveTheme(REED, { applies: true }));
  await ann.dispatch(saveAiAccount({ ...AI, key: '0123456789abcdefWXYZ' }));
  ann.device.setConnectivity('none');
  await eventually(() =>
    expect(ann.state().auth.connection).toBe('connecting'),
  );
  await ann.dispatch(sendDraft(ben.id, { text: 'unsent' }));
  await ann.dispatch(saveDraft(ben.id, { text: 'a draft' }));
  await network.quit(ann);

  disk.cpSync(
    await network.host.folderOf(ann.deviceId),
    join(folder, 'tdlib'),
    { recursive: true },
  );
  const keys = { secrets: [...ann.secrets], preferences: [...ann.preferences] };
  disk.writeFileSync(join(folder, 'keys.json'), JSON.stringify(keys));
}

async function expectEverythingIn(folder) {
  const deviceId = randomUUID();
  disk.cpSync(join(folder, 'tdlib'), await network.host.folderOf(deviceId), {
    recursive: true,
  });
  const keys = JSON.parse(disk.readFileSync(join(folder, 'keys.json')));
  // The server that knew this account is gone.
  const app = network.launch({
    deviceId,
    connectivity: 'none',
    secrets: new Map(keys.secrets),
    preferences: new Map(keys.preferences),
  });
  await app.expectStep({ name: 'ready' });
  app.dispatch(moreChatsWanted('main'));
  await eventually(() => expect(app.state().chats.main.ids).toHaveLength(2));
  const [secretId, chatId] = app
    .state()
    .chats.main.ids.toSorted((a, b) => a - b);
  for (const id of [secretId, chatId]) app.dispatch(openChat(id));
  await eventually(() => {
    expect(app.texts(secretId)).toEqual(['a secret']);
    expect(app.texts(chatId)).toEqual(['hi', 'unsent']);
  });
  expect(selectChat(app.state(), chatId).draft.text).toBe('a draft');
  expect(app.state().auth.hasLostCache).toBe(false);
  expect(selectActiveTheme(app.state())).toMatchObject(REED);
  expect(app.state().settings).toEqual({
    appearance: 'dark',
    aiLanguage: 'fr',
    alerts: ALERTS,
    aiAccount: { ...AI, keyEnding: 'WXYZ' },
    damage: [],
  });
  await network.quit(app);
}

test('what the app stores today opens whole', async () => {
  const folder = process.env.KEEP_STORED
    ? join(STORED, process.env.KEEP_STORED)
    : join((await network.server.surroundings()).directory, 'today');
  disk.mkdirSync(folder);
  await storeEverything(folder);
  await expectEverythingIn(folder);
});

test.each(disk.readdirSync(STORED))('what %s stored opens whole', name =>
  expectEverythingIn(join(STORED, name)),
);

describe('a damaged database', () => {
  async function relaunchAfter(damage) {
    const [user, friend] = await addPair(network);
    const before = await signInAs(network, user);
    await network.quit(before);
    const folder = await network.host.folderOf(before.deviceId);
    const files = {
      log: join(folder, 'td_test.binlog'),
      cache: join(folder, 'db_test.sqlite'),
    };
    damage(files);
    return { app: network.launch(before), user, friend, ...files };
  }

  const makeUnreadable = ({ log }) => {
    disk.renameSync(log, `${log}.aside`);
    disk.mkdirSync(log);
  };
  const UNREADABLE = {
    name: 'stopped',
    failure: { reason: 'databaseUnreadable' },
  };

  test('that cannot be opened is left alone, and opens once it can be', async () => {
    const { app, log } = await relaunchAfter(makeUnreadable);
    await app.expectStep(UNREADABLE);
    disk.rmdirSync(log);
    disk.renameSync(`${log}.aside`, log);
    app.dispatch(startNetwork());
    await app.expectStep({ name: 'ready' });
  });

  test('that cannot be opened can be erased for a new sign-in', async () => {
    const { app, user, friend } = await relaunchAfter(makeUnreadable);
    await app.expectStep(UNREADABLE);
    app.dispatch(startNetwork({ isAfresh: true }));
    await network.signIn(user, app);
    expect(app.state().chats.main.ids).toEqual([friend.id]);
  });

  test('whose cache is ruined says so once, stays signed in, and fills again', async () => {
    const { app, friend } = await relaunchAfter(({ cache }) =>
      disk.writeFileSync(cache, randomBytes(8192)),
    );
    await app.expectStep({ name: 'ready' });
    app.dispatch(moreChatsWanted('main'));
    await read(app, friend.id, 'hi');
    await eventually(() => expect(app.state().auth.hasLostCache).toBe(true));

    await network.quit(app);
    const next = network.launch(app);
    await next.expectStep({ name: 'ready' });
    next.dispatch(moreChatsWanted('main'));
    await read(next, friend.id, 'hi');
    expect(next.state().auth.hasLostCache).toBe(false);
    expect(String(await network.server.problems())).toContain(
      'Destroy bad SQLite',
    );
  });

  test('that TDLib drops is explained, until the next sign-in', async () => {
    const { app, user } = await relaunchAfter(({ log }) =>
      disk.truncateSync(log, 200),
    );
    await app.expectStep({ name: 'phone' });
    expect(app.state().auth.hasLostAccount).toBe(true);
    await network.signIn(user, app);
    expect(app.state().auth.hasLostAccount).toBe(false);
    expect(String(await network.server.problems())).toContain('Truncate');
  });
});
