import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { drawStickers } from '../../dev/world/art/stickers';
import { selectTray } from '../../src/redux/features/attachments/attachmentsSelectors';
import {
  attach,
  sendComposed,
} from '../../src/redux/features/attachments/attachmentsThunks';
import {
  fetchAnimation,
  fetchStickerShelf,
  fetchStickers,
  sendSticker,
} from '../../src/redux/features/attachments/stickerThunks';
import { selectFile } from '../../src/redux/features/files/filesSelectors';
import {
  clearCache,
  download,
  fetchStorageUse,
  markOpened,
} from '../../src/redux/features/files/filesThunks';
import { openChat } from '../../src/redux/features/history/historyThunks';
import {
  deleteMessage,
  retrySend,
  sendDraft,
} from '../../src/redux/features/history/messageThunks';
import {
  endSecretChat,
  setTimer,
} from '../../src/redux/features/secretChats/secretChatsThunks';
import {
  recordingAsked,
  recordingEnded,
} from '../../src/redux/features/sound/recordingSlice';
import { eventually } from '../support/eventually';
import { RECORDED } from '../support/memoryMedia';
import { withRealNetwork } from '../support/realNetwork';
import { picture, randomDocument, recording } from '../support/sampleFiles';
import {
  addPair,
  expectBarrier,
  read,
  secretPair,
  signInAs,
} from '../support/secretPair';

const network = withRealNetwork();
const MEGABYTE = 1024 * 1024;
const photo = async () => ({
  kind: 'photo',
  name: 'IMG.HEIC',
  bytes: await picture(900, 600).png().toBuffer(),
});

beforeAll(async () => {
  for (const set of Object.values(await drawStickers()))
    await network.server.addStickerSet(set);
});
afterEach(() => network.server.setLatency(0));

/** An app with one chat open. */
function inChat(app, chatId) {
  app.dispatch(openChat(chatId));
  const withMedia = () =>
    app.messages(chatId).filter(each => each.content.media);
  return {
    ...app,
    chatId,
    async send(files, text = '') {
      await app.dispatch(attach(chatId, files));
      return app.dispatch(sendComposed(chatId, { text }));
    },
    expectMessages: (count, sendState = 'sent') =>
      eventually(() => {
        expect(withMedia().map(each => each.sendState)).toEqual(
          Array(count).fill(sendState),
        );
        return withMedia();
      }),
    pathOf: ({ content }) => app.dispatch(download(content.media.file)),
    async expectBytes(message, bytes) {
      expect(readFileSync(await this.pathOf(message)).equals(bytes)).toBe(true);
    },
    failures: () => app.state().toasts.shown.map(toast => toast.failure),
  };
}

const CHATS = {
  async ordinary() {
    const [ann, ben] = await Promise.all(
      (await addPair(network)).map(user => signInAs(network, user)),
    );
    return [inChat(ann, ben.id), inChat(ben, ann.id)];
  },
  async secret() {
    const { ann, ben, chatId } = await secretPair(network);
    await expectBarrier(ben, chatId, undefined);
    return [inChat(ann, chatId), inChat(ben, chatId)];
  },
};

async function relaunch(app) {
  const again = network.launch(app);
  await again.expectStep({ name: 'ready' });
  await again.dispatch((_dispatch, _, services) =>
    services.network.loadChat(app.chatId),
  );
  return inChat(again, app.chatId);
}

async function failToSend(app, file, caption) {
  await network.server.refuseNext({
    phone: app.phone,
    method: 'upload.saveFilePart',
    code: 400,
    text: 'FILE_PARTS_INVALID',
  });
  await app.send([file], caption);
  return app.expectMessages(1, 'failed');
}

