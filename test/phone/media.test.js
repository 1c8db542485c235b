import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { withPhoneModules } from '../support/phoneModules';
import '../../src/bootstrap/polyfills';
import App from '../../App';
import { createPhoneServices } from '../../src/bootstrap/phoneServices';
import { startApp } from '../../src/bootstrap/startApp';
import { download } from '../../src/redux/features/files/filesThunks';
import { openChat } from '../../src/redux/features/history/historyThunks';
import { eventually } from '../support/eventually';
import { RECORDED } from '../support/memoryMedia';
import { providedFiles } from '../support/nativeMedia';
import { addAnn, button, press } from '../support/phoneUser';
import { withRealNetwork } from '../support/realNetwork';
import {
  UPRIGHT,
  inspectPhoto,
  picture,
  recording,
  turnedPhoto,
  turnedVideo,
} from '../support/sampleFiles';

const network = withRealNetwork();
const { onDisk, sound } = withPhoneModules(network);
const {
  ImagePicker,
  RNCCameraRoll,
  RNDocumentPicker,
  RNDocumentViewer,
  RNPermissions,
  RNShare,
} = NativeModules;
const isIos = Platform.OS === 'ios';

const staged = () => readdirSync(onDisk('Documents/tdlib/staging'));
const lastCallOf = method => eventually(() => [...method.mock.lastCall]);
const bytesAt = uri => readFileSync(fileURLToPath(uri));

function place(path, bytes) {
  mkdirSync(dirname(onDisk(path)), { recursive: true });
  writeFileSync(onDisk(path), bytes);
  return `file://${encodeURI(path)}`;
}

async function openChatWithBen() {
  await render(<App store={startApp(createPhoneServices())} />);
  const ann = await addAnn(network);
  await ann.signIn();
  await press(/Ben/);
  const ben = await network.signIn(ann.ben);
  ben.dispatch(openChat(ann.id));
  return {
    async benSends({ bytes, ...seed }) {
      await ann.receive('', {
        file: await network.server.addFile({
          ...seed,
          bytes: bytes.toString('base64'),
        }),
      });
    },
    /** The media that Ben has been sent, each with its bytes. */
    async expectAtBen(count) {
      await eventually(() =>
        expect(ben.messages(ann.id)).toHaveLength(count + 1),
      );
      return Promise.all(
        ben
          .messages(ann.id)
          .slice(1)
          .map(async ({ content: { media } }) => ({
            ...media,
            bytes: readFileSync(await ben.dispatch(download(media.file))),
          })),
      );
    },
  };
}

test('R33, R34: picked files reach the other account whatever their address, and only the user’s originals remain', async () => {
  const { expectAtBen } = await openChatWithBen();
  const copy = name => `/phone/caches/rn_image_picker_lib_temp_${name}`;
  const video = recording('flight.mp4');
  const assets = [
    {
      type: 'image/jpeg',
      uri: place(copy('a b.jpg'), await turnedPhoto()),
      width: 4000,
      height: 3000,
    },
    {
      type: 'image/png',
      uri: place(copy('small.png'), await picture(300, 200).png().toBuffer()),
    },
    {
      type: 'video/mp4',
      uri: place(copy('c.mp4'), video),
      fileName: 'geese.mp4',
      duration: 3.96,
    },
  ];
  ImagePicker.launchImageLibrary.mockImplementation((_, done) => {
    place(copy('stray.mp4'), video);
    done({ assets });
  });
  const provided = 'content://documents/primary%3ANotes%2Fplan';
  providedFiles.set(provided, 'provided');
  RNDocumentPicker.pick.mockResolvedValue([
    { uri: provided, name: '../plan.txt', size: null },
    {
      uri: place('/phone/tmp/Inbox/100% sure.txt', 'imported'),
      name: '100% sure.txt',
    },
    {
      uri: place('/phone/card/my notes.txt', 'original'),
      name: 'my notes.txt',
    },
  ]);

  await press('Attach', 'Photo or video');
  await button('Remove geese.mp4');
  await press('Attach', 'File');
  await button('Remove my notes.txt');
  await press('Send');

  const [turned, small, sentVideo, ...documents] = await expectAtBen(6);
  expect(await inspectPhoto(turned.bytes)).toEqual(UPRIGHT);
  expect([turned, small]).toMatchObject([
    { width: 1920, height: 2560 },
    { width: 300, height: 200 },
  ]);
  expect(sentVideo.bytes.equals(video)).toBe(true);
  expect(documents.map(({ name, bytes }) => `${name}: ${bytes}`)).toEqual([
    '.._plan.txt: provided',
    '100% sure.txt: imported',
    'my notes.txt: original',
  ]);
  const scratch = ['/phone/caches', '/phone/tmp/Inbox'].flatMap(path =>
    readdirSync(onDisk(path)),
  );
  expect([...staged(), ...scratch]).toEqual([]);
  expect(existsSync(onDisk('/phone/card/my notes.txt'))).toBe(true);
  expect(RNPermissions.request).not.toHaveBeenCalled();
  expect(RNDocumentPicker.pick.mock.lastCall[0].type).toEqual([
    isIos ? 'public.data' : '*/*',
  ]);
});

