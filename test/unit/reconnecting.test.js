import {
  createGroup,
  joinChat,
} from '../../src/redux/features/discovery/discoveryThunks';
import { startSecretChat } from '../../src/redux/features/secretChats/secretChatsThunks';
import { FRIEND } from '../support/factories';
import { td } from '../support/schema';
import { startSignedIn } from '../support/scriptedApp';

jest.useFakeTimers();

const connection = name =>
  td('updateConnectionState', { state: td(`connectionState${name}`) });

async function reconnectingFor(ms, work) {
  const app = await startSignedIn();
  await app.feed(connection('Connecting'));
  const outcome = app.dispatch(work).catch(() => false);
  await jest.advanceTimersByTimeAsync(ms);
  await app.feed(connection('Ready'));
  await jest.advanceTimersByTimeAsync(100);
  return { ...app, outcome };
}

describe.each([
  ['joinChat', joinChat(-5)],
  ['createNewBasicGroupChat', createGroup('Lunch', [FRIEND])],
  ['createNewSecretChat', startSecretChat(FRIEND)],
])('%s', (request, work) => {
  test('waits out a short reconnection', async () => {
    expect((await reconnectingFor(2000, work)).requests(request)).toHaveLength(
      1,
    );
  });

  test('is refused after a long one, and not done later', async () => {
    const app = await reconnectingFor(12_000, work);
    expect([app.requests(request), await app.outcome]).toEqual([[], false]);
  });
});
