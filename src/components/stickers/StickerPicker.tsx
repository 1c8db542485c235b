import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { useLookup } from '../../hooks/useLookup';
import { describeFailure } from '../../i18n/describe';
import {
  fetchStickerShelf,
  fetchStickers,
} from '../../redux/features/attachments/stickerThunks';
import { MIN_TOUCH_SIZE, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Sticker } from '../../types/media';
import { ErrorState } from '../ErrorState';
import { Emblem } from '../Emblem';
import { Explanation } from '../Explanation';
import * as icons from '../icons';
import { Touchable } from '../Touchable';
import { Spinner } from '../Spinner';
import { StickerGrid } from './StickerGrid';

const RECENT = 'recent';

export function StickerPicker({
  onChoose,
}: {
  onChoose(sticker: Sticker): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shelf = useLookup(fetchStickerShelf, null);
  const { recent = [], sets = [] } = shelf.result ?? {};
  const tabs = recent.length
    ? [{ id: RECENT, title: t('stickers.recent') }, ...sets]
    : sets;
  const [tabId = tabs.at(0)?.id, setTabId] = useState<string>();
  const set = useLookup(fetchStickers, tabId === RECENT ? undefined : tabId);

  function body() {
    const { failure, retry, isLoading } = shelf.result ? set : shelf;
    if (failure) {
      return (
        <ErrorState
          title={t('stickers.failed')}
          reason={describeFailure(t, failure)}
          onRetry={retry}
        />
      );
    }
    if (isLoading) {
      return <Spinner style={styles.spinner} />;
    }
    return tabId ? (
      <StickerGrid stickers={set.result ?? recent} onChoose={onChoose} />
    ) : (
      <Explanation
        picture={<Emblem icon={icons.Sticker} />}
        title={t('stickers.none')}
        text={t('stickers.noneHint')}
      />
    );
  }

  return (
    <>
      <View role="tablist">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tabs}
        >
          {tabs.map(({ id, title }) => (
            <Touchable
              key={id}
              role="tab"
              aria-label={title}
              aria-selected={id === tabId}
              onPress={() => setTabId(id)}
              style={[styles.tab, id === tabId && styles.chosenTab]}
            >
              <Text
                numberOfLines={1}
                style={[styles.title, id === tabId && styles.chosenTitle]}
              >
                {title}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {body()}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  spinner: { flex: 1 },
  tabs: { paddingHorizontal: 12 },
  tab: {
    maxWidth: 180,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderColor: colors.surface,
  },
  chosenTab: { borderColor: colors.icon },
  title: { ...type.name, color: colors.muted },
  chosenTitle: { color: colors.accent },
}));
