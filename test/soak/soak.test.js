import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { showLatest } from '../../src/redux/features/history/historyThunks';
import { eventually } from '../support/eventually';
import { withRealNetwork } from '../support/realNetwork';
import { FAULTS, USES, expectDraftsKept } from './actions';
import { Ledger } from './ledger';
import { Phone } from './phone';

const ACTIONS = Number(process.env.SOAK_ACTIONS ?? 500);
const FAULT_EVERY = 40;
const CHECK_EVERY = 250;
/** Lets most sends reach the server between faults. */
const PACE_MS = 15;
const SUPERGROUP_IDS = -1e12;

const network = withRealNetwork();
const ledger = new Ledger();
const phones = [];
afterAll(() => Promise.all(phones.map(phone => phone.module?.stop())));

async function addChat(kind, members, idFor) {
  const ids = members.map(phone => phone.user.id);
  const serverId = await network.server.addChat({
    kind,
    title: kind,
    members: ids,
    messages: [{ from: ids[0], text: 'hello' }],
  });
  for (const [index, phone] of members.entries())
    phone.chats.push({ serverId, id: idFor?.(serverId) ?? ids[1 - index] });
}

async function startPhones() {
  while (phones.length < 3)
    phones.push(new Phone(network, await network.addUser()));
  for (const left of phones)
    await addChat(
      'private',
      phones.filter(phone => phone !== left),
    );
  await addChat('group', phones, id => -id);
  await addChat('supergroup', phones, id => SUPERGROUP_IDS - id);
  await Promise.all(phones.map(phone => phone.start()));
}

const inEveryChat = work =>
  Promise.all(
    phones.flatMap(phone => phone.chats.map(chat => work(phone, chat))),
  );
const onServer = (phone, chat) =>
  network.server.texts(chat.serverId, phone.user.id);

/** Ends every fault, and waits for each open chat to catch up. */
async function expectAgreement() {
  await network.server.setOutage(false);
  for (const phone of phones) phone.connect('wifi');
  await inEveryChat((phone, chat) =>
    eventually(async () =>
      expect(
        ledger.faultsIn(chat.serverId, await onServer(phone, chat)),
      ).toEqual([]),
    ),
  );
  await inEveryChat((phone, chat) =>
    eventually(async () => {
      await phone.scroll(chat, 'hasNewer');
      const texts = await onServer(phone, chat);
      const held = phone.app.texts(chat.id);
      expect(held).toEqual(texts.slice(-held.length));
      expect(phone.recordOf(chat).lastMessage).toMatchObject({
        content: { text: texts.at(-1) },
        sendState: 'sent',
      });
    }),
  );
  for (const phone of phones) {
    expectDraftsKept(phone, ledger);
    expect(phone.app.state().auth.hasLostCache).toBe(false);
  }
}

test(
  `${ACTIONS} actions among faults lose, double and reorder nothing`,
  async () => {
    await startPhones();
    const [rolls] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), 1);
    const pick = choices => choices[rolls.next().value % choices.length];
    const uses = Object.values(USES).flatMap(([weight, use]) =>
      Array(weight).fill(use),
    );
    const faults = [];

    for (let number = 1; number <= ACTIONS; number++) {
      // Drawn without replacement, so that a short run meets them all.
      if (faults.length === 0) faults.push(...Object.values(FAULTS));
      const [act] =
        number % FAULT_EVERY
          ? [pick(uses)]
          : faults.splice(pick([...faults.keys()]), 1);
      const phone = pick(phones);
      await act({
        phone,
        chat: pick(phone.chats),
        server: network.server,
        ledger,
        number,
        pick,
      });
      await sleep(PACE_MS);
      if (number % CHECK_EVERY === 0 || number === ACTIONS)
        await expectAgreement();
    }

    await inEveryChat((phone, chat) =>
      eventually(async () => {
        phone.app.dispatch(showLatest(chat.id));
        expect(await phone.scroll(chat, 'hasOlder')).toEqual(
          await onServer(phone, chat),
        );
      }),
    );
  },
  120_000 + ACTIONS * 200,
);
