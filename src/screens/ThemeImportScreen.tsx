import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../components/Button';
import { Emblem } from '../components/Emblem';
import { Explanation } from '../components/Explanation';
import { CircleAlert } from '../components/icons';
import { Masthead } from '../components/Masthead';
import { Screen } from '../components/Screen';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { ThemePreview } from '../components/themes/ThemePreview';
import { TitleBar } from '../components/TitleBar';
import { useStoreDispatch } from '../hooks/store';
import { saveTheme } from '../redux/features/themes/themesThunks';
import type { ScreenProps } from '../types/navigation';
import { decodeTheme } from '../utils/themes/payload';

export function ThemeImportScreen({
  navigation,
  route,
}: ScreenProps<'ThemeImport'>) {
  const { payload } = route.params;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const theme = useMemo(() => decodeTheme(payload), [payload]);

  if (!theme)
    return (
      <Screen>
        <TitleBar title={t('themes.import')} onBack={navigation.goBack} />
        <Explanation
          picture={<Emblem icon={CircleAlert} tone="danger" />}
          title={t('themes.invalid')}
          text={t('themes.invalidReason')}
          action={
            <Button label={t('common.close')} onPress={navigation.goBack} />
          }
        />
      </Screen>
    );

  const keep = async (applies: boolean) => {
    // A second tap can land while the screen slides away.
    if (
      navigation.isFocused() &&
      (await dispatch(saveTheme(theme, { applies })))
    )
      navigation.goBack();
  };
  return (
    <SettingsPage
      title={t('themes.import')}
      footer={
        <ButtonRow>
          <Button
            size="shared"
            kind="quiet"
            label={t('themes.save')}
            onPress={() => keep(false)}
          />
          <Button
            size="shared"
            label={t('themes.apply')}
            onPress={() => keep(true)}
          />
        </ButtonRow>
      }
    >
      <SettingsGroup holds="content">
        <ThemePreview palette={theme.colors} />
        <Masthead title={theme.name} detail={t('themes.importLead')} />
      </SettingsGroup>
    </SettingsPage>
  );
}
