import { now } from '../../test/loopback/clock';
import type { Profile } from '../../test/loopback/model';
import type { LoopbackHost } from '../../test/tdlib/host';
import type { Account } from '../routes';
import { conversations } from './conversations';
import { jpegOf, seedMedia } from './media';
import { STRANGERS, people, type Person } from './people';
import { unjoined } from './unjoined';

/** The people and chats that have a photo. */
const PICTURED = ['Estuary Notes', 'theo', 'Sightings', 'jonas', 'camille'];

/** Fills the loopback server and returns the accounts that can sign in. */
export async function seedWorld(server: LoopbackHost['server']) {
  const files = await seedMedia(server);
  const photoOf = async (name = '') =>
    PICTURED.includes(name)
      ? server.addAvatar(await jpegOf(PICTURED.indexOf(name), 160, 160))
      : undefined;
  const ids: Record<string, number> = {};
  const accounts: Account[] = [];
  for (const [person, profile] of Object.entries<Profile>(people)) {
    const userId = (ids[person] = await server.addUser({
      ...profile,
      photo: await photoOf(person),
      status: profile.phone
        ? { _: 'userStatusOffline', wasOnline: now() - 480 }
        : undefined,
    }));
    const { phone, firstName, lastName, password } = profile;
    if (phone && !STRANGERS.includes(person))
      accounts.push({
        phone,
        name: `${firstName} ${lastName}`,
        userId,
        password,
      });
  }
  await server.makeContacts(accounts.map(account => account.userId));

  const idsOf = (group: Person[] = []) => group.map(person => ids[person]);
  for (const { lines, members, pinnedBy, unread = [], ...names } of [
    ...conversations,
    ...unjoined,
  ]) {
    await server.addChat({
      ...names,
      photo: await photoOf(names.title),
      members: idsOf(members),
      pinnedBy: idsOf(pinnedBy),
      unread: Object.fromEntries(
        unread.map(([person, count]) => [ids[person], count]),
      ),
      messages: lines.map(([minutesAgo, person, content]) => ({
        from: ids[person],
        date: now() - minutesAgo * 60,
        ...(typeof content === 'string'
          ? { text: content }
          : { ...content, file: content.fileName && files[content.fileName] }),
      })),
    });
  }
  return accounts;
}