describe.each(Object.keys(CHATS))('in the %s chat', type => {
  test('a photo, a video, a GIF and documents arrive with their caption', async () => {
    const [ann, ben] = await CHATS[type]();
    const files = [
      await photo(),
      {
        kind: 'video',
        name: 'geese.mp4',
        bytes: recording('flight.mp4'),
        width: 480,
        height: 480,
        seconds: 3.96,
      },
      {
        kind: 'gif',
        name: 'wave.gif',
        bytes: await picture(40, 30).gif().toBuffer(),
        width: 40,
        height: 30,
      },
      randomDocument(`${type} survey.pdf`, 3 * MEGABYTE),
      randomDocument('unchanged.jpg'),
    ];
    await ann.send(files, 'from Saturday');
    const received = await ben.expectMessages(5);
    expect(received.map(each => each.content)).toMatchObject([
      {
        text: 'from Saturday',
        media: {
          kind: 'photo',
          width: 900,
          height: 600,
          placeholder: expect.anything(),
        },
      },
      { text: '', media: { kind: 'video', width: 480, seconds: 4 } },
      { media: { kind: 'gif', width: 40 } },
      {
        media: {
          kind: 'document',
          name: files[3].name,
          mime: 'application/pdf',
        },
      },
      { media: { kind: 'document', name: 'unchanged.jpg' } },
    ]);
    expect(received[1].albumId).toBe(received[0].albumId ?? 'an album');
    for (const index of [1, 2, 3, 4])
      await ben.expectBytes(received[index], files[index].bytes);

    const [sentPhoto] = await ann.expectMessages(5);
    await ben.expectBytes(
      received[0],
      readFileSync(await ann.pathOf(sentPhoto)),
    );
    expect(await network.server.countCalls(ann.phone, 'upload.getFile')).toBe(
      0,
    );
    expect(ann.staged.size).toBe(0);
    expect(await network.server.hasSeen(files[3].name)).toBe(
      type === 'ordinary',
    );
  });

  test('a voice note arrives with its length and waveform, and is marked once it is heard', async () => {
    const [ann, ben] = await CHATS[type]();
    await ann.dispatch(sendDraft(ann.chatId, { text: 'listen' }));
    await read(ann, ann.chatId, 'listen');
    ann.dispatch(recordingAsked({ chatId: ann.chatId }));
    await sleep(1100);
    [0.1, 0.4].forEach(level => ann.sound.hear(level));
    ann.dispatch(recordingEnded({ chatId: ann.chatId, ending: 'send' }));

    const [note] = await ben.expectMessages(1);
    const [sent] = await ann.expectMessages(1);
    expect(note.content.media).toMatchObject({
      kind: 'voice',
      seconds: sent.content.media.seconds || 'a length',
      waveform: [...Array(50).fill(8), ...Array(50).fill(31)],
    });
    await ben.expectBytes(note, RECORDED);
    expect(sent.isOpened).toBe(false);
    ben.dispatch(markOpened(note, 'start'));
    await eventually(() =>
      expect(ann.messages(ann.chatId).at(-1).isOpened).toBe(true),
    );
  });

  test('still and animated stickers arrive', async () => {
    const [ann, ben] = await CHATS[type]();
    for (const set of (await ann.dispatch(fetchStickerShelf())).sets) {
      const [sticker] = await ann.dispatch(fetchStickers(set.id));
      await ann.dispatch(sendSticker(ann.chatId, sticker));
    }
    const [still, moving] = await ben.expectMessages(2);
    expect(still.content.media).toMatchObject({
      emoji: '🐦',
      format: 'picture',
    });
    expect(readFileSync(await ben.pathOf(still), 'latin1')).toMatch(
      /^RIFF.{4}WEBP/s,
    );
    const file = {
      ...moving.content.media.file,
      path: await ben.pathOf(moving),
    };
    expect(await ben.dispatch(fetchAnimation(file))).toMatchObject({
      w: 512,
      fr: 60,
    });
  });

  test('a lone emoji is animated, unless fetching it would give a secret away', async () => {
    const [ann, ben] = await CHATS[type]();
    const ordinary = type === 'secret' ? inChat(ben, ann.id) : ben;
    for (const chatId of new Set([ann.chatId, ben.id]))
      await ann.dispatch(sendDraft(chatId, { text: '🌞' }));
    await ordinary.expectMessages(1);
    await read(ben, ben.chatId, '🌞');
    await ben.expectMessages(type === 'secret' ? 0 : 1);
  });

  test('a photo that was sent offline goes after a restart, and can be forwarded', async () => {
    const [ann, ben] = await CHATS[type]();
    ann.device.setConnectivity('none');
    await ann.send([await photo()]);
    await ann.expectMessages(1, 'pending');
    const again = await relaunch(ann);
    const [received] = await ben.expectMessages(1);

    const saved = inChat(
      again,
      await again.dispatch((_, __, { network: client }) =>
        client.findChatWith(ann.id),
      ),
    );
    await saved.send([await photo()]);
    const [original] = await saved.expectMessages(1);
    await again.dispatch((_, __, { network: client }) =>
      client.forwardMessage(original, ann.chatId),
    );
    const [, forwarded] = await ben.expectMessages(2);
    await ben.expectBytes(forwarded, readFileSync(await ben.pathOf(received)));
  });

  test('a refused upload shows the server’s words, and Retry sends it once', async () => {
    const [ann, ben] = await CHATS[type]();
    const file = randomDocument('big.zip');
    const [failed] = await failToSend(ann, file, 'here');
    expect(failed.sendFailure).toMatchObject({
      detail: 'FILE_PARTS_INVALID',
      canRetry: true,
    });

    await ben.dispatch(sendDraft(ben.chatId, { text: 'well?' }));
    await read(ann, ann.chatId, 'well?');
    await ann.dispatch(clearCache());
    await Promise.all([
      ann.dispatch(retrySend(failed)),
      ann.dispatch(retrySend(failed)),
    ]);
    await ann.expectMessages(1);
    const [received] = await ben.expectMessages(1);
    expect(received.content).toMatchObject({
      text: 'here',
      media: { name: 'big.zip' },
    });
    await ben.expectBytes(received, file.bytes);
  });

  test('Clear cache keeps the file of a send that failed before a restart', async () => {
    const [ann, ben] = await CHATS[type]();
    const file = randomDocument('big.zip');
    await failToSend(ann, file);
    await ben.dispatch(sendDraft(ben.chatId, { text: 'well?' }));
    await read(ann, ann.chatId, 'well?');

    const again = await relaunch(ann);
    await again.dispatch(clearCache());
    const [failed] = await again.expectMessages(1, 'failed');
    await again.dispatch(retrySend(failed));
    await ben.expectBytes((await ben.expectMessages(1))[0], file.bytes);
  });
});

