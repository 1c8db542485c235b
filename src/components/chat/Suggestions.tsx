// The pickers that open above the composer after an @ or a /.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../hooks/store';
import { useLookup } from '../../hooks/useLookup';
import { isGroup, selectChat } from '../../redux/features/chats/chatsSelectors';
import { selectUser } from '../../redux/features/peers/peersSelectors';
import {
  fetchCommands,
  findMembers,
} from '../../redux/features/peers/peersThunks';
import { MIN_TOUCH_SIZE, gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { BotCommand } from '../../types/bot';
import type { User } from '../../types/chat';
import { PeerRow } from '../PeerRow';
import { Touchable } from '../Touchable';

interface Props<Choice> {
  chatId: number;
  query: string;
  onChoose(choice: Choice): void;
}

function List({ children }: { children: ReactNode[] }) {
  const styles = useStyles();
  return (
    children.length > 0 && (
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {children}
      </ScrollView>
    )
  );
}

export function MentionPicker({ chatId, query, onChoose }: Props<User>) {
  const { t } = useTranslation();
  const isInGroup = useStoreSelector(state =>
    isGroup(selectChat(state, chatId)),
  );
  const { result: members = [] } = useLookup(
    findMembers,
    isInGroup ? { chatId, query, purpose: 'mention' } : undefined,
  );
  const users = useStoreSelector(
    state =>
      members
        .flatMap(({ userId }) => selectUser(state, userId) ?? [])
        .filter(
          user => user.kind !== 'deleted' && user.id !== state.peers.ownId,
        ),
    shallowEqual,
  );
  return (
    <List>
      {users.map(user => (
        <PeerRow
          key={user.id}
          peerId={user.id}
          name={user.fullName}
          detail={user.username && `@${user.username}`}
          avatarSize={36}
          accessibilityHint={t('composer.mentionHint')}
          onPress={() => onChoose(user)}
        />
      ))}
    </List>
  );
}

function CommandRow({
  chatId,
  command,
  onChoose,
}: Omit<Props<string>, 'query'> & { command: BotCommand }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A group can have several bots, so the command names its own.
  const botName = useStoreSelector(
    state =>
      isGroup(selectChat(state, chatId)) &&
      selectUser(state, command.botId)?.username,
  );
  const text = `/${command.name}${botName ? `@${botName}` : ''}`;
  return (
    <Touchable
      accessibilityHint={t('composer.commandHint')}
      onPress={() => onChoose(text)}
      style={styles.command}
    >
      <Text numberOfLines={1} style={styles.name}>
        {text}
      </Text>
      <Text numberOfLines={1} style={styles.description}>
        {command.description}
      </Text>
    </Touchable>
  );
}

export function CommandPicker({ query, ...props }: Props<string>) {
  const { result: commands = [] } = useLookup(fetchCommands, props.chatId);
  return (
    <List>
      {commands
        .filter(({ name }) => name.startsWith(query.toLowerCase()))
        .map(command => (
          <CommandRow
            key={`${command.botId}/${command.name}`}
            command={command}
            {...props}
          />
        ))}
    </List>
  );
}

const useStyles = themedStyles(colors => ({
  // Half a row shows that there are more.
  list: {
    maxHeight: 188,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  command: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: gutter.settings,
    paddingVertical: 8,
  },
  name: { ...type.name, color: colors.text },
  description: { ...type.preview, color: colors.muted },
}));
