import { gzipSync } from 'node:zlib';
import { act, fireEvent, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import {
  jumpTo,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import { FRIEND, formatted, message, range } from '../support/factories';
import {
  downloaded,
  file,
  photoMessage,
  stickerMessage,
} from '../support/mediaFactories';
import { renderChat } from '../support/renderApp';
import { td } from '../support/schema';

const transfers = jest.spyOn(
  require('../../src/hooks/useTransfer'),
  'useTransfer',
);
const bubbles = jest.spyOn(
  require('../../src/components/chat/Bubble'),
  'Bubble',
);

// A command to a native view has nowhere to go here.
jest.spyOn(LottieView.prototype, 'play').mockImplementation();

async function renderMessages(...messages) {
  const app = await renderChat(td('messages', { messages }));
  return {
    ...app,
    async see(oldest, newest = oldest) {
      await act(() => app.dispatch(reportVisible(FRIEND, { oldest, newest })));
      await app.wait(250);
    },
    downloads: () =>
      app
        .requests('downloadFile')
        .map(each => each.file_id)
        .sort(),
  };
}

const views = type => screen.root.queryAll(each => each.type === type);
const pictures = () => views('Image').map(({ props }) => props.source.uri);

test('only small media on screen downloads by itself, and never what is covered', async () => {
  const app = await renderMessages(
    photoMessage(1),
    photoMessage(2),
    photoMessage(3, { of: file(3, { size: 9e6 }) }),
    photoMessage(4, { content: { has_spoiler: true } }),
    photoMessage(5, { content: { is_secret: true }, of: downloaded(5) }),
    message(6, {
      content: td('messageDocument', {
        document: td('document', { document: file(6) }),
      }),
    }),
  );
  expect(app.downloads()).toEqual([]);
  await app.see(2, 6);
  expect([app.downloads(), pictures()]).toEqual([[2], []]);
  expect(screen.getAllByLabelText('Download')).toHaveLength(2);
});

test('progress redraws its own picture and no bubble, and a stopped download waits to be asked', async () => {
  const app = await renderMessages(...range(1, 9).map(id => photoMessage(id)));
  await app.see(5);
  jest.clearAllMocks();
  await app.feed(
    td('updateFile', {
      file: file(5, { is_downloading_active: true, downloaded_size: 400 }),
    }),
  );
  expect(screen.getByText('400 B of 1 kB')).toBeOnTheScreen();
  expect(transfers.mock.calls.map(([{ id }]) => id)).toEqual([5]);
  expect(bubbles).not.toHaveBeenCalled();

  const stop = () =>
    app.feed(
      td('updateFile', { file: file(5) }),
      app.replyTo('downloadFile', td('error', { code: 400 })),
    );
  await app.press('Cancel download');
  await stop();
  expect(app.downloads()).toEqual([5]);
  await app.press('Download');
  await stop();
  await app.press('Retry download');
  await app.answer('downloadFile', file(5, { path: '/files/50% #1.jpg' }));
  expect(pictures()).toEqual(['file:///files/50%25%20%231.jpg']);
});

test('an album is one row, which is read and reached as a whole', async () => {
  const app = await renderMessages(
    message(1),
    ...[2, 3, 4].map(id => photoMessage(id, { media_album_id: '9' })),
  );
  expect(screen.getAllByText(/^\d\d:\d\d$/)).toHaveLength(2);
  expect(screen.getAllByLabelText('Photo')).toHaveLength(3);
  await app.see(2);
  expect(app.requests('viewMessages').at(-1).message_ids).toEqual([2, 3, 4]);
  await act(() => app.dispatch(jumpTo({ chatId: FRIEND, id: 4 })));
  expect(screen.getByTestId('flash')).toBeOnTheScreen();
  await app.feed(
    td('updateDeleteMessages', { chat_id: FRIEND, message_ids: [2] }),
  );
  expect(screen.getAllByLabelText('Photo')).toHaveLength(2);
});

test.each([
  ['an ordinary photo', {}, 2, 'none'],
  ['a protected one', { can_be_saved: false }, 0, 'full'],
  [
    'a timed one',
    {
      self_destruct_type: td('messageSelfDestructTypeTimer', {
        self_destruct_time: 3600,
      }),
    },
    0,
    'full',
  ],
])(
  'the viewer lets %s leave only if it may',
  async (_, fields, buttonCount, shield) => {
    const app = await renderMessages(
      photoMessage(1, { ...fields, of: downloaded(1) }),
    );
    await app.press('Photo');
    expect(
      screen.queryAllByRole('button', { name: /^(Save|Share)$/ }),
    ).toHaveLength(buttonCount);
    expect(app.device.shield).toBe(shield);
    await app.press('Back');
    expect(app.device.shield).toBe('none');
  },
);

test('a photo that can be seen once is spent on leaving the viewer, if it was shown', async () => {
  const app = await renderMessages(
    photoMessage(1, {
      content: { is_secret: true },
      self_destruct_type: td('messageSelfDestructTypeImmediately'),
    }),
  );
  for (const name of ['Photo', 'Back', 'Photo']) await app.press(name);
  await app.answer('downloadFile', downloaded(1));
  expect([pictures(), app.requests('openMessageContent')]).toEqual([
    ['file:///files/1'],
    [],
  ]);
  await app.press('Back');
  expect(app.requests('openMessageContent')).toHaveLength(1);
});

describe('a sticker', () => {
  const lottie = { v: '5', fr: 60, ip: 0, op: 60, w: 512, h: 512, layers: [] };
  const data = bytes => td('data', { data: bytes.toString('base64') });
  const players = () => views('LottieAnimationView');

  test('is animated only while on screen, and unpacked once', async () => {
    const app = await renderMessages(stickerMessage(1, 'Tgs'), message(2));
    expect([players(), pictures()]).toEqual([[], ['file:///files/101']]);
    await app.see(1);
    await app.answer('readFilePart', data(gzipSync(JSON.stringify(lottie))));
    expect(players()).toHaveLength(1);
    await app.see(2);
    expect(players()).toEqual([]);
    await app.see(1);
    expect(players()).toHaveLength(1);
    expect(app.requests('readFilePart')).toHaveLength(1);
    await act(() => app.device.setForeground(false));
    await app.wait(250);
    expect(players()).toEqual([]);
  });

  test('that is damaged or oversized is its emoji, and a video one is its thumbnail', async () => {
    const app = await renderMessages(
      stickerMessage(1, 'Tgs'),
      stickerMessage(2, 'Tgs', { sticker: file(2, { size: 70_000 }) }),
      stickerMessage(3, 'Webm', { sticker: file(3) }),
      stickerMessage(4, 'Webp'),
    );
    await app.see(1, 4);
    await app.answer('readFilePart', data(Buffer.from('not gzip')));
    await fireEvent(views('Image')[0], 'error');
    expect(screen.getAllByText('🐦')).toHaveLength(3);
    expect([pictures(), app.downloads()]).toEqual([['file:///files/103'], []]);
  });
});

test.each([
  [
    'You can’t vote in this poll',
    { vote_restriction_reason: td('pollVoteRestrictionReasonOther') },
    false,
  ],
  ['Results appear when it closes', {}, true],
])('a shuffled poll can say “%s”', async (words, fields, is_chosen) => {
  const options = ['Soup', 'Pie'].map(text =>
    td('pollOption', { text: formatted(text), is_chosen }),
  );
  const poll = td('poll', { options, option_order: [1, 0], ...fields });
  const app = await renderMessages(
    message(1, { content: td('messagePoll', { poll }) }),
  );
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Pie');
  await app.press('Pie', 'radio');
  expect(app.requests('setPollAnswer')).toEqual([]);
});
