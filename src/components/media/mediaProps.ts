import type { Message } from '../../types/message';

/** The widest that fits a bubble on a 320 screen. */
export const MEDIA_WIDTH = 240;

export interface MediaProps<Kind> {
  message: Message;
  media: Kind;
  onMenu(id: number): void;
}
