import { ArchiveEntry } from '../components/chatList/ArchiveEntry';
import { ChatList } from '../components/chatList/ChatList';
import { ChatListHeader } from '../components/chatList/ChatListHeader';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../types/navigation';

export function ChatListScreen({ navigation }: ScreenProps<'ChatList'>) {
  return (
    <Screen>
      <ChatListHeader onSettings={() => navigation.navigate('Settings')} />
      <ConnectionBanner />
      <ChatList
        list="main"
        above={<ArchiveEntry onPress={() => navigation.navigate('Archive')} />}
      />
    </Screen>
  );
}
