import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { PartnerList } from '../components/newChat/PartnerList';
import { Screen } from '../components/Screen';
import { SecretPromises } from '../components/secretChat/SecretPromises';
import { TitleBar } from '../components/TitleBar';
import { gutter } from '../theme/tokens';
import type { ScreenProps } from '../types/navigation';

export function NewSecretChatScreen({
  navigation,
}: ScreenProps<'NewSecretChat'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('secret.new')} onBack={navigation.goBack} />
      <ConnectionBanner />
      <PartnerList
        kind="secret"
        above={
          <View style={styles.promises}>
            <SecretPromises />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  promises: { paddingHorizontal: gutter.list, paddingVertical: 12 },
});
