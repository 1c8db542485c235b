import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { describeFailure } from '../../i18n/describe';
import { selectWindow } from '../../redux/features/history/historySelectors';
import { historyRetried } from '../../redux/features/history/historySlice';
import { gutter, roomy, wrappingRow } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

/** Outside the list, since the missing page can be at either end of it. */
export function PagingFailure({ chatId }: { chatId: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const failure = useStoreSelector(state => {
    const window = selectWindow(state, chatId);
    return window?.ids.length ? window.failure : undefined;
  });
  if (!failure) return null;
  return (
    <View style={styles.bar}>
      <ErrorText style={styles.reason}>
        {t('chat.pageFailed', { reason: describeFailure(t, failure) })}
      </ErrorText>
      <Button
        kind="link"
        label={t('common.tryAgain')}
        onPress={() => dispatch(historyRetried({ chatId }))}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    ...wrappingRow,
    justifyContent: 'flex-end',
    paddingLeft: gutter.settings,
    paddingRight: 8,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  reason: { ...roomy, flexBasis: 180, paddingVertical: 8 },
}));