test('empty, unreadable and oversized files are named, and the others still go', async () => {
  const [ann, ben] = await CHATS.ordinary();
  const names = [
    '../../td.binlog',
    '50% #1?.txt',
    'ünï 🐦',
    '.profile',
    `${'long'.repeat(80)}.txt`,
  ];
  const good = names.map(name => randomDocument(name));
  await ann.send([
    randomDocument('empty.txt', 0),
    { ...randomDocument('broken.jpg'), kind: 'photo' },
    { ...randomDocument('disk.img'), size: 5000 * MEGABYTE },
    ...good,
  ]);
  expect(ann.failures()).toEqual([
    { reason: 'emptyFile', subject: 'empty.txt' },
    { reason: 'unreadableFile', subject: 'broken.jpg' },
    { reason: 'fileTooBig', subject: 'disk.img' },
  ]);
  const received = await ben.expectMessages(names.length);
  expect(received.map(each => each.content.media.name)).toEqual([
    '.._.._td.binlog',
    ...names.slice(1, -1),
    `${'long'.repeat(80).slice(0, 251)}.txt`,
  ]);
  for (const [app, messages] of [
    [ben, received],
    [ann, await ann.expectMessages(names.length)],
  ]) {
    for (const [index, message] of messages.entries()) {
      expect(await app.pathOf(message)).toMatch(
        new RegExp(`/${app.deviceId}/documents/[^/]+$`),
      );
      await app.expectBytes(message, good[index].bytes);
    }
  }
  expect(ann.staged.size).toBe(0);
});

