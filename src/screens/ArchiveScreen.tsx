import { useTranslation } from 'react-i18next';
import { ChatList } from '../components/chatList/ChatList';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Screen } from '../components/Screen';
import { TitleBar } from '../components/TitleBar';
import type { ScreenProps } from '../types/navigation';

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('chatList.archive')} onBack={navigation.goBack} />
      <ConnectionBanner />
      <ChatList list="archive" />
    </Screen>
  );
}
