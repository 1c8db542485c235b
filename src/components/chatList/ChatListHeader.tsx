import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { Settings } from '../icons';
import { Logo } from '../Logo';
import { SearchPill } from '../SearchBox';
import { TabHeader } from '../TabHeader';

interface Props {
  onSearch(): void;
  onSettings(): void;
}

export function ChatListHeader({ onSearch, onSettings }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <TabHeader picture={<Logo size={34} />} title={t('appName')}>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          color={colors.text}
          size={20}
          onPress={onSettings}
          discStyle={{ backgroundColor: colors.field }}
        />
      </TabHeader>
      <SearchPill hint={t('globalSearch.hint')} onPress={onSearch} />
    </>
  );
}
