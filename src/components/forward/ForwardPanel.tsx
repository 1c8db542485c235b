import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useForwardTargets } from '../../hooks/useForwardTargets';
import { moreChatsWanted } from '../../redux/features/chats/chatsSlice';
import { forwardMessage } from '../../redux/features/forwarding/forwardingThunks';
import { gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { Button } from '../Button';
import { MessageExcerpt } from '../chat/MessageExcerpt';
import { Check } from '../icons';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';
import { ForwardResults } from './ForwardResults';
import { TargetRow } from './TargetRow';

function Picker({ onSend }: { onSend(chatIds: number[]): void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'forward' });
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<number[]>([]);
  const { ids, isLoading } = useForwardTargets(query);
  return (
    <>
      <SearchBox
        placeholder={t('placeholder')}
        query={query}
        onChange={setQuery}
      />
      <FlatList
        // A chat that a search found stays on show once it is chosen.
        data={query ? ids : [...chosen.filter(id => !ids.includes(id)), ...ids]}
        keyExtractor={String}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => query || dispatch(moreChatsWanted('main'))}
        ListEmptyComponent={
          isLoading ? undefined : <NothingFound>{t('noMatch')}</NothingFound>
        }
        renderItem={({ item: chatId }) => {
          const isChecked = chosen.includes(chatId);
          return (
            <TargetRow
              chatId={chatId}
              isChecked={isChecked}
              onPress={() =>
                setChosen(
                  isChecked
                    ? chosen.filter(id => id !== chatId)
                    : [...chosen, chatId],
                )
              }
            >
              <View style={[styles.circle, isChecked && styles.checked]}>
                {isChecked && (
                  <Check size={16} strokeWidth={3} color={colors.onPrimary} />
                )}
              </View>
            </TargetRow>
          );
        }}
      />
      <View style={styles.foot}>
        <Button
          label={t('send', { count: chosen.length })}
          isDisabled={chosen.length === 0}
          onPress={() => onSend(chosen)}
        />
      </View>
    </>
  );
}

export function ForwardPanel({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const [isSent, setIsSent] = useState(false);
  return (
    <>
      <View style={styles.head}>
        <Text role="heading" style={styles.title}>
          {t(isSent ? 'forward.results' : 'forward.title')}
        </Text>
        <MessageExcerpt message={message} />
      </View>
      {isSent ? (
        <>
          <ForwardResults onAllSent={onClose} />
          <View style={styles.foot}>
            <Button kind="quiet" label={t('common.done')} onPress={onClose} />
          </View>
        </>
      ) : (
        <Picker
          onSend={chatIds => {
            dispatch(forwardMessage(message, chatIds));
            setIsSent(true);
          }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  head: { gap: 12, paddingBottom: 6, paddingHorizontal: gutter.list },
  title: { ...type.title, color: colors.text },
  foot: { paddingHorizontal: gutter.list, paddingVertical: 12 },
  circle: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
