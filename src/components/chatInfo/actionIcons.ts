import type { GraveAction, QuickAction } from '../../hooks/useChatActions';
import * as icons from '../icons';

export const ACTION_ICONS: Record<QuickAction | GraveAction, icons.Icon> = {
  pin: icons.Pin,
  unpin: icons.PinOff,
  mute: icons.BellOff,
  unmute: icons.Bell,
  archive: icons.Archive,
  unarchive: icons.ArchiveRestore,
  markRead: icons.MessageCircleCheck,
  markUnread: icons.MessageCircleMore,
  unblock: icons.Ban,
  block: icons.Ban,
  report: icons.Flag,
  leave: icons.LogOut,
  end: icons.X,
  delete: icons.Trash,
};
