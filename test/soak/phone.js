// One account on the compiled module, in a process that can be killed.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { selectChat } from '../../src/redux/features/chats/chatsSelectors';
import { moreChatsWanted } from '../../src/redux/features/chats/chatsSlice';
import {
  openChat,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import { nativeTransport } from '../../src/services/network/nativeTransport';
import { eventually } from '../support/eventually';
import { startModule } from '../support/nativeModule';

export class Phone {
  /** Each is `{ id, serverId }`. */
  chats = [];
  connectivity = 'wifi';

  constructor(network, user) {
    Object.assign(this, { network, user });
  }

  async start() {
    const { network, app: earlier } = this;
    const { directory } = await network.server.surroundings();
    const path = join(directory, `soak-${this.user.id}`);
    this.module = await startModule(network.host);
    this.app = network.launch(
      {
        secrets: earlier?.secrets,
        preferences: earlier?.preferences,
        connectivity: this.connectivity,
        folder: {
          exists: async () => existsSync(path),
          create: async () => path,
        },
      },
      nativeTransport(this.module.tdlib),
    );
    if (!earlier) await network.signIn(this.user, this.app);
    await this.app.expectStep({ name: 'ready' });
    this.app.dispatch(moreChatsWanted('main'));
    for (const chat of this.chats) {
      await eventually(() => expect(this.recordOf(chat)).toBeDefined());
      this.app.dispatch(openChat(chat.id));
    }
  }

  recordOf({ id }) {
    return selectChat(this.app.state(), id);
  }

  connect(connectivity) {
    this.connectivity = connectivity;
    this.app.device.setConnectivity(connectivity);
  }

  /** Pages to one end of a chat as a reader would. Gives every text met, by id. */
  async scroll({ id: chatId }, more) {
    const met = new Map();
    await eventually(() => {
      const held = this.app.messages(chatId);
      for (const { id, content } of held) met.set(id, content.text);
      const isMore = this.app.state().history[chatId][more];
      const edge = held.at(more === 'hasOlder' ? 0 : -1)?.id;
      if (edge)
        this.app.dispatch(
          reportVisible(chatId, { oldest: edge, newest: edge }),
        );
      expect(isMore).toBe(false);
    });
    return [...met].sort(([a], [b]) => a - b).map(([, text]) => text);
  }
}
