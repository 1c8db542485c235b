import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BotStart } from '../components/chat/BotStart';
import { ChatFooter } from '../components/chat/ChatFooter';
import { ChatHeader } from '../components/chat/ChatHeader';
import { Composer, type ComposerHandle } from '../components/chat/Composer';
import { History } from '../components/chat/History';
import { MessageEditor } from '../components/chat/MessageEditor';
import { MessageSheet } from '../components/chat/MessageSheet';
import { PagingFailure } from '../components/chat/PagingFailure';
import { PinnedBar } from '../components/chat/PinnedBar';
import { SearchHeader } from '../components/chat/SearchHeader';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { LinkPrompt } from '../components/LinkPrompt';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useChatLinks } from '../hooks/useChatLinks';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { selectWriteBarrier } from '../redux/features/chats/chatsSelectors';
import {
  closeChat,
  jumpTo,
  openChat,
} from '../redux/features/history/historyThunks';
import { Themed } from '../theme/Themed';
import { themedStyles } from '../theme/useTheme';
import type { Message } from '../types/message';
import type { ScreenProps } from '../types/navigation';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { params: target } = route;
  const { chatId } = target;
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom, left, right } = useSafeAreaInsets();
  const composer = useRef<ComposerHandle>(null);
  // Absent while the search is closed.
  const [firstQuery, setFirstQuery] = useState<string>();
  const [edited, setEdited] = useState<Message>();
  const links = useChatLinks(chatId, setFirstQuery);
  const menu = useMessageMenu(chatId);
  const canCompose = useStoreSelector(
    state => !edited && !selectWriteBarrier(state, chatId),
  );
  const reply = useCallback(
    (id: number, text?: string) => composer.current?.addReply(id, text),
    [],
  );
  const onReply = canCompose ? reply : undefined;

  useLayoutEffect(() => {
    dispatch(openChat(chatId));
    return () => dispatch(closeChat(chatId));
  }, [dispatch, chatId]);
  useLayoutEffect(() => {
    if (target.messageId) dispatch(jumpTo({ chatId, id: target.messageId }));
  }, [dispatch, chatId, target]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the composer need not clear both.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {firstQuery === undefined ? (
        <ChatHeader
          chatId={chatId}
          onBack={navigation.goBack}
          onInfo={() => navigation.navigate('ChatInfo', { chatId })}
          onSearch={() => setFirstQuery('')}
        />
      ) : (
        <SearchHeader
          key={firstQuery}
          chatId={chatId}
          firstQuery={firstQuery}
          onClose={() => setFirstQuery(undefined)}
        />
      )}
      <ConnectionBanner />
      {firstQuery === undefined && <PinnedBar chatId={chatId} />}
      <PagingFailure chatId={chatId} />
      <Themed ground="background">
        <History
          chatId={chatId}
          onMenu={menu.open}
          onLink={links.follow}
          onReply={onReply}
        />
      </Themed>
      <ChatFooter>
        <BotStart target={target} />
        {edited ? (
          <MessageEditor message={edited} onDone={() => setEdited(undefined)} />
        ) : (
          <Composer ref={composer} chatId={chatId} onLink={links.follow} />
        )}
      </ChatFooter>
      <MessageSheet
        menu={menu}
        // A second edit would drop the first one's changes.
        onEdit={edited ? undefined : setEdited}
        onReply={onReply}
        onAiSettings={() => navigation.navigate('AiSettings')}
      />
      <LinkPrompt links={links} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
