import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { Lock, Users } from '../components/icons';
import { PartnerList } from '../components/newChat/PartnerList';
import { PeerRow } from '../components/PeerRow';
import { Screen } from '../components/Screen';
import { TitleBar } from '../components/TitleBar';
import { gutter } from '../theme/tokens';
import type { ScreenProps } from '../types/navigation';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('newChat.title')} onBack={navigation.goBack} />
      <ConnectionBanner />
      <PartnerList
        kind="private"
        above={
          <>
            <PeerRow
              name={t('newGroup.title')}
              icon={Users}
              inset={gutter.list}
              onPress={() => navigation.navigate('NewGroup')}
            />
            <PeerRow
              name={t('secret.new')}
              icon={Lock}
              inset={gutter.list}
              accessibilityHint={t('secret.promise.encrypted')}
              onPress={() => navigation.navigate('NewSecretChat')}
            />
          </>
        }
      />
    </Screen>
  );
}
