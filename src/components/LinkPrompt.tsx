import { useTranslation } from 'react-i18next';
import type { Links } from '../hooks/useLinks';
import { ConfirmationSheet } from './Confirmation';

export function LinkPrompt({ links }: { links: Links }) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isOpen={links.isAsking}
      title={t('text.confirmLink')}
      warning={links.target}
      choices={[
        { label: t('text.openLink'), kind: 'primary', onPress: links.confirm },
      ]}
      onCancel={links.cancel}
    />
  );
}
