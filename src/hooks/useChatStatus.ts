import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { describeAudience, describeTimer } from '../i18n/describe';
import {
  selectChat,
  selectTimer,
} from '../redux/features/chats/chatsSelectors';
import {
  selectMembership,
  selectUser,
} from '../redux/features/peers/peersSelectors';
import type { LastSeen } from '../types/chat';
import { formatClock, formatListTime } from '../utils/time';
import { useStoreSelector } from './store';
import { useActivity } from './useActivity';

/** The line under a chat's name. */
export function useChatStatus(chatId: number): string | undefined {
  const { t } = useTranslation();
  const activity = useActivity(chatId);
  const { today, uses24HourClock } = useStoreSelector(state => state.device);
  const chatType = useStoreSelector(state => selectChat(state, chatId)?.type);
  const user = useStoreSelector(state =>
    chatId === state.peers.ownId
      ? undefined
      : selectUser(state, selectChat(state, chatId)?.userId),
  );
  const count = useStoreSelector(
    state => selectMembership(state, chatId)?.memberCount,
  );
  const timer = useStoreSelector(state => selectTimer(state, chatId));

  function describe(lastSeen: LastSeen) {
    if (typeof lastSeen === 'string') return t(`lastSeen.${lastSeen}`);
    const daysAgo = differenceInCalendarDays(today, lastSeen);
    if (daysAgo > 1)
      return t('lastSeen.earlier', {
        day: formatListTime(lastSeen, today, uses24HourClock),
      });
    return t(daysAgo === 1 ? 'lastSeen.yesterday' : 'lastSeen.today', {
      time: formatClock(lastSeen, uses24HourClock),
    });
  }

  if (activity) return activity;
  switch (chatType) {
    case 'secret':
      return timer
        ? t('secret.withTimer', { time: describeTimer(t, timer) })
        : t('chatList.secret');
    case 'channel':
    case 'group':
    case 'supergroup':
      return describeAudience(t, chatType === 'channel', count);
    default:
      if (user?.kind === 'bot') return t('chat.bot');
      return user?.kind === 'person' ? describe(user.lastSeen) : undefined;
  }
}
