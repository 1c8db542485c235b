import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GROUP_INVITEES_MAX } from '../../config/limits';
import { useStoreSelector } from '../../hooks/store';
import { selectSenderName } from '../../redux/features/peers/peersSelectors';
import { font, gutter, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { FooterBar } from '../FooterBar';
import { X } from '../icons';
import { PeopleList } from '../newChat/PeopleList';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { Touchable } from '../Touchable';
import { UserRow } from '../UserRow';

function Pill({ userId, onPress }: { userId: number; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const name = useStoreSelector(state =>
    selectSenderName(state, userId, 'firstName'),
  );
  return (
    <Touchable
      aria-label={t('newGroup.remove', { name })}
      hitSlop={{ top: 7, bottom: 7 }}
      onPress={onPress}
      style={styles.pill}
    >
      <Text numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <X size={14} color={colors.text} />
    </Touchable>
  );
}

interface Props {
  chosen: number[];
  onToggle(userId: number): void;
  onBack(): void;
  onNext(): void;
}

export function PeopleStep({ chosen, onToggle, onBack, onNext }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'newGroup' });
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const pills = useRef<ComponentRef<typeof ScrollView>>(null);
  const areTooMany = chosen.length > GROUP_INVITEES_MAX;
  return (
    <Screen>
      <TitleBar title={t('title')} onBack={onBack} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.body}
      >
        <ScrollView
          ref={pills}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => pills.current?.scrollToEnd()}
          style={styles.strip}
          contentContainerStyle={styles.pills}
        >
          {chosen.length === 0 && (
            <Text style={styles.prompt}>{t('prompt')}</Text>
          )}
          {chosen.map(id => (
            <Pill key={id} userId={id} onPress={() => onToggle(id)} />
          ))}
        </ScrollView>
        <PeopleList
          renderPerson={userId => (
            <UserRow
              userId={userId}
              inset={gutter.list}
              isChecked={chosen.includes(userId)}
              onPress={() => onToggle(userId)}
            />
          )}
        />
        {chosen.length > 0 && (
          <FooterBar>
            {areTooMany && (
              <ErrorText>
                {t('tooMany', { limit: GROUP_INVITEES_MAX })}
              </ErrorText>
            )}
            <Button
              label={t('next', { count: chosen.length })}
              isDisabled={areTooMany}
              onPress={onNext}
            />
          </FooterBar>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  body: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginTop: 6 },
  // As tall empty as full, so that the first choice does not move the list.
  pills: {
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: gutter.list,
  },
  prompt: { ...type.body, color: colors.muted },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: colors.tint,
  },
  name: {
    ...type.preview,
    maxWidth: 140,
    fontFamily: font.medium,
    color: colors.text,
  },
}));
