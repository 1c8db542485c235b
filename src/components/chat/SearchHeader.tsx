import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Text, TextInput, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DELAY_MS } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useBackButton } from '../../hooks/useBackButton';
import { describeFailure } from '../../i18n/describe';
import { selectSearch } from '../../redux/features/search/searchSelectors';
import { searchCleared } from '../../redux/features/search/searchSlice';
import {
  searchChat,
  showResult,
} from '../../redux/features/search/searchThunks';
import { MIN_TOUCH_SIZE, opacity, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { ChevronDown, ChevronUp } from '../icons';
import { Strip } from '../Strip';
import { Spinner } from '../Spinner';
import { HeaderBar } from './HeaderBar';

interface Props {
  chatId: number;
  firstQuery: string;
  onClose(): void;
}

export function SearchHeader({ chatId, firstQuery, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [typed, setTyped] = useState(firstQuery);
  const [settled] = useDebounce(typed, SEARCH_DELAY_MS);
  const { query, ids, index, total, nextCursor, pending, failure } =
    useStoreSelector(state => selectSearch(state, chatId));
  useBackButton(onClose);
  useEffect(() => {
    dispatch(searchChat(chatId, settled));
  }, [dispatch, chatId, settled]);
  useEffect(
    () => () => {
      dispatch(searchCleared({ chatId }));
    },
    [dispatch, chatId],
  );

  const arrows = [
    {
      icon: ChevronUp,
      label: t('search.older'),
      to: index + 1,
      isOpen: nextCursor !== undefined,
    },
    {
      icon: ChevronDown,
      label: t('search.newer'),
      to: index - 1,
      isOpen: false,
    },
  ].map(({ to, isOpen, ...look }) => {
    const isDisabled = pending !== undefined || !(to in ids || isOpen);
    return (
      <IconButton
        key={look.label}
        {...look}
        color={colors.onPrimary}
        size={22}
        isDisabled={isDisabled}
        discStyle={isDisabled && styles.disabled}
        onPress={() => {
          Keyboard.dismiss();
          dispatch(showResult(chatId, to));
        }}
      />
    );
  });

  return (
    <>
      <HeaderBar backLabel={t('search.close')} onBack={onClose}>
        <View style={styles.field}>
          <TextInput
            autoFocus={firstQuery === ''}
            aria-label={t('common.search')}
            placeholder={t('common.search')}
            placeholderTextColor={colors.muted}
            cursorColor={colors.icon}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => dispatch(searchChat(chatId, typed))}
            style={styles.query}
          />
          {pending && <Spinner />}
          {!pending && ids.length > 0 && (
            <Text aria-live="polite" style={styles.counter}>
              {t('search.counter', {
                place: index + 1,
                total,
                context:
                  nextCursor && total === ids.length ? 'open' : undefined,
              })}
            </Text>
          )}
        </View>
        {arrows}
      </HeaderBar>
      {failure && <Strip text={describeFailure(t, failure)} />}
      {query !== '' && ids.length === 0 && !pending && !failure && (
        <Strip text={t('search.none')} />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  query: {
    ...type.message,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
  counter: {
    ...type.section,
    fontVariant: ['tabular-nums'],
    color: colors.muted,
  },
  disabled: { opacity: opacity.disabled },
}));
