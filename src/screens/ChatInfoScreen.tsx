import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '../components/chatInfo/actionIcons';
import { ChatActionSheet } from '../components/chatInfo/ChatActionSheet';
import { ChatProfile } from '../components/chatInfo/ChatProfile';
import { Members } from '../components/chatInfo/Members';
import { SecretRows } from '../components/secretChat/SecretRows';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { useStoreSelector } from '../hooks/store';
import { useChatActions } from '../hooks/useChatActions';
import { useChatActionSheet } from '../hooks/useChatActionSheet';
import { selectListsMembers } from '../redux/features/chats/chatsSelectors';
import type { ScreenProps } from '../types/navigation';

export function ChatInfoScreen({ navigation, route }: ScreenProps<'ChatInfo'>) {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const sheet = useChatActionSheet();
  const { quick, grave } = useChatActions(chatId);
  const listsMembers = useStoreSelector(state =>
    selectListsMembers(state, chatId),
  );
  return (
    <SettingsPage title={t('chatInfo.title')}>
      <ChatProfile chatId={chatId} />
      <SecretRows
        chatId={chatId}
        onKey={() => navigation.navigate('SecretKey', { chatId })}
      />
      {quick.length > 0 && (
        <SettingsGroup holds="rows">
          {quick.map(({ name, run }, index) => (
            <SettingsRow
              key={index}
              icon={ACTION_ICONS[name]}
              label={t(`chatAction.${name}`)}
              hasDivider={index > 0}
              onPress={run}
            />
          ))}
        </SettingsGroup>
      )}
      <SettingsGroup holds="rows">
        {grave.map((name, index) => (
          <SettingsRow
            key={name}
            isDanger
            icon={ACTION_ICONS[name]}
            label={t(`chatAction.${name}`)}
            hasDivider={index > 0}
            onPress={() => sheet.open(chatId, name)}
          />
        ))}
      </SettingsGroup>
      {listsMembers && <Members chatId={chatId} />}
      <ChatActionSheet sheet={sheet} onGone={navigation.popToTop} />
    </SettingsPage>
  );
}