test('a video that was filmed upright is sent as an upright one', async () => {
  const { expectAtBen } = await openChatWithBen();
  const asset = (name, bytes, [width, height]) => ({
    type: 'video/mp4',
    uri: place(`/phone/caches/${name}`, bytes),
    fileName: name,
    fileSize: bytes.length,
    width,
    height,
  });
  const assets = [
    asset('tall.mov', turnedVideo(), isIos ? [32, 18] : [18, 32]),
    asset('wide.mp4', recording('flight.mp4'), [32, 18]),
  ];
  ImagePicker.launchImageLibrary.mockImplementation((_, done) =>
    done({ assets }),
  );
  await press('Attach', 'Photo or video');
  await button('Remove wide.mp4');
  await press('Send');
  expect(await expectAtBen(2)).toMatchObject([
    { width: 18, height: 32 },
    { width: 32, height: 18 },
  ]);
});

test('a photo is saved and shared, and a document opens in another app', async () => {
  const { benSends } = await openChatWithBen();
  const bytes = await picture(200, 100).jpeg().toBuffer();
  await benSends({
    kind: 'document',
    bytes,
    fileName: '../50% #1.pdf',
    mimeType: 'application/pdf',
  });
  await press(/50% #1/);
  const [opened, access, mime] = await lastCallOf(
    RNDocumentViewer.viewDocument,
  );
  expect([bytesAt(opened), access, mime]).toEqual([
    bytes,
    'read',
    'application/pdf',
  ]);

  await benSends({ kind: 'photo', bytes });
  await press('Photo', 'Save');
  await screen.findByText('Saved to your photos');
  const [saved, { type }] = RNCCameraRoll.saveToCameraRoll.mock.lastCall;
  expect([bytesAt(saved), type]).toEqual([bytes, 'photo']);
  expect(RNPermissions.request.mock.calls.flat()).toEqual(
    isIos ? ['ios.permission.PHOTO_LIBRARY'] : [],
  );
  await press('Share');
  const [shared] = await lastCallOf(RNShare.open);
  expect(bytesAt(shared.url ?? shared.urls[0])).toEqual(bytes);
  expect(screen.queryByText(/didn’t work/)).toBeNull();
});

test('a note is recorded as M4A, and an Ogg one is given to iOS as CAF', async () => {
  const { benSends, expectAtBen } = await openChatWithBen();
  await sleep(500);
  await fireEvent(await button('Record voice note'), 'accessibilityTap');
  await screen.findByText('0:01');
  const [onLevel] = sound.addRecordBackListener.mock.lastCall;
  for (const currentMetering of [-160, -26, -20]) onLevel({ currentMetering });
  await press('Send');
  const [note] = await expectAtBen(1);
  expect([note.bytes, new Set(note.waveform)]).toEqual([
    RECORDED,
    new Set([0, 16, 31]),
  ]);
  expect(sound.startRecorder.mock.lastCall[0]).toMatch(/staging\/[\w-]+\.m4a$/);

  await benSends({
    kind: 'voice',
    bytes: recording('call.ogg'),
    mimeType: 'audio/ogg',
    duration: 7,
  });
  await screen.findByText('0:07');
  await fireEvent.press(screen.getAllByLabelText('Play')[0]);
  await lastCallOf(sound.startPlayer);
  const played = await sound.startPlayer.mock.results[0].value;
  expect(played.toString('latin1', 0, 4)).toBe(isIos ? 'caff' : 'OggS');
  sound.addPlaybackEndListener.mock.lastCall[0]();
  await eventually(() => expect(staged()).toEqual([]));
});
