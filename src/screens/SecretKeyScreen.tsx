import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CircleCheck, TriangleAlert } from '../components/icons';
import { Note } from '../components/Note';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useStoreSelector } from '../hooks/store';
import { useChatIdentity } from '../hooks/useChatIdentity';
import { selectMembership } from '../redux/features/peers/peersSelectors';
import { keyShades } from '../theme/palettes';
import { MINOR_TEXT_MAX_SCALE, font, radius, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';
import { toKeyPicture } from '../utils/keyPicture';

const SIDE = 12;
const SIZE = 216;

const squareAt = (place: number) =>
  `M${place % SIDE} ${Math.floor(place / SIDE)}h1v1h-1z`;

export function SecretKeyScreen({ route }: ScreenProps<'SecretKey'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('translation', { keyPrefix: 'secretKey' });
  const styles = useStyles();
  const { name } = useChatIdentity(chatId);
  const { shades, lines } = toKeyPicture(
    useStoreSelector(state => selectMembership(state, chatId)?.keyHash ?? ''),
  );
  return (
    <SettingsPage title={t('title')}>
      <SettingsGroup holds="content">
        <View style={styles.mount}>
          <Svg
            role="img"
            aria-label={t('picture')}
            width={SIZE}
            height={SIZE}
            viewBox={`0 0 ${SIDE} ${SIDE}`}
          >
            {keyShades.map((fill, shade) => (
              <Path
                key={fill}
                fill={fill}
                d={shades
                  .map((each, place) => (each === shade ? squareAt(place) : ''))
                  .join('')}
              />
            ))}
          </Svg>
        </View>
        <Text
          maxFontSizeMultiplier={MINOR_TEXT_MAX_SCALE}
          style={styles.digits}
        >
          {lines.join('\n')}
        </Text>
      </SettingsGroup>
      <SettingsGroup holds="content">
        <Text style={styles.lead}>{t('compare', { name })}</Text>
        <Note icon={CircleCheck}>{t('same')}</Note>
        <Note icon={TriangleAlert}>{t('different')}</Note>
      </SettingsGroup>
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  mount: {
    alignSelf: 'center',
    marginTop: 8,
    padding: 12,
    borderRadius: radius.large,
    backgroundColor: colors.field,
  },
  digits: {
    ...type.reading,
    fontFamily: font.code,
    color: colors.text,
    textAlign: 'center',
  },
  lead: { ...type.body, color: colors.text },
}));
