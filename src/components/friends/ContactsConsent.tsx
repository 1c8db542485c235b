import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { matchContacts } from '../../redux/features/friends/matchContacts';
import { gutter, radius, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { BookUser, Cloud, RotateCw } from '../icons';
import { Note } from '../Note';

/** At the top of the screen, where the system's question does not cover it. */
export function ContactsConsent({ canAgree }: { canAgree: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'friends' });
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  return (
    <ScrollView contentContainerStyle={styles.card}>
      <Text role="heading" style={styles.title}>
        {t('invitation')}
      </Text>
      <Note icon={Cloud} tone="text">
        {t('whatIsSent')}
      </Note>
      <Note icon={BookUser} tone="text">
        {t('whatIsKept')}
      </Note>
      <Note icon={RotateCw} tone="text">
        {t('whatFollows')}
      </Note>
      {canAgree && (
        <Button
          label={t('agree')}
          onPress={() => dispatch(matchContacts({ consents: true }))}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 14,
    marginHorizontal: gutter.list,
    padding: 16,
    borderRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  title: { ...type.title, color: colors.text },
}));
