import { screen } from '@testing-library/react-native';
import { renderAssistedChat } from '../support/assistant';
import { FRIEND, authState, textContent } from '../support/factories';
import { saying } from '../support/renderApp';
import { td } from '../support/schema';

let app;
const button = name => screen.queryByRole('button', { name });
const cancellations = () => app.aiCalls.map(call => call.isCancelled);
const edit = text =>
  td('updateMessageContent', {
    chat_id: FRIEND,
    message_id: 1,
    new_content: textContent(text),
  });

async function start(action, ...chat) {
  app = await renderAssistedChat(...chat);
  await app.assist(action);
}

test.each([
  ['de-AT', 'German'],
  ['pt-BR', 'English'],
])(
  'R40: on a %s device the first tap translates into %s',
  async (languageTag, name) => {
    await start('Translate', undefined, { languageTag });
    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(app.lastPrompt()).toContain(`into ${name}.`);
  },
);

test('R39: the sheet, Copy and Insert hold the answer alone, and no answer offers Retry', async () => {
  const reason = call =>
    call.send({ choices: [{ delta: { reasoning: 'Hmm' } }] });
  await start('Draft reply');
  await app.provider(reason);
  await app.provider(call => call.finish(''));
  expect(screen.getByRole('alert')).toHaveTextContent('The answer was empty');
  expect(button(/Copy|Insert/)).toBeNull();

  await app.press('Retry');
  await app.provider(reason);
  await app.provider(call => call.finish('Gladly'));
  expect(screen.queryByText(/Hmm/)).toBeNull();
  await app.press('Copy');
  await app.press('Insert into composer');
  expect(app.device.copied).toEqual(['Gladly']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Gladly');
});

test('Stop cancels the request and keeps the words so far', async () => {
  await start('Translate');
  await app.provider(call => call.say('Hello'));
  await app.press('Stop');
  await app.provider(call => call.finish(' there'));
  expect(cancellations()).toEqual([true]);
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(button('Insert into composer')).toBeNull();
});

test('switching or closing cancels, and a late answer changes nothing', async () => {
  await start('Translate');
  await app.press('French', 'radio');
  await app.press('Summarise', 'radio');
  expect(cancellations()).toEqual([true, true, false]);
  await app.provider(call => call.say('Un salut'));
  await app.provider(() => app.aiCalls[0].finish('Hello'));
  expect(screen.getByText('Un salut')).toBeOnTheScreen();
  await app.close();
  expect(cancellations()).toEqual([true, true, true]);
});

test('an answer is reused until its message changes, and an edit sends nothing by itself', async () => {
  await start('Translate');
  await app.provider(call => call.finish('Hello'));
  await app.close();
  await app.feed(edit('Ciao'));
  await app.assist('Translate');
  expect(screen.getByText('Hello')).toBeOnTheScreen();

  await app.feed(edit('Ciao a tutti'));
  expect([app.state().answers, app.aiCalls.length]).toEqual([[], 1]);
  await app.press('Retry');
  expect(app.lastText()).toBe('Ciao a tutti');
});

test('an edit that came unannounced while the chat was closed gets a new answer', async () => {
  await start('Translate');
  await app.provider(call => call.finish('Hello'));
  await app.close();
  await app.answer('getChatHistory', td('messages'));
  await app.press('Back');
  await app.press(/Robin/);
  await app.answer('getChatHistory', saying(['Ciao ciao']));
  await app.assist('Translate');
  expect(app.lastText()).toBe('Ciao ciao');
});

test.each([
  [
    'its deletion',
    td('updateDeleteMessages', { chat_id: FRIEND, message_ids: [1] }),
  ],
  ['signing out', authState('Closed')],
])('a message’s sheet, answers and request end with %s', async (_, update) => {
  await start('Translate');
  await app.provider(call => call.finish('Hello'));
  await app.press('German', 'radio');
  await app.feed(update);
  expect([app.state().answers, cancellations(), button('Stop')]).toEqual([
    [],
    [false, true],
    null,
  ]);
});

test('30 seconds without new words end the wait, whatever else arrives', async () => {
  await start('Translate');
  await app.wait(29_000);
  await app.provider(call => call.onData(200, ': keep-alive\n\n'));
  expect(screen.queryByRole('alert')).toBeNull();
  await app.wait(1000);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'No answer after 30 seconds',
  );

  await app.press('Retry');
  for (const word of ['Hello', ' there']) {
    await app.wait(29_000);
    await app.provider(call => call.say(word));
  }
  await app.wait(30_000);
  expect(screen.getByRole('alert')).toHaveTextContent('The answer stalled');
  expect(screen.getByText('Hello there')).toBeOnTheScreen();
  expect(cancellations()).toEqual([true, true]);
});

test.each([
  ['Can’t reach api.openai.com', call => call.onEnd(false)],
  ['api.openai.com points somewhere else', call => call.refuse(307)],
  ['The answer wouldn’t end', call => call.onData(200, ':'.repeat(8_000_001))],
])('"%s" offers Retry', async (words, fail) => {
  await start('Summarise');
  await app.provider(fail);
  expect(screen.getByRole('alert')).toHaveTextContent(words);
  expect(button('Retry')).toBeEnabled();
});

test('chips change only fixed phrases, and only for their own action', async () => {
  await start('Draft reply');
  for (const chip of ['Italian', 'Decline', 'Formal (Lei)'])
    await app.press(chip, 'radio');
  expect(app.lastPrompt()).toMatch(/in Italian.*declines.*"Lei"/);
  await app.press('Decline', 'radio');
  expect(app.lastPrompt()).not.toContain('declines');
  await app.press('Summarise', 'radio');
  await app.press('Bulleted', 'radio');
  expect(app.lastPrompt()).toContain('"• "');
  expect(app.lastPrompt()).not.toContain('Lei');
  expect(app.lastText()).toBe('Ciao');
});

test('a long message is cut, with a note', async () => {
  await start('Summarise', saying(['Ciao'.repeat(2001)]));
  expect(app.lastText()).toHaveLength(8000);
  expect(screen.getByText(/only its first 8,000 characters/)).toBeOnTheScreen();
});

test('the message’s own link can be tapped in a translation, and the model’s cannot', async () => {
  await start(
    'Translate',
    saying([['Ciao', 'TextUrl', { url: 'https://a.example/' }]]),
  );
  await app.provider(call =>
    call.finish('<m1>Hello</m1> https://b.example [c](https://c.example)'),
  );
  expect(screen.queryByRole('link', { name: /example/ })).toBeNull();
  await app.press('Hello', 'link');
  await app.press('Open');
  expect(app.device.opened).toEqual(['https://a.example/']);
});

test('a spoiler whose markers were lost stays covered until asked for', async () => {
  await start('Translate', saying(['Ciao ', ['cuoco', 'Spoiler']]));
  await app.provider(call => call.finish('Hello cook'));
  expect(screen.queryByText(/cook|cuoco/)).toBeNull();
  await app.press('Show the result');
  expect(screen.getByText('Hello cook')).toBeOnTheScreen();
});
