import { td } from './schema';

export const ME = 5_000_000_001;
export const FRIEND = 5_000_000_002;
export const SECRET = -2_000_000_000_000 + 5;

/** Each part is plain text, or `[text, entity type, its fields]`. */
export function formatted(...parts) {
  const whole = { text: '', entities: [] };
  for (const [text, kind, fields] of parts.map(part => [part].flat())) {
    if (kind)
      whole.entities.push(
        td('textEntity', {
          offset: whole.text.length,
          length: text.length,
          type: td(`textEntityType${kind}`, fields),
        }),
      );
    whole.text += text;
  }
  return td('formattedText', whole);
}

export const textContent = (...parts) =>
  td('messageText', { text: formatted(...parts) });

export const message = (id, fields) =>
  td('message', {
    id,
    chat_id: FRIEND,
    sender_id: td('messageSenderUser', { user_id: FRIEND }),
    can_be_saved: true,
    date: 1_790_000_000 + id,
    content: textContent(`message ${id}`),
    ...fields,
  });

export const position = (order, fields) =>
  td('chatPosition', { list: td('chatListMain'), order, ...fields });

export const newChat = (id, order, fields) =>
  td('updateNewChat', {
    chat: td('chat', {
      id,
      title: `chat ${id}`,
      type: td('chatTypePrivate', { user_id: id }),
      positions: [position(order)],
      ...fields,
    }),
  });

/** The state of a secret chat with Wren, then the chat itself. */
export const secretChat = state => [
  td('updateSecretChat', {
    secret_chat: td('secretChat', {
      id: 5,
      state: td(`secretChatState${state}`),
    }),
  }),
  newChat(SECRET, '9', {
    title: 'Wren',
    type: td('chatTypeSecret', { secret_chat_id: 5, user_id: FRIEND }),
  }),
];

export const notification = (id, messageFields, fields) =>
  td('notification', {
    id,
    date: 1_790_000_000 + id,
    type: td('notificationTypeNewMessage', {
      message: message(id, messageFields),
      show_preview: true,
      ...fields,
    }),
  });

export const alertUpdate = (chat_id, added_notifications, fields) =>
  td('updateNotificationGroup', {
    notification_group_id: 1,
    type: td('notificationGroupTypeMessages'),
    chat_id,
    notification_sound_id: '-1',
    added_notifications,
    ...fields,
  });

export const authState = (name, fields) =>
  td('updateAuthorizationState', {
    authorization_state: td(`authorizationState${name}`, fields),
  });

export const draftUpdate = (chat_id, text, order = '1') =>
  td('updateChatDraftMessage', {
    chat_id,
    positions: [position(order)],
    draft_message: text
      ? td('draftMessage', {
          content: td('draftMessageContentText', { text: formatted(text) }),
        })
      : undefined,
  });

/** Messages `from` to `to` as a page of history, newest first. */
export const page = (from, to) =>
  td('messages', {
    messages: range(from, to)
      .reverse()
      .map(id => message(id)),
  });

export const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
