import { useTranslation } from 'react-i18next';
import { Link } from '../components/icons';
import { Note } from '../components/Note';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import {
  NewThemeCard,
  ThemeCard,
  ThemeGrid,
} from '../components/themes/ThemeCard';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { chooseAppearance } from '../redux/features/settings/settingsThunks';
import { selectThemes } from '../redux/features/themes/themesSlice';
import { applyTheme } from '../redux/features/themes/themesThunks';
import { builtInPalettes } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';

export function ThemesScreen({ navigation }: ScreenProps<'Themes'>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const themes = useStoreSelector(selectThemes);
  const inUse = useTheme().palette;
  return (
    <SettingsPage title={t('themes.title')}>
      <SettingsGroup holds="content">
        <ThemeGrid>
          <NewThemeCard
            onPress={() => navigation.navigate('ThemeEditor', {})}
          />
          {(['light', 'dark'] as const).map(scheme => (
            <ThemeCard
              key={scheme}
              name={t(`settings.appearances.${scheme}`)}
              colors={builtInPalettes[scheme]}
              isActive={builtInPalettes[scheme] === inUse}
              onPress={() => dispatch(chooseAppearance(scheme))}
            />
          ))}
          {themes.map(({ id, name, colors }) => (
            <ThemeCard
              key={id}
              name={name}
              colors={colors}
              isActive={colors === inUse}
              onPress={() => dispatch(applyTheme(id))}
              onEdit={() => navigation.navigate('ThemeEditor', { id })}
            />
          ))}
        </ThemeGrid>
        <Note icon={Link}>{t('themes.howToImport')}</Note>
      </SettingsGroup>
    </SettingsPage>
  );
}
