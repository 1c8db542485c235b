import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PUBLIC_SEARCH_MIN_LENGTH } from '../../config/limits';
import type { GlobalSearch } from '../../hooks/useGlobalSearch';
import { describeFailure } from '../../i18n/describe';
import { countCharacters } from '../../utils/text';
import { ErrorState } from '../ErrorState';
import { NothingFound } from '../NothingFound';
import { Spinner } from '../Spinner';

/** Under the results: why there are no public ones, if there are none. */
export function ServerStatus({ search }: { search: GlobalSearch }) {
  const { t } = useTranslation();
  const { link, query, ownIds, publicIds, failure } = search;
  if (!query)
    return !link && <NothingFound>{t('globalSearch.hint')}</NothingFound>;
  if (search.isOffline)
    return <NothingFound>{t('globalSearch.offline')}</NothingFound>;
  if (failure)
    return (
      <ErrorState
        title={t('globalSearch.failed')}
        reason={describeFailure(t, failure)}
        onRetry={search.retry}
      />
    );
  if (!publicIds) return <Spinner style={styles.spinner} />;
  if (publicIds.length > 0) return null;
  if (countCharacters(query) < PUBLIC_SEARCH_MIN_LENGTH)
    return (
      <NothingFound>
        {t('globalSearch.tooShort', { least: PUBLIC_SEARCH_MIN_LENGTH })}
      </NothingFound>
    );
  return (
    !link &&
    ownIds.length === 0 && (
      <NothingFound>{t('globalSearch.noMatch')}</NothingFound>
    )
  );
}

const styles = StyleSheet.create({ spinner: { padding: 24 } });
