import { expect, test } from './fixtures';

/** A word that no other test's chats have, since the server is shared. */
const wordOf = user => `w${user.phone.slice(1)}`;

test('search lists own chats before public ones, which are previewed and joined; offline the own remain', async ({
  server,
  newUser,
  device,
}) => {
  const [ann, owner] = [await newUser('Ann'), await newUser('Owen')];
  const word = wordOf(ann);
  const friend = await newUser(`${word} friend`);
  await server('makeContacts', [ann.id, friend.id]);
  const add = (kind, name, traits) =>
    server('addChat', {
      kind,
      title: `${word} ${name}`,
      members: [owner.id, friend.id],
      messages: [{ from: owner.id, text: `in ${name}` }],
      ...traits,
    });
  await add('group', 'mine', { members: [owner.id, ann.id] });
  const channelId = await add('channel', 'news', { username: `${word}n` });
  await add('supergroup', 'club', {
    username: `${word}c`,
    admission: 'request',
  });
  await device.signIn(ann);
  await device.button(/mine/).waitFor();

  await device.button('Search').click();
  await device.field('Search').fill(` ${word.toUpperCase()} `);
  const rows = device.button(new RegExp(`^${word}`));
  await expect(rows).toHaveText([
    /mine/,
    /friend/,
    /news@\w+ · 2 subscribers/,
    /club@\w+ · 2 members/,
  ]);

  await device.openChat(`${word} club`);
  await device.button('Request to join').click();
  await expect(device.button('Request sent')).toBeDisabled();
  await device.button('Back').click();
  await device.openChat(`${word} news`);
  await expect(device.button('in news')).toBeVisible();
  await device.button('Join').click();
  await expect(device.text('3 subscribers')).toBeVisible();
  await expect
    .poll(() => server('countCalls', ann.phone, 'channels.joinChannel'))
    .toBe(2);
  await server('post', channelId, { from: owner.id, text: 'welcome' });
  await expect(device.button('welcome')).toBeVisible();
  await device.button('Back').click();

  await device.set({ online: false });
  await device.field('Search').fill(word);
  await expect(device.text(/searched once you are online/)).toBeVisible();
  await expect(rows).toHaveText([/news|mine/, /news|mine/, /friend/]);
  await device.openChat(`${word} friend`);
  await expect(device.field('Message')).toBeVisible();
});

test('links to a post, a bot and an invitation open inside the app, and none acts unasked', async ({
  server,
  newUser,
  device,
  openChatWithBen,
}) => {
  const owner = await newUser('Owen');
  const word = wordOf(owner);
  await server('addChat', {
    kind: 'channel',
    title: 'Notices',
    username: word,
    members: [owner.id],
    messages: Array.from({ length: 150 }, (_, index) => ({
      from: owner.id,
      text: `notice ${index + 1}`,
    })),
  });
  await server('addChat', {
    kind: 'group',
    title: 'Ringers',
    inviteHash: word,
    members: [owner.id],
  });
  await server('addUser', {
    firstName: 'Helper',
    username: `${word}_bot`,
    botCommands: [],
    botScript: [{ when: '/start gift', says: { text: 'Here is your gift' } }],
  });
  const [post, bot, invite] = [
    `${word}/7`,
    `${word}_bot?start=gift`,
    `+${word}`,
  ].map(end => `https://t.me/${end}`);
  const { ann } = await openChatWithBen([post, bot, invite, 'have a look']);

  await device.link(post).click();
  await expect(device.button('notice 7')).toBeInViewport();
  await device.button('Back').click();

  await device.link(bot).click();
  await device.button('Start').waitFor();
  expect(await server('countCalls', ann.phone, 'messages.startBot')).toBe(0);
  await device.button('Start').click();
  await expect(device.button('Here is your gift')).toBeVisible();
  await expect(device.button('Start')).toBeHidden();
  await device.button('Back').click();

  await device.link(invite).click();
  await expect(device.text('1 member')).toBeVisible();
  await device.button('Join').click();
  await device.send('hello all');
  await device.button('Back').click();
  await expect(device.button(/^Ringers.*hello all/)).toBeVisible();

  await device.button('Search').click();
  await device.field('Search').fill(`@${word},`);
  await device.button(`Open @${word}`).click();
  await expect(device.button('notice 150')).toBeInViewport();
  expect(device.page.context().pages()).toHaveLength(1);
});

test('acceptance 12: with contacts denied, Find friends explains and offers Settings, which lead on to friends', async ({
  newUser,
  device,
}) => {
  const ben = await newUser('Ben');
  await device.set({
    permissions: { contacts: 'denied' },
    addressBook: [{ firstName: 'Benny', numbers: [ben.phone] }],
  });
  await device.signIn(await newUser('Ann'));
  await device.tab('Find friends').click();
  await expect(device.text('Linnet can’t see your contacts')).toBeVisible();

  await device.tap('Settings', 'Allow');
  await expect(device.text(/names and numbers go to Telegram/)).toBeVisible();
  await device.tap('Continue', 'Benny');
  await device.send('found you');
  await expect(device.mark('Sent')).toBeVisible();
});

test('a new group reaches its members, and its maker is told who could not be added', async ({
  server,
  newUser,
  deviceOf,
}) => {
  const users = [
    await newUser('Ann'),
    await newUser('Ben'),
    await newUser('Cat', { refusesGroups: true }),
    await newUser('Dan'),
  ];
  await server(
    'makeContacts',
    users.map(user => user.id),
  );
  const [ann, ben] = [await deviceOf(users[0]), await deviceOf(users[1])];
  async function create(title, names) {
    await ann.tap('New chat', 'New group');
    for (const name of ['Dan', ...names]) await ann.checkbox(name).click();
    await ann.tap('Remove Dan', /^Continue with/);
    await ann.field('Group title').fill(title);
    await ann.button('Create group').click();
  }

  await create('Walkers', ['Ben', 'Cat']);
  await expect(ann.text('Couldn’t be added')).toBeVisible();
  await expect(ann.text(/^(Ben|Cat|Dan)$/)).toHaveText('Cat');
  await ann.button('Open group').click();
  await ann.send('boots on');
  await expect(ben.button(/^Walkers.*boots on/)).toBeVisible();

  await ann.button('Back').click();
  await create('Lunch', ['Ben']);
  await expect(ann.text('2 members')).toBeVisible();
});
