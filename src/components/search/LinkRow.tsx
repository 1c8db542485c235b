import { useTranslation } from 'react-i18next';
import { useBusy } from '../../hooks/useBusy';
import { useOpenLink } from '../../hooks/useOpenLink';
import { gutter } from '../../theme/tokens';
import { AtSign, Link } from '../icons';
import { PeerRow } from '../PeerRow';
import { Spinner } from '../Spinner';

/** Offers to open what was typed. Telegram is not asked about it before the tap. */
export function LinkRow({
  href,
  username,
}: {
  href: string;
  username?: string;
}) {
  const { t } = useTranslation('translation', { keyPrefix: 'globalSearch' });
  const open = useOpenLink();
  const [isBusy, during] = useBusy();
  return (
    <PeerRow
      icon={username ? AtSign : Link}
      name={username ? t('openName', { username }) : t('openLink')}
      inset={gutter.list}
      onPress={() => isBusy || during(open(href))}
    >
      {isBusy && <Spinner />}
    </PeerRow>
  );
}
