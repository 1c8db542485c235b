import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../hooks/useTransfer';
import { ArrowDown, RotateCw, X } from '../icons';
import { Touchable } from '../Touchable';
import { Disc, type DiscLook } from './Disc';

const ICONS = {
  uploading: X,
  downloading: X,
  failed: RotateCw,
  absent: ArrowDown,
};

/** Starts, cancels or retries. Nothing once the file is here. */
export function TransferButton({
  transfer: { status, progress, toggle },
  ...look
}: DiscLook & { transfer: Transfer }) {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  return (
    <Touchable aria-label={t(`transfer.${status}`)} onPress={toggle}>
      <Disc icon={ICONS[status]} progress={progress} {...look} />
    </Touchable>
  );
}
