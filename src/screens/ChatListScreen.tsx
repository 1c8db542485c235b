import { useCallback } from 'react';
import { ChatList } from '../components/chatList/ChatList';
import { ChatListHeader } from '../components/chatList/ChatListHeader';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../types/navigation';

export function ChatListScreen({ navigation }: ScreenProps<'ChatList'>) {
  const openChat = useCallback(
    (chatId: number) => navigation.navigate('Chat', { chatId }),
    [navigation],
  );
  return (
    <Screen>
      <ChatListHeader onSettings={() => navigation.navigate('Settings')} />
      <ConnectionBanner />
      <ChatList onOpen={openChat} />
    </Screen>
  );
}
