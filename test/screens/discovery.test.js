import { act, screen } from '@testing-library/react-native';
import { FRIEND, authState, newChat } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

const chats = (...chat_ids) => td('chats', { chat_ids });
const person = (id, first_name) =>
  td('updateUser', {
    user: td('user', { id, first_name, type: td('userTypeRegular') }),
  });

const answerAll = (app, type, result) =>
  app.feed(...app.requests(type).map(() => app.replyTo(type, result)));

async function openSearch() {
  const app = await renderApp(await startSignedIn());
  await app.press('Search');
  return app;
}

test('the server is asked once, 400 ms after typing stops, and nothing is asked for one letter', async () => {
  const app = await openSearch();
  await app.type('Search', ' @r ');
  await app.wait(1000);
  expect([
    ...app.requests('searchChats'),
    ...app.requests('searchPublicChats'),
  ]).toEqual([]);

  for (const typed of ['ro', 'rob', 'robin ']) {
    await app.type('Search', typed);
    await app.wait(399);
  }
  expect(app.requests('searchPublicChats')).toEqual([]);
  await app.wait(1);
  expect(app.requests('searchPublicChats')).toMatchObject([{ query: 'robin' }]);
});

test('a slow old answer never replaces a newer one', async () => {
  const app = await openSearch();
  await app.feed(
    newChat(-7, '0', { title: 'Old news' }),
    newChat(-8, '0', { title: 'New news' }),
  );
  const replies = (own, open) => [
    app.replyTo('searchChats', own),
    app.replyTo('searchChatsOnServer', own),
    app.replyTo('searchPublicChats', open),
  ];
  await app.type('Search', 'older');
  await app.wait(400);
  const late = replies(chats(-7), chats(-7));
  await app.type('Search', 'newer');
  await app.wait(400);
  await app.feed(...replies(chats(FRIEND), chats(-8, FRIEND)));
  await app.feed(...late);
  expect(
    screen
      .getAllByText(/^(Robin|... news|Chats and contacts|Public results)$/)
      .flatMap(text => text.children),
  ).toEqual(['Chats and contacts', 'Robin', 'Public results', 'New news']);
});

async function startImport() {
  const addressBook = ['First', 'Second', 'Third'].map((firstName, index) => ({
    firstName,
    lastName: 'Saved',
    numbers: [`07400 12345${index}`],
  }));
  const app = await renderApp(await startSignedIn({ addressBook }));
  await app.feed(person(77, 'Their own name'));
  await app.press('Find friends', 'tab');
  await app.answer('getOption', td('optionValueString', { value: '{}' }));
  await app.answer('getContacts', td('users'));
  await app.wait(0);
  expect(screen.getByText('Checking numbers: 0 of 3')).toBeVisible();
  return app;
}

async function importThree(user_ids) {
  const app = await startImport();
  await app.answer('importContacts', td('importedContacts', { user_ids }));
  await answerAll(app, 'setOption', td('ok'));
  return app;
}

test('R35: a zero in the answer is nobody, and names stay with their places', async () => {
  const app = await importThree([0, 77, 0]);
  expect(screen.getByText(/ Saved$/)).toHaveTextContent('Second Saved');
  await app.press(/Second Saved/);
  expect([
    ...app.requests('getUser'),
    ...app.requests('createPrivateChat'),
  ]).toMatchObject([{ user_id: 77 }]);
  expect(app.requests('setOption').at(-1)).toMatchObject({
    name: 'x_v1_imported_numbers',
    value: { value: '{"447400123450":0,"447400123451":77,"447400123452":0}' },
  });
});

test('R35: all zeros give the empty state', async () => {
  await importThree([0, 0, 0]);
  expect(
    screen.getByText(/None of your contacts are on Telegram/),
  ).toBeVisible();
});

test('an answer that arrives as the account closes is not recorded in the next one', async () => {
  const app = await startImport();
  await app.feed(
    app.replyTo(
      'importContacts',
      td('importedContacts', { user_ids: [0, 77, 0] }),
    ),
    authState('LoggingOut'),
    authState('Closed'),
  );
  expect(JSON.stringify(app.requests('setOption'))).not.toContain('4474001');
  expect(app.state().friends).toEqual({ isTabOpen: false });
});

test('a refusal is checked again on return, without asking again', async () => {
  const app = await renderApp(await startSignedIn());
  app.device.isAllowed = false;
  await app.press('Find friends', 'tab');
  await app.press('Settings');
  expect(app.device.opened).toEqual(['settings:contacts']);
  app.device.isAllowed = true;
  await act(() => app.device.setForeground(true));
  await app.answer('getOption', td('optionValueEmpty'));
  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  expect(app.device.asked).toEqual(['contacts']);
});

test('a group needs a title that fits, and a refusal keeps the people and the title', async () => {
  const app = await renderApp(await startSignedIn());
  await app.feed(person(77, 'Wren'));
  await app.press('New chat');
  await app.press('New group');
  await answerAll(app, 'getContacts', td('users', { user_ids: [77] }));
  await app.press(/Wren/, 'checkbox');
  await app.press('Continue with 1 person');
  for (const [title, error] of [
    ['  ', 'Enter a title for the group.'],
    ['🐦'.repeat(130), 'Too long by 2 characters.'],
  ]) {
    await app.type('Group title', title);
    await app.press('Create group');
    expect(screen.getByText(error)).toBeVisible();
  }

  await app.type('Group title', ' Lunch ');
  await app.press('Create group');
  await app.press('Create group');
  await app.answer(
    'createNewBasicGroupChat',
    td('error', { code: 403, message: 'USER_RESTRICTED' }),
  );
  expect(screen.getByText(/USER_RESTRICTED/)).toBeVisible();
  for (const name of ['Back', 'Continue with 1 person', 'Create group'])
    await app.press(name);
  expect(app.requests('createNewBasicGroupChat')).toMatchObject(
    Array(2).fill({ title: 'Lunch', user_ids: [77] }),
  );
});
