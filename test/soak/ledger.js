// What the people have done, kept apart from both the app and the server.

/** TDLib answers before it writes to disk, so a kill can take what is younger than this. */
export const UNWRITTEN_MS = 500;

export class Ledger {
  /** Message `n` has the text `m<n>`, and more words once it is edited. */
  sends = [];
  /** By a phone's own record of the chat. */
  drafts = new Map();

  newSend(phone, chat) {
    const send = { phone, chat, text: `m${this.sends.length}` };
    this.sends.push(send);
    return send;
  }

  sendOf(text) {
    return this.sends[parseInt(text.slice(1), 10)];
  }

  noteKill(phone) {
    const entries = [
      ...this.sends.filter(send => send.phone === phone),
      ...phone.chats.flatMap(chat => this.drafts.get(chat) ?? []),
    ];
    for (const entry of entries)
      entry.mayBeGone ||= !(Date.now() - entry.acceptedAt > UNWRITTEN_MS);
  }

  faultsIn(serverId, texts) {
    const found = texts.map(text => this.sendOf(text)).filter(Boolean);
    const latest = new Map();
    const faults = [];
    for (const send of found) {
      const number = this.sends.indexOf(send);
      if (latest.get(send.phone) >= number)
        faults.push(`${send.text} is doubled or out of order`);
      latest.set(send.phone, number);
    }
    const present = new Set(found);
    for (const send of this.sends)
      if (
        send.chat.serverId === serverId &&
        !send.mayBeGone &&
        !present.has(send)
      )
        faults.push(`${send.text} is lost`);
    return faults;
  }
}
