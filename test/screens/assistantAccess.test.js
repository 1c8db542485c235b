import { screen } from '@testing-library/react-native';
import { renderAssistedChat } from '../support/assistant';
import { FRIEND, formatted, newChat } from '../support/factories';
import { saying } from '../support/renderApp';
import { td } from '../support/schema';

const tiles = () =>
  screen.queryAllByRole('button', { name: /Translate|Summarise|Draft reply/ });
const photo = caption => td('messagePhoto', { caption: formatted(caption) });

test('a caption can go to the assistant, and a bare photo cannot', async () => {
  const app = await renderAssistedChat(saying([], { content: photo('Ciao') }));
  await app.assist('Summarise');
  expect(app.lastText()).toBe('Ciao');

  const recaption = caption =>
    app.feed(
      td('updateMessageContent', {
        chat_id: FRIEND,
        message_id: 1,
        new_content: photo(caption),
      }),
    );
  await recaption('');
  expect(tiles()).toEqual([]);
  await recaption('Ciao ancora');
  expect([tiles().length, app.aiCalls.length]).toEqual([3, 1]);
});

test.each([
  [/offline/, app => app.setOffline()],
  [
    /protected/,
    app =>
      app.feed(
        td('updateChatHasProtectedContent', {
          chat_id: FRIEND,
          has_protected_content: true,
        }),
      ),
  ],
])('an open sheet sends nothing more once it says %s', async (reason, bar) => {
  const app = await renderAssistedChat();
  await app.assist('Translate');
  await bar(app);
  await app.press('Spanish', 'radio');
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  expect(app.aiCalls).toHaveLength(1);
});

test('one protected message in an open chat has no actions', async () => {
  const app = await renderAssistedChat(
    saying(['Ciao'], { can_be_saved: false }),
  );
  await app.openMenu();
  expect(screen.getByText(/is protected/)).toBeOnTheScreen();
  expect(tiles()).toEqual([]);
});

test('in a secret chat every request needs its own consent, which a double tap does not give', async () => {
  const app = await renderAssistedChat();
  await app.feed(newChat(FRIEND, '1', { type: td('chatTypeSecret') }));
  const requests = [
    () => app.assist('Translate'),
    () => app.press('Retry'),
    () => app.press('French', 'radio'),
  ];
  for (const [sentSoFar, request] of requests.entries()) {
    await request();
    await app.press('Send this once');
    expect(screen.getByText(/go to api\.openai\.com/)).toBeOnTheScreen();
    expect(app.aiCalls).toHaveLength(sentSoFar);
    await app.wait(400);
    await app.press('Send this once');
    await app.provider(call => call.finish('Hello'));
  }
  expect(app.aiCalls).toHaveLength(3);
});
