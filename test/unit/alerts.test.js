import fc from 'fast-check';
import { watchingChanged } from '../../src/redux/features/history/historySlice';
import { chooseAlertSetting } from '../../src/redux/features/settings/settingsThunks';
import {
  FRIEND,
  SECRET,
  alertUpdate,
  newChat,
  notification,
  secretChat,
  textContent,
} from '../support/factories';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

const BARE = { body: 'New message', lines: [], isGroup: false, tone: 'sound' };

test('a chat that is not known yet is treated as a secret one', async () => {
  const app = await startSignedIn();
  await app.feed(alertUpdate(77, [notification(1, { chat_id: 77 })]));
  expect(app.push.log).toEqual([{ chatId: 77, ...BARE }]);
});

test.each([
  ['the chat’s previews are off', {}, { show_preview: false }],
  [
    'it self-destructs',
    { self_destruct_type: td('messageSelfDestructTypeImmediately') },
    {},
  ],
])('a message’s text is left out when %s', async (_, message, options) => {
  const app = await startSignedIn();
  await app.feed(alertUpdate(FRIEND, [notification(1, message, options)]));
  expect(app.push.log).toEqual([{ chatId: FRIEND, title: 'Robin', ...BARE }]);
});

test('turning text off also takes it from the alerts that are showing, without a sound', async () => {
  const app = await startSignedIn();
  await app.feed(alertUpdate(FRIEND, [notification(1)]));
  app.dispatch(chooseAlertSetting('showsText', false));
  expect(app.push.alerts()).toEqual([
    { chatId: FRIEND, title: 'Robin', ...BARE, tone: 'repeat' },
  ]);
});

test('an alert masks spoilers, and is one short line', async () => {
  const app = await startSignedIn();
  const content = textContent(
    'It was\n',
    ['the butler', 'Spoiler'],
    '!'.repeat(4000),
  );
  await app.feed(alertUpdate(FRIEND, [notification(1, { content })]));
  expect(JSON.stringify(app.push.log)).not.toContain('butler');
  expect(app.push.log[0].body).toMatch(/^It was .{1,193}$/u);
});

test('a silent message or chat makes no sound, and a call no alert', async () => {
  const app = await startSignedIn();
  await app.feed(
    alertUpdate(FRIEND, [{ ...notification(1), is_silent: true }]),
  );
  await app.feed(
    alertUpdate(FRIEND, [notification(2)], { notification_sound_id: '0' }),
  );
  await app.feed(
    alertUpdate(FRIEND, [
      td('notification', { id: 3, type: td('notificationTypeNewCall') }),
    ]),
  );
  expect(app.push.log.map(alert => alert.tone)).toEqual(['silent', 'silent']);
});

test('a chat’s messages and mentions share an alert, and are dismissed together', async () => {
  const app = await startSignedIn();
  await app.feed(
    alertUpdate(FRIEND, [notification(1), notification(3)]),
    alertUpdate(FRIEND, [notification(2)], { notification_group_id: 2 }),
  );
  expect(app.push.log).toMatchObject([
    { lines: [1, 2, 3].map(id => ({ text: `message ${id}` })) },
  ]);
  app.push.dismiss(FRIEND);
  await app.settle();
  expect(app.requests('removeNotificationGroup')).toMatchObject([
    { notification_group_id: 1, max_notification_id: 3 },
    { notification_group_id: 2, max_notification_id: 2 },
  ]);
});

test('the service is started only in front, and stops with the alerts', async () => {
  const app = await startSignedIn();
  app.device.setForeground(false);
  app.dispatch(chooseAlertSetting('staysConnected', true));
  const states = [
    () => {},
    () => app.device.setForeground(true),
    () => app.device.setForeground(false),
    () => app.dispatch(chooseAlertSetting('isOn', false)),
  ].map(step => {
    step();
    return app.push.staysConnected;
  });
  expect(states).toEqual([false, true, true, false]);
});

const CHATS = [FRIEND, 7, SECRET];

/** Each acts on the app, and on a plain model of what the user should be told. */
const STEPS = {
  add(app, model, chatId) {
    model.news.get(chatId).push(++model.lastId);
    return app.feed(
      alertUpdate(chatId, [notification(model.lastId, { chat_id: chatId })]),
    );
  },
  remove: (app, model, chatId) =>
    app.feed(
      alertUpdate(chatId, [], {
        removed_notification_ids: model.news.get(chatId).splice(0, 1),
      }),
    ),
  delete: (app, model, chat_id) =>
    app.feed(
      td('updateDeleteMessages', {
        chat_id,
        message_ids: model.news.get(chat_id).splice(-1),
      }),
    ),
  dismiss(app, model, chatId) {
    if (model.isOn) model.news.set(chatId, []);
    app.push.dismiss(chatId);
  },
  visit(app, model, chatId) {
    const isWatched = model.open !== chatId;
    model.open = isWatched ? chatId : undefined;
    app.dispatch(watchingChanged({ chatId, isWatched }));
  },
  switchApps: (app, model) =>
    app.device.setForeground((model.isInFront = !model.isInFront)),
  toggle: (app, model) =>
    app.dispatch(chooseAlertSetting('isOn', (model.isOn = !model.isOn))),
};

async function expectDueAlerts(script) {
  const app = await startSignedIn();
  await app.feed(newChat(7, '2'), ...secretChat('Ready'));
  const news = new Map(CHATS.map(id => [id, []]));
  const model = { news, lastId: 0, isOn: true, isInFront: true };
  for (const [step, chatId] of script) {
    app.push.log.length = 0;
    await STEPS[step](app, model, chatId);
    if (model.isInFront) news.get(model.open)?.splice(0);

    const due = new Map(
      [...news]
        .filter(([, ids]) => model.isOn && ids.length > 0)
        .map(([chat, ids]) => [
          chat,
          chat === SECRET ? [] : ids.map(id => `message ${id}`),
        ]),
    );
    const shown = app.push
      .alerts()
      .map(alert => [alert.chatId, alert.lines.map(line => line.text)]);
    expect(new Map(shown)).toEqual(due);
    expect(app.push.log.some(alert => alert.tone === 'sound')).toBe(
      step === 'add' && due.has(chatId),
    );
  }
}

test('after any run of events, the system shows just the news that is due', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', ...Object.keys(STEPS)),
    fc.constantFrom(...CHATS),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), script =>
      expectDueAlerts(script),
    ),
  );
});
