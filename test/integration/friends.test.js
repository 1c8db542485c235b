import { signOut } from '../../src/redux/features/auth/authThunks';
import { openFriendsTab } from '../../src/redux/features/friends/friendsThunks';
import { matchContacts } from '../../src/redux/features/friends/matchContacts';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';

const network = withRealNetwork();
const IMPORT = 'contacts.importContacts';

const saved = (firstName, ...numbers) => ({ firstName, lastName: '', numbers });
const strangers = count =>
  Array.from({ length: count }, (_, index) =>
    saved(`No. ${index}`, `07400 ${200_000 + index}`),
  );

async function withBook(...addressBook) {
  const user = await network.addUser();
  const app = await network.signIn(user, network.launch({ addressBook }));
  return {
    ...app,
    user,
    uploads: () => network.server.countCalls(user.phone, IMPORT),
  };
}

async function agree(app) {
  await app.dispatch(matchContacts({ consents: true }));
  return app.state().friends;
}

async function reopen(app) {
  await network.quit(app);
  const again = network.launch(app);
  await again.expectStep({ name: 'ready' });
  await again.dispatch(openFriendsTab());
  return again.state().friends;
}

test('nothing is asked before the tab opens, and nothing is sent before the user agrees', async () => {
  const app = await withBook(saved('Unshared', '07400 111111'));
  app.device.setForeground(true);
  expect([app.device.asked, app.state().friends]).toEqual([
    [],
    { isTabOpen: false },
  ]);
  await app.dispatch(openFriendsTab());
  expect([app.device.asked, app.state().friends.needsConsent]).toEqual([
    ['contacts'],
    true,
  ]);
  expect(await network.server.hasSeen('7400111111')).toBe(false);
  await agree(app);
  expect(await network.server.hasSeen('7400111111')).toBe(true);
});

test('numbers match however they were saved, each person once', async () => {
  const ids = [];
  for (const phone of [
    '447400100001',
    '393123456789',
    '12025550177',
    '447400100004',
  ])
    ids.push(await network.server.addUser({ firstName: 'On Telegram', phone }));
  const app = await withBook(
    saved('Zoë', '020 7946 0000', '07400 100001'),
    saved('Émile', '0039 312-345-6789'),
    saved('Émile again', '+39 (312) 345.6789'),
    saved('Nobody', '07400 100099', '999'),
    saved('x'.repeat(100), '+1 202 555 0177 x3'),
    saved('', '07400100004'),
    saved('No number'),
  );
  app.addressBook.push(saved('Me', app.user.phone));
  expect((await agree(app)).matches).toEqual([
    { deviceName: '', userId: ids[3] },
    { deviceName: 'Émile', userId: ids[1] },
    { deviceName: 'x'.repeat(64), userId: ids[2] },
    { deviceName: 'Zoë', userId: ids[0] },
  ]);
});

test('someone who is a Telegram contact already is listed without being renamed', async () => {
  const [ann, ben] = [await network.addUser(), await network.addUser()];
  await network.server.makeContacts([ann.id, ben.id]);
  const addressBook = [saved('Plumber', ben.phone)];
  const app = await network.signIn(ann, network.launch({ addressBook }));
  expect((await agree(app)).matches).toEqual([
    { deviceName: 'Plumber', userId: ben.id },
  ]);
  expect(await network.server.hasSeen('Plumber')).toBe(false);
});

test('5,000 contacts go once, in batches with progress; later only new numbers go', async () => {
  const [ben, cat] = [await network.addUser(), await network.addUser()];
  const app = await withBook(...strangers(4999), saved('Ben', ben.phone));
  const steps = new Set();
  app.store.subscribe(() => steps.add(app.state().friends.progress?.done));
  const { matches } = await agree(app);
  expect(matches).toEqual([{ deviceName: 'Ben', userId: ben.id }]);
  expect([...steps].slice(1, 4)).toEqual([0, 500, 1000]);
  expect(await app.uploads()).toBe(10);

  await network.server.setOutage(true);
  const offline = await reopen(app).finally(() =>
    network.server.setOutage(false),
  );
  expect(offline).toMatchObject({ matches, failure: undefined });
  expect((await reopen(app)).matches).toEqual(matches);
  expect(await app.uploads()).toBe(10);

  app.addressBook.push(saved('Cat', cat.phone));
  expect((await reopen(app)).matches).toHaveLength(2);
  expect(await app.uploads()).toBe(11);
});

test('a flood wait is reported, and the next try sends what is left', async () => {
  const ben = await network.addUser();
  const app = await withBook(saved('Ben', ben.phone));
  await agree(app);
  app.addressBook.push(...strangers(600));
  await network.server.refuseNext({
    phone: app.user.phone,
    method: IMPORT,
    code: 420,
    text: 'FLOOD_WAIT_3600',
  });
  expect(await agree(app)).toMatchObject({
    failure: { reason: 'floodWait' },
    matches: [{ userId: ben.id }],
  });
  expect((await agree(app)).failure).toBeUndefined();
  expect(await app.uploads()).toBe(4);
});

test('signing out mid-import hands the next account neither numbers nor consent', async () => {
  const app = await withBook(...strangers(5000));
  const importing = agree(app);
  await eventually(() => expect(app.state().friends.progress).toBeDefined());
  app.dispatch(signOut());
  const next = await network.addUser();
  await network.signIn(next, app);
  await importing;
  await app.dispatch(openFriendsTab());
  expect(app.state().friends).toEqual({
    isTabOpen: true,
    hasPermission: true,
    needsConsent: true,
  });
  expect(await network.server.countCalls(next.phone, IMPORT)).toBe(0);
});
