import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ErrorState } from '../components/ErrorState';
import { Cloud, Trash } from '../components/icons';
import { Note } from '../components/Note';
import { DangerRow } from '../components/settings/DangerRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { Spinner } from '../components/Spinner';
import { useStoreDispatch } from '../hooks/store';
import { useLookup } from '../hooks/useLookup';
import { describeFailure } from '../i18n/describe';
import {
  clearCache,
  fetchStorageUse,
} from '../redux/features/files/filesThunks';
import { roomy, type, wrappingRow } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { formatSize } from '../utils/text';

const PARTS = ['media', 'messages'] as const;

export function StorageScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { result, failure, retry } = useLookup(fetchStorageUse, null);
  return (
    <SettingsPage title={t('storage.title')}>
      {failure ? (
        <ErrorState
          title={t('storage.failed')}
          reason={describeFailure(t, failure)}
          onRetry={retry}
        />
      ) : (
        <SettingsGroup holds="content">
          {PARTS.map(part => (
            <View key={part} accessible role="group" style={styles.line}>
              <Text style={styles.part}>{t(`storage.${part}`)}</Text>
              {result ? (
                <Text style={styles.size}>{formatSize(result[part])}</Text>
              ) : (
                <Spinner />
              )}
            </View>
          ))}
          <Note icon={Cloud}>{t('storage.explanation')}</Note>
        </SettingsGroup>
      )}
      <DangerRow
        icon={Trash}
        label={t('storage.clear')}
        question={t('storage.confirmClear')}
        warning={t('storage.clearWarning')}
        onConfirm={() => dispatch(clearCache()).then(retry)}
      />
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  line: { ...wrappingRow, columnGap: 12 },
  part: { ...type.label, ...roomy, color: colors.text },
  size: { ...type.name, fontVariant: ['tabular-nums'], color: colors.text },
}));
