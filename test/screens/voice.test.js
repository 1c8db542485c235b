import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { alertTapped } from '../../src/redux/features/alerts/alertsSlice';
import { recordingEnded } from '../../src/redux/features/sound/recordingSlice';
import { FRIEND, newChat } from '../support/factories';
import { downloaded, voiceMessage } from '../support/mediaFactories';
import { renderChat } from '../support/renderApp';
import { td } from '../support/schema';

const MINUTE = 60_000;
const perform = (element, actionName) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

/** As a screen reader does it. */
async function record(app) {
  await app.wait(500);
  await perform(screen.getByLabelText('Record voice note'), 'activate');
  await app.wait(0);
}

async function renderRecording() {
  const app = await renderChat();
  await record(app);
  expect(app.sound.isRecording).toBe(true);
  return app;
}

describe('recording', () => {
  test('R32: three seconds go with their duration and a five-bit waveform', async () => {
    const app = await renderRecording();
    app.sound.hear(0.5);
    await app.wait(3000);
    expect(screen.getByText('0:03')).toBeOnTheScreen();
    await app.press('Send');
    const [{ input_message_content: sent }] = app.requests('sendMessage');
    expect(sent).toMatchObject({
      duration: 3,
      voice_note: { original_path: 'voice.m4a' },
    });
    expect(Buffer.from(sent.waveform, 'base64').toString('hex')).toBe(
      `${'ff'.repeat(62)}0f`,
    );
    expect(app.sound.isRecording).toBe(false);
  });

  test('under a second is discarded, with a toast', async () => {
    const app = await renderRecording();
    await app.wait(600);
    await app.press('Send');
    expect(screen.getByText(/^Too short/)).toBeOnTheScreen();
    expect([app.requests('sendMessage'), app.staged.size]).toEqual([[], 0]);
  });

  test('at 15 minutes it sends itself', async () => {
    const app = await renderRecording();
    await app.wait(15 * MINUTE - 1);
    expect(app.requests('sendMessage')).toEqual([]);
    await app.wait(1);
    expect(app.requests('sendMessage')).toMatchObject([
      { input_message_content: { duration: 900 } },
    ]);
    expect(app.sound.isRecording).toBe(false);
  });

  test.each(
    Object.entries({
      'Cancel is chosen': app => app.press('Cancel'),
      'the chat is left': app => app.press('Back'),
      'the app goes to the background': app =>
        act(() => app.device.setForeground(false)),
      async 'another chat opens'(app) {
        await app.feed(newChat(7, '2'));
        await act(() => app.dispatch(alertTapped(7)));
        await app.answer('getChat', newChat(7, '2').chat);
      },
    }),
  )(
    'R30: when %s, the microphone is freed and nothing is ever sent',
    async (_, interrupt) => {
      const app = await renderRecording();
      await app.wait(2000);
      await interrupt(app);
      await app.wait(0);
      expect(app.sound.isRecording).toBe(false);
      await app.wait(16 * MINUTE);
      expect([app.requests('sendMessage'), app.staged.size]).toEqual([[], 0]);
    },
  );

  test('letting go while the recorder starts leaves it off', async () => {
    const app = await renderChat();
    app.sound.warmUp = new Promise(resolve => setTimeout(resolve, 2000));
    await record(app);
    await act(() =>
      app.dispatch(recordingEnded({ chatId: FRIEND, ending: 'send' })),
    );
    await app.wait(2000);
    expect(app.sound).toMatchObject({
      hear: expect.any(Function),
      isRecording: false,
    });
    expect(app.requests('sendMessage')).toEqual([]);
  });

  test('a note that the chat refuses is kept in the composer', async () => {
    const app = await renderRecording();
    await app.wait(2000);
    await app.press('Send');
    await app.answer(
      'sendMessage',
      td('error', {
        code: 400,
        message: 'User restricted receiving of voice messages',
      }),
    );
    expect(screen.getByText(/restricted receiving/)).toBeOnTheScreen();
    await app.press('Remove Voice note');
    expect(app.staged.size).toBe(0);
  });
});

describe('playing', () => {
  const renderNotes = (...messages) => renderChat(td('messages', { messages }));
  /** The newest note's first. */
  const buttons = () =>
    screen.getAllByRole('button', { name: /^(Play|Pause)$/ });
  const labels = () => buttons().map(({ props }) => props.accessibilityLabel);
  async function play(app, index, id) {
    await userEvent.press(buttons()[index]);
    await app.answer('downloadFile', downloaded(id));
  }

  test('R31, R32: a second note stops the first, and each is marked as heard', async () => {
    const app = await renderNotes(voiceMessage(2), voiceMessage(1));
    await play(app, 1, 1);
    await play(app, 0, 2);
    const [first, second] = app.sound.played;
    await act(() => {
      second.onProgress(3000);
      first.onProgress(9000);
      first.onEnd();
    });
    expect([app.sound.path, ...labels()]).toEqual([
      '/files/2',
      'Pause',
      'Play',
    ]);
    expect(
      screen.getAllByText(/0:20$/).map(text => text.children.join()),
    ).toEqual(['0:03 / 0:20', '0:20']);

    expect(app.requests('openMessageContent')).toMatchObject([
      { message_id: 1 },
      { message_id: 2 },
    ]);
    await app.feed(
      td('updateMessageContentOpened', { chat_id: FRIEND, message_id: 1 }),
    );
    expect(screen.getAllByLabelText('Not listened to')).toHaveLength(1);
  });

  test('pausing keeps the place, and a screen reader can seek', async () => {
    const app = await renderNotes(voiceMessage(1));
    await play(app, 0, 1);
    await act(() => app.sound.played[0].onProgress(5000));
    await app.press('Pause');
    await perform(screen.getByLabelText('Position'), 'increment');
    expect(app.sound).toMatchObject({ isPaused: true, soughtMs: 7000 });
    expect(screen.getByText('0:07 / 0:20')).toBeOnTheScreen();
  });

  test.each(
    Object.entries({
      'its chat is left': app => app.press('Back'),
      'it is deleted': app =>
        app.feed(
          td('updateDeleteMessages', { chat_id: FRIEND, message_ids: [1] }),
        ),
      'a recording starts': record,
    }),
  )('it stops when %s', async (_, interrupt) => {
    const app = await renderNotes(voiceMessage(1));
    await play(app, 0, 1);
    expect(app.sound.path).toBeDefined();
    await interrupt(app);
    expect(app.sound.path).toBeUndefined();
  });

  test('a note that can be heard once is not spent until it ends', async () => {
    const app = await renderNotes(
      voiceMessage(1, {
        self_destruct_type: td('messageSelfDestructTypeImmediately'),
      }),
    );
    await play(app, 0, 1);
    expect(app.requests('openMessageContent')).toEqual([]);
    await act(() => app.sound.played[0].onEnd());
    expect(app.requests('openMessageContent')).toHaveLength(1);
  });
});
