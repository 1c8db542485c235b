import { AlertsInvitation } from '../components/alerts/AlertsInvitation';
import { ArchiveEntry } from '../components/chatList/ArchiveEntry';
import { ChatList } from '../components/chatList/ChatList';
import { ChatListHeader } from '../components/chatList/ChatListHeader';
import {
  NEW_CHAT_CLEARANCE,
  NewChatButton,
} from '../components/chatList/NewChatButton';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import { DamagePrompt } from '../components/settings/DamagePrompt';
import type { ScreenProps } from '../types/navigation';

export function ChatListScreen({ navigation }: ScreenProps<'ChatList'>) {
  return (
    <Screen>
      <ChatListHeader
        onSearch={() => navigation.navigate('Search')}
        onSettings={() => navigation.navigate('Settings')}
      />
      <ConnectionBanner />
      <AlertsInvitation />
      <ChatList
        list="main"
        clearance={NEW_CHAT_CLEARANCE}
        above={<ArchiveEntry onPress={() => navigation.navigate('Archive')} />}
      />
      <NewChatButton onPress={() => navigation.navigate('NewChat')} />
      <DamagePrompt />
    </Screen>
  );
}
