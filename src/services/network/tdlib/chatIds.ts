// TDLib makes a chat's id from the id of its supergroup or secret chat.
const SUPERGROUP_BASE = -1_000_000_000_000;
const SECRET_BASE = -2_000_000_000_000;

export const chatOfSupergroup = (id: number) => SUPERGROUP_BASE - id;
export const chatOfSecret = (id: number) => SECRET_BASE + id;
export const secretOfChat = (chatId: number) => chatId - SECRET_BASE;

export const isSecretChat = (chatId: number) =>
  Math.abs(secretOfChat(chatId)) <= 2 ** 31;
