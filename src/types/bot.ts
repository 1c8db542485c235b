import type { TextFormat } from './text';

export type BotButton = { label: string } &
  /** Sends its label as a message. */
  (
    | { does: 'say' }
    | { does: 'ask'; data: string }
    | { does: 'open'; link: TextFormat }
    | { does: 'copy'; text: string }
    | { does: 'unsupported' }
  );

export interface BotKeyboard {
  /** With no rows, the bot wants the next message to be a reply to its own. */
  rows: BotButton[][];
  isOneTime: boolean;
}

export interface BotAnswer {
  text: string;
  link?: TextFormat;
}

export interface BotCommand {
  botId: number;
  /** Without its slash. */
  name: string;
  description: string;
}
