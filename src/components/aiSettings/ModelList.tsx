import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useAiCall } from '../../hooks/useAiCall';
import { listAiModels } from '../../redux/features/ai/accountThunks';
import { gutter } from '../../theme/tokens';
import type { AiSetup } from '../../types/ai';
import { hostOf } from '../../utils/ai/address';
import { searchModels } from '../../utils/ai/searchModels';
import { FailureNotice } from '../assistant/FailureNotice';
import { Button } from '../Button';
import { SearchBox } from '../SearchBox';
import { SettingsRow } from '../settings/SettingsRow';
import { Spinner } from '../Spinner';

export function ModelList({
  setup,
  onChoose,
}: {
  setup: AiSetup;
  onChoose(model: string): void;
}) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [query, setQuery] = useState('');
  const { result: models = [], isBusy, failure, start } = useAiCall<string[]>();
  const load = () => start(signal => dispatch(listAiModels(setup, signal)));
  const loadOnOpening = useEffectEvent(load);
  useEffect(() => {
    loadOnOpening();
  }, []);

  const name = query.trim();
  return (
    <>
      <SearchBox
        placeholder={t('aiSettings.model.search')}
        query={query}
        onChange={setQuery}
      />
      <FlatList
        data={searchModels(models, query)}
        keyExtractor={model => model}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          name !== '' && !models.includes(name) ? (
            <SettingsRow
              label={t('aiSettings.model.use', { name })}
              onPress={() => onChoose(name)}
            />
          ) : undefined
        }
        renderItem={({ item, index }) => (
          <SettingsRow
            label={item}
            isChosen={item === setup.model}
            hasDivider={index > 0}
            onPress={() => onChoose(item)}
          />
        )}
        ListFooterComponent={
          <View style={styles.status}>
            {isBusy && <Spinner />}
            {failure && (
              <>
                <FailureNotice failure={failure} host={hostOf(setup.baseUrl)} />
                <Button
                  kind="quiet"
                  label={t('common.tryAgain')}
                  onPress={load}
                />
              </>
            )}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: gutter.list - gutter.settings },
  status: { gap: 16, padding: gutter.settings },
});
