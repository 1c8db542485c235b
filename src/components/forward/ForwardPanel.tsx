import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Text, View } from 'react-native';
import { PICKER_SCREENS } from '../../config/limits';
import { useStoreDispatch } from '../../hooks/store';
import { useForwardTargets } from '../../hooks/useForwardTargets';
import { forwardMessage } from '../../redux/features/forwarding/forwardingThunks';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { toggled } from '../../utils/toggled';
import { Button } from '../Button';
import { MessageExcerpt } from '../chat/MessageExcerpt';
import { NothingFound } from '../NothingFound';
import { SearchBox } from '../SearchBox';
import { ForwardResults } from './ForwardResults';
import { TargetRow } from './TargetRow';

function Picker({ onSend }: { onSend(chatIds: number[]): void }) {
  const { t } = useTranslation('translation', { keyPrefix: 'forward' });
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<number[]>([]);
  const { ids, isLoading, showMore } = useForwardTargets(query);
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
        windowSize={PICKER_SCREENS}
        onEndReached={showMore}
        ListEmptyComponent={
          isLoading ? undefined : <NothingFound>{t('noMatch')}</NothingFound>
        }
        renderItem={({ item: chatId }) => (
          <TargetRow
            chatId={chatId}
            isChecked={chosen.includes(chatId)}
            onPress={() => setChosen(toggled(chosen, chatId))}
          />
        )}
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
}));
