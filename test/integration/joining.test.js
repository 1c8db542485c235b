import {
  selectChat,
  selectWriteBarrier,
} from '../../src/redux/features/chats/chatsSelectors';
import { leaveChat } from '../../src/redux/features/chats/chatsThunks';
import {
  createGroup,
  followTelegramLink,
  joinChat,
  searchServer,
} from '../../src/redux/features/discovery/discoveryThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
let app, me, owner;

beforeEach(async () => {
  [me, owner] = [await network.addUser(), await network.addUser()];
  app = await network.signIn(me);
});

const addChat = traits =>
  network.server.addChat({
    kind: 'supergroup',
    title: 'Harbour',
    members: [owner.id],
    messages: [{ from: owner.id, text: 'first' }],
    ...traits,
  });

/** What the thunk passed on, or the reason that it showed. */
async function outcomeOf(thunk, subject) {
  let result;
  const hasWorked = await app.dispatch(
    thunk(subject, given => (result = given)),
  );
  return hasWorked ? result : app.state().toasts.shown.at(-1).failure.reason;
}
const follow = link => outcomeOf(followTelegramLink, link);
const join = chat => outcomeOf(joinChat, chat);

test('every form of a public link leads to its chat', async () => {
  const id = await addChat({ username: 'harbour_news' });
  const { chatId } = await follow('t.me/harbour_news');
  expect(selectChat(app.state(), chatId).title).toBe('Harbour');
  for (const link of [
    'HTTPS://T.ME/Harbour_News/',
    'http://www.telegram.me/harbour_news?utm=1',
    'https://t.me/s/harbour_news',
    'harbour_news.t.me',
    'tg://resolve?domain=harbour_news',
  ])
    expect([link, await follow(link)]).toEqual([link, { chatId }]);
  expect(await follow('t.me/harbour_news/1')).toEqual({
    chatId,
    messageId: 2 ** 20,
  });
  expect(await follow(`t.me/c/${id}/1`)).toEqual({
    chatId,
    messageId: 2 ** 20,
  });
  expect(await follow('t.me/harbour_news/9')).toBe('messageGone');
  expect(await follow(`t.me/${owner.phone}`)).toEqual({ chatId: owner.id });
  expect(app.device.opened).toEqual([]);
});

test('a link that leads nowhere says why, and one that Linnet cannot show goes to the browser', async () => {
  expect(await follow('t.me/nobody_has_this')).toBe('noSuchUser');
  expect(await follow('t.me/+NoSuchInvite')).toBe('inviteExpired');
  expect(await follow('t.me/+12025550199')).toBe('noSuchNumber');
  expect(await follow('tg://settings')).toBe('unsupportedLink');
  await follow('https://t.me/addstickers/birds');
  expect(app.device.opened).toEqual(['https://t.me/addstickers/birds']);
});

test.each(['group', 'supergroup', 'channel'])(
  'an invitation to a %s is shown first, opens the chat once joined, and is shown again after leaving',
  async kind => {
    await addChat({ kind, inviteHash: `To_${kind}`, about: 'Boats' });
    const link = `https://t.me/+To_${kind}`;
    const invite = await follow(link);
    expect(invite).toMatchObject({
      title: 'Harbour',
      about: 'Boats',
      memberCount: 1,
      isChannel: kind === 'channel',
      needsApproval: false,
    });
    const chatId = await join(invite.link);
    await eventually(() =>
      expect(app.state().chats.main.ids).toContain(chatId),
    );
    expect(await follow(link)).toEqual({ chatId });

    await app.dispatch(leaveChat(chatId));
    expect(await follow(link)).toMatchObject({
      link: invite.link,
      title: 'Harbour',
    });
  },
);

test.each([
  ['request', undefined],
  ['botCheck', 'joinUnsupported'],
])(
  'joining by %s makes nobody a member yet, by name or by link',
  async (admission, outcome) => {
    const username = `by_${admission}`.toLowerCase();
    await addChat({ admission, username, inviteHash: admission });
    const { chatId } = await follow(`t.me/${username}`);
    expect(await join(chatId)).toBe(outcome);
    expect(await join(`https://t.me/+${admission}`)).toBe(outcome);
    await eventually(() =>
      expect(selectWriteBarrier(app.state(), chatId)).toBe('notMember'),
    );
  },
);

test.each([
  ['INVITE_REQUEST_DECLINED', 'joinDeclined'],
  ['CHANNELS_TOO_MUCH', 'tooManyChats'],
  ['STARS_PAYMENT_REQUIRED', 'joinUnsupported'],
  ['USERS_TOO_MUCH', 'chatFull'],
  ['CHANNEL_PRIVATE', 'chatClosed'],
])(
  '%s is explained, and the user is not left looking like a member',
  async (text, reason) => {
    const username = text.toLowerCase();
    await addChat({ username });
    const { chatId } = await follow(`t.me/${username}`);
    await network.server.refuseNext({
      phone: me.phone,
      method: 'channels.joinChannel',
      code: 400,
      text,
    });
    expect(await join(chatId)).toBe(reason);
    await eventually(() =>
      expect(selectWriteBarrier(app.state(), chatId)).toBe('notMember'),
    );
  },
);

test('a failed search is really tried again, though TDLib remembers it as empty', async () => {
  await addChat({ username: 'lighthouse' });
  await network.server.refuseNext({
    phone: me.phone,
    method: 'contacts.search',
    code: 420,
    text: 'FLOOD_WAIT_3600',
  });
  await expect(app.dispatch(searchServer('lighthouse'))).rejects.toThrow(
    'floodWait',
  );
  expect(
    (await app.dispatch(searchServer('lighthouse'))).publicIds,
  ).toHaveLength(1);
  expect(await network.server.countCalls(me.phone, 'contacts.search')).toBe(2);
});

test('offline, joining and making a group are refused at once', async () => {
  app.device.setConnectivity('none');
  await eventually(() =>
    expect(app.state().auth.connection).toBe('connecting'),
  );
  expect(await join('https://t.me/+Whatever')).toBe('needsConnection');
  await expect(app.dispatch(createGroup('Lunch', []))).rejects.toThrow(
    'needsConnection',
  );
});