test.each(Object.keys(CHATS))(
  'in the %s chat, an upload outlasts an outage and a restart, and a cancelled one never arrives',
  async type => {
    const [ann, ben] = await CHATS[type]();
    const [kept, dropped] = ['kept', 'dropped'].map(name =>
      randomDocument(name, 12 * MEGABYTE),
    );
    await network.server.setLatency(100);
    await ann.send([kept]);
    await ann.send([dropped]);
    const [first, second] = await ann.expectMessages(2, 'pending');
    await eventually(() =>
      expect(
        selectFile(ann.state(), first.content.media.file).uploadedSize,
      ).toBeGreaterThan(0),
    );
    await network.server.setOutage(true);
    await ann.dispatch(deleteMessage(second, true));
    await ann.expectMessages(1, 'pending');
    await ann.dispatch(
      attach(ann.chatId, [randomDocument('left in the tray')]),
    );

    const again = await relaunch(ann);
    await network.server.setLatency(0);
    await network.server.setOutage(false);
    await again.expectMessages(1);
    await ben.expectBytes((await ben.expectMessages(1))[0], kept.bytes);
    expect(ann.staged.size).toBe(0);
  },
);

test('files that a chat refuses go back to the tray with their caption', async () => {
  const [ann] = await CHATS.secret();
  await ann.dispatch(endSecretChat(ann.chatId));
  await expectBarrier(ann, ann.chatId, 'secretClosed');
  expect(await ann.send([randomDocument('plan.pdf')], 'the plan')).toEqual({
    failure: { reason: 'writeForbidden' },
    unsent: { text: 'the plan' },
  });
  expect(selectTray(ann.state(), ann.chatId).uploads).toMatchObject([
    { name: 'plan.pdf' },
  ]);
});

test('a staged file that has vanished fails its message', async () => {
  const [ann] = await CHATS.ordinary();
  await ann.dispatch(attach(ann.chatId, [randomDocument('plan.pdf')]));
  ann.staged.clear();
  await ann.send([]);
  expect(await ann.expectMessages(1, 'failed')).toMatchObject([
    { sendFailure: { reason: 'fileGone' } },
  ]);
});

test('clearing the cache frees the space, and sent files can be fetched again', async () => {
  const [ann] = await CHATS.ordinary();
  const file = randomDocument('plan.pdf', MEGABYTE);
  await ann.send([file, await photo()]);
  async function expectRefetch(app) {
    const [document, sentPhoto] = await app.expectMessages(2);
    expect((await app.dispatch(fetchStorageUse())).media).toBeGreaterThan(
      MEGABYTE,
    );
    await app.dispatch(clearCache());
    expect((await app.dispatch(fetchStorageUse())).media).toBe(0);
    await eventually(() =>
      expect(
        selectFile(app.state(), document.content.media.file).path,
      ).toBeUndefined(),
    );
    await app.expectBytes(document, file.bytes);
    expect(readFileSync(await app.pathOf(sentPhoto), 'hex')).toMatch(/^ffd8/);
  }
  await expectRefetch(ann);
  await expectRefetch(await relaunch(ann));
});

test('a timed photo waits to be opened, then leaves no file on either device', async () => {
  const [ann, ben] = await CHATS.secret();
  await ann.dispatch(setTimer(ann.chatId, 2));
  await eventually(() => expect(ben.messages(ben.chatId)).toHaveLength(1));
  await ann.send([await photo()], 'quick');
  const [[sent], [received]] = [
    await ann.expectMessages(1),
    await ben.expectMessages(1),
  ];
  const paths = [await ann.pathOf(sent), await ben.pathOf(received)];
  for (const [app, { content }] of [
    [ann, sent],
    [ben, received],
  ])
    paths.push(await app.dispatch(download(content.media.placeholder)));
  await read(ben, ben.chatId, 'quick');
  await sleep(2500);
  expect(await ben.expectMessages(1)).toMatchObject([
    { content: { media: { cover: 'timed' } } },
  ]);
  expect(paths.filter(existsSync)).toHaveLength(4);

  ben.dispatch(markOpened(received, 'start'));
  for (const app of [ben, ann])
    await eventually(() =>
      expect(app.messages(app.chatId).at(-1).timer.endsAt).toBeDefined(),
    );
  for (const app of [ben, ann]) await app.expectMessages(0);
  await eventually(() => expect(paths.filter(existsSync)).toEqual([]));
});
