import { pinnedMessageId } from '../views/dialogs';
import {
  botInfoView,
  fullPhotoView,
  notifySettingsView,
  userView,
} from '../views/peers';
import type { Handlers } from './handlers';

export const users: Handlers = {
  'users.getUsers': ({ id }, { world, me }) =>
    id.map(input => userView(world.user(input, me), me)),

  'users.getFullUser'({ id }, { world, me }) {
    const user = world.user(id, me);
    const chat = world.privateChat(me, user);
    return {
      _: 'users.userFull',
      users: [userView(user, me)],
      fullUser: {
        _: 'userFull',
        id: user.id,
        settings: { _: 'peerSettings' },
        notifySettings: notifySettingsView(chat, me),
        canPinMessage: true,
        pinnedMsgId: pinnedMessageId(chat, me),
        about: user.about,
        profilePhoto: fullPhotoView(user.photo),
        blocked: me.blocked.has(user),
        botInfo: botInfoView(user),
      },
    };
  },

  'contacts.getContacts': (_, { me }) => ({
    _: 'contacts.contacts',
    contacts: [...me.contacts].map(user => ({ _: 'contact', userId: user.id })),
    users: [...me.contacts].map(user => userView(user, me)),
  }),

  'contacts.importContacts'({ contacts }, { world, me }) {
    const found = contacts.flatMap(({ phone, clientId }) => {
      const user = world.userByPhone(phone);
      return user ? { user, clientId } : [];
    });
    for (const { user } of found) me.contacts.add(user);
    return {
      _: 'contacts.importedContacts',
      users: found.map(({ user }) => userView(user, me)),
      imported: found.map(({ user, clientId }) => ({
        _: 'importedContact',
        userId: user.id,
        clientId,
      })),
    };
  },
};
