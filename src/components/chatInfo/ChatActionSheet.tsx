import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { useChatActions, type GraveAction } from '../../hooks/useChatActions';
import type { useChatActionSheet } from '../../hooks/useChatActionSheet';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import {
  deleteChat,
  leaveChat,
  setBlocked,
} from '../../redux/features/chats/chatsThunks';
import { endSecretChat } from '../../redux/features/secretChats/secretChatsThunks';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { ActionPrompt, type ActionChoice } from '../ActionPrompt';
import { Tile, TileRow } from '../Tile';
import { Sheet } from '../Sheet';
import { ACTION_ICONS } from './actionIcons';
import { ReportFlow } from './ReportFlow';

interface Props {
  sheet: ReturnType<typeof useChatActionSheet>;
  /** The user has left or deleted the chat. */
  onGone?(): void;
}

function Menu({ chatId, sheet }: Props & { chatId: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useChatIdentity(chatId);
  const { quick, grave } = useChatActions(chatId);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" numberOfLines={1} style={styles.title}>
        {name}
      </Text>
      <TileRow>
        {quick.map(action => (
          <Tile
            key={action.name}
            icon={ACTION_ICONS[action.name]}
            label={t(`chatAction.${action.name}`)}
            onPress={() => {
              sheet.close();
              action.run();
            }}
          />
        ))}
        {grave.map(action => (
          <Tile
            key={action}
            isDanger
            icon={ACTION_ICONS[action]}
            label={t(`chatAction.${action}`)}
            onPress={() => sheet.open(chatId, action)}
          />
        ))}
      </TileRow>
    </ScrollView>
  );
}

function Question({
  chatId,
  action,
  sheet,
  onGone,
}: Props & { chatId: number; action: GraveAction }) {
  const { t } = useTranslation();
  const { name } = useChatIdentity(chatId);
  const chat = useStoreSelector(state => selectChat(state, chatId));
  // Until it has ended, a secret chat can only be deleted for both people.
  const isLiveSecret = useChatActions(chatId).grave.includes('end');
  if (action === 'report')
    return <ReportFlow chatId={chatId} onClose={sheet.close} />;

  const isShared =
    isLiveSecret ||
    (chat?.type === 'private' && chat.canDeleteForEveryone === true);
  const choices: Record<typeof action, ActionChoice[]> = {
    block: [
      chat?.userId !== undefined && {
        label: t('chatAction.block'),
        work: setBlocked(chat.userId, true),
      },
    ],
    leave: [{ label: t('chatAction.leave'), work: leaveChat(chatId) }],
    end: [{ label: t('chatAction.end'), work: endSecretChat(chatId) }],
    delete: [
      !isLiveSecret && {
        label: t('menu.deleteForMe'),
        work: deleteChat(chatId, false),
      },
      isShared && {
        label: t('menu.deleteForEveryone'),
        work: deleteChat(chatId, true),
      },
    ],
  };
  return (
    <ActionPrompt
      title={t(`chatAction.confirm.${action}`, { name })}
      warning={t(`chatAction.warning.${action}`)}
      choices={choices[action]}
      onClose={sheet.close}
      onChosen={action === 'leave' || action === 'delete' ? onGone : undefined}
    />
  );
}

export function ChatActionSheet(props: Props) {
  const { t } = useTranslation();
  const { subject, isOpen, close } = props.sheet;
  if (!subject) return null;
  const { chatId, action } = subject;
  return (
    <Sheet isOpen={isOpen} label={t('chatAction.title')} onClose={close}>
      {action ? (
        <Question chatId={chatId} action={action} {...props} />
      ) : (
        <Menu chatId={chatId} {...props} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: { gap: 16, paddingHorizontal: gutter.list, paddingBottom: 20 },
  title: { ...type.title, color: colors.text, textAlign: 'left' },
}));
