import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatHeader } from '../components/chat/ChatHeader';
import { Composer, type ComposerHandle } from '../components/chat/Composer';
import { History, type HistoryHandle } from '../components/chat/History';
import { MessageEditor } from '../components/chat/MessageEditor';
import { MessageSheet } from '../components/chat/MessageSheet';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { LinkPrompt } from '../components/LinkPrompt';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useLinks } from '../hooks/useLinks';
import { useMessageMenu } from '../hooks/useMessageMenu';
import { selectWriteBarrier } from '../redux/features/chats/chatsSelectors';
import { closeChat, openChat } from '../redux/features/history/historyThunks';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { chatId } = route.params;
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { bottom, left, right } = useSafeAreaInsets();
  const history = useRef<HistoryHandle>(null);
  const composer = useRef<ComposerHandle>(null);
  const links = useLinks();
  const menu = useMessageMenu(chatId);
  const [editedId, setEditedId] = useState<number>();
  const canCompose = useStoreSelector(
    state => editedId === undefined && !selectWriteBarrier(state, chatId),
  );

  useLayoutEffect(() => {
    dispatch(openChat(chatId));
    return () => dispatch(closeChat(chatId));
  }, [dispatch, chatId]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the composer need not clear both.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <ChatHeader chatId={chatId} onBack={navigation.goBack} />
      <ConnectionBanner />
      <History
        ref={history}
        chatId={chatId}
        onMenu={menu.open}
        onLink={links.follow}
      />
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        {editedId === undefined ? (
          <Composer
            ref={composer}
            chatId={chatId}
            onSend={() => history.current?.goToLatest()}
          />
        ) : (
          <MessageEditor
            key={editedId}
            chatId={chatId}
            id={editedId}
            onDone={() => setEditedId(undefined)}
          />
        )}
      </View>
      <MessageSheet
        // Goes at once for an edit: while it fades, nothing behind it can take the focus.
        key={editedId}
        menu={menu}
        onEdit={setEditedId}
        onReply={
          canCompose
            ? (id, text) => composer.current?.addReply(id, text)
            : undefined
        }
        onAiSettings={() => navigation.navigate('AiSettings')}
      />
      <LinkPrompt links={links} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { backgroundColor: colors.surface },
}));
