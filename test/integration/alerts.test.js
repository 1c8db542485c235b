import {
  selectChat,
  selectIsMuted,
} from '../../src/redux/features/chats/chatsSelectors';
import { signOut } from '../../src/redux/features/auth/authThunks';
import {
  setMuted,
  setMutedByDefault,
} from '../../src/redux/features/chats/chatsThunks';
import { closeChat } from '../../src/redux/features/history/historyThunks';
import { sendDraft } from '../../src/redux/features/history/messageThunks';
import { selectOwnUser } from '../../src/redux/features/peers/peersSelectors';
import { chooseAlertSetting } from '../../src/redux/features/settings/settingsThunks';
import { eventually } from '../support/eventually';
import { memoryPush } from '../support/memoryPush';
import { withRealNetwork } from '../support/realNetwork';
import { read, secretPair } from '../support/secretPair';
import { signInRawClient } from '../tdlib/rawClient';

const network = withRealNetwork();

/** Ann's app, with a private chat with Ben and a group that he is in. */
async function startAnn() {
  const ann = await network.addUser({ firstName: 'Ann' });
  const ben = await network.addUser({ firstName: 'Ben' });
  const add = async (kind, toChatId) => {
    const id = await network.server.addChat({
      kind,
      title: 'Club',
      members: [ann.id, ben.id],
      messages: [{ from: ben.id, text: 'hi' }],
    });
    return {
      id: toChatId(id),
      post: text => network.server.post(id, { from: ben.id, text }),
    };
  };
  const direct = await add('private', () => ben.id);
  const club = await add('group', id => -id);
  const app = await network.signIn(ann);
  await eventually(() => expect(app.state().auth.connection).toBe('ready'));
  return { ann, ben, direct, club, app };
}

/** By title, the lines of each alert. */
const expectAlerts = (app, expected) =>
  eventually(() =>
    expect(
      Object.fromEntries(
        app.push
          .alerts()
          .map(({ title, lines }) => [title, lines.map(line => line.text)]),
      ),
    ).toEqual(expected),
  );

async function lastMessageOf(client, chat_id) {
  const { last_message } = await client.call('getChat', { chat_id });
  return {
    chat_id,
    message_id: last_message.id,
    message_ids: [last_message.id],
  };
}

async function readElsewhere(user, chatId) {
  const other = await signInRawClient(network.host, user.phone);
  await other.call('viewMessages', {
    ...(await lastMessageOf(other, chatId)),
    force_read: true,
  });
}

test('R29: each chat has one alert, which follows edits, deletions and reads elsewhere', async () => {
  const { ann, ben, direct, club, app } = await startAnn();
  await direct.post('one');
  await direct.post('two');
  await club.post('lunch?');
  await expectAlerts(app, { Ben: ['one', 'two'], Club: ['lunch?'] });
  expect(app.push.alerts()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ body: 'two', isGroup: false, tone: 'sound' }),
      expect.objectContaining({ body: 'Ben: lunch?', isGroup: true }),
    ]),
  );

  const bens = await signInRawClient(network.host, ben.phone);
  const target = await lastMessageOf(bens, ann.id);
  await bens.call('editMessageText', {
    ...target,
    input_message_content: {
      '@type': 'inputMessageText',
      text: { text: 'too' },
    },
  });
  await expectAlerts(app, { Ben: ['one', 'too'], Club: ['lunch?'] });
  await bens.call('deleteMessages', { ...target, revoke: true });
  await expectAlerts(app, { Ben: ['one'], Club: ['lunch?'] });
  expect(app.push.log.slice(-2)).toMatchObject([
    { tone: 'repeat' },
    { tone: 'repeat' },
  ]);

  await readElsewhere(ann, direct.id);
  await expectAlerts(app, { Club: ['lunch?'] });
});

test('R28: a chat that is muted, by itself or by default, raises no alert', async () => {
  const { direct, club, app } = await startAnn();
  const isMuted = ({ id }) =>
    selectIsMuted(app.state(), selectChat(app.state(), id));
  await app.dispatch(setMutedByDefault('groups', true));
  await eventually(() => expect(isMuted(club)).toBe(true));
  await club.post('unheard');
  await direct.post('heard');
  await expectAlerts(app, { Ben: ['heard'] });

  await app.dispatch(setMutedByDefault('groups', false));
  await app.dispatch(setMuted(direct.id, true));
  await eventually(() =>
    expect([club, direct].map(isMuted)).toEqual([false, true]),
  );
  await direct.post('unheard');
  await club.post('heard');
  await expectAlerts(app, { Club: ['heard'] });
  expect(JSON.stringify(app.push.log)).not.toContain('unheard');
});

test('the open chat raises none, even after it is left, unless the app is away', async () => {
  const { direct, club, app } = await startAnn();
  await read(app, direct.id, 'hi');
  app.device.setForeground(false);
  // Until the server agrees, TDLib takes the user to be on another device, and waits.
  await eventually(() =>
    expect(selectOwnUser(app.state()).lastSeen).not.toBe('online'),
  );
  await direct.post('while away');
  await expectAlerts(app, { Ben: ['while away'] });
  app.device.setForeground(true);
  await expectAlerts(app, {});

  let wasAnnounced = false;
  app.store.subscribe(
    () => (wasAnnounced ||= direct.id in app.state().alerts.byChat),
  );
  await direct.post('below the screen');
  await eventually(() => expect(wasAnnounced).toBe(true));
  app.dispatch(closeChat(direct.id));
  await club.post('elsewhere');
  await expectAlerts(app, { Club: ['elsewhere'] });
  expect(JSON.stringify(app.push.log)).not.toContain('below the screen');
});

test('a restart repeats no alert, revives no dismissed one, and withdraws what was read meanwhile', async () => {
  const { ann, direct, club, app } = await startAnn();
  await direct.post('dismissed');
  await club.post('read later');
  await expectAlerts(app, { Ben: ['dismissed'], Club: ['read later'] });
  app.push.dismiss(direct.id);
  await direct.post('kept');
  await expectAlerts(app, { Ben: ['kept'], Club: ['read later'] });

  const stale = { chatId: 7, title: 'Stale', lines: [] };
  const push = memoryPush({ left: [...app.push.alerts(), stale] });
  await network.quit(app);
  await readElsewhere(ann, club.id);
  const again = network.launch({ ...app, push });
  await expectAlerts(again, { Ben: ['kept'] });
  expect(push.log).toEqual([]);
  await direct.post('new');
  await expectAlerts(again, { Ben: ['kept', 'new'] });
});

test('signing out withdraws alerts and stops the service, and the next account gets both', async () => {
  const { ann, direct, app } = await startAnn();
  app.dispatch(chooseAlertSetting('staysConnected', true));
  await direct.post('before');
  await expectAlerts(app, { Ben: ['before'] });
  expect(app.push.staysConnected).toBe(true);
  await app.dispatch(signOut());
  await app.expectStep({ name: 'phone' });
  expect([app.push.alerts(), app.push.staysConnected]).toEqual([[], false]);

  await network.signIn(ann, app);
  await eventually(() => expect(app.state().auth.connection).toBe('ready'));
  await direct.post('after');
  await expectAlerts(app, { Ben: ['after'] });
  expect(app.push.staysConnected).toBe(true);
});

test('a secret chat’s alert says "New message" and no more, under every setting', async () => {
  const { ann, ben, chatId } = await secretPair(network);
  for (const showsText of [true, false]) {
    for (const isForeground of [true, false]) {
      ben.dispatch(chooseAlertSetting('showsText', showsText));
      ben.device.setForeground(isForeground);
      const messageCount = () =>
        ben.state().alerts.byChat[chatId]?.filter(item => item.messageId)
          .length ?? 0;
      const before = messageCount();
      await ann.dispatch(sendDraft(chatId, { text: 'curlew' }));
      await eventually(() => expect(messageCount()).toBe(before + 1));
    }
  }
  expect(
    ben.push.log.filter(alert => alert.tone === 'sound').length,
  ).toBeGreaterThan(3);
  for (const alert of ben.push.log)
    expect(alert).toEqual({
      chatId,
      body: 'New message',
      lines: [],
      isGroup: false,
      tone: expect.any(String),
    });
  expect(JSON.stringify(ben.state().alerts)).not.toContain('curlew');
});
