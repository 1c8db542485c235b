import type { ComponentProps } from 'react';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatStatus } from '../../hooks/useChatStatus';
import { gutter } from '../../theme/tokens';
import { PeerRow } from '../PeerRow';

type Props = Omit<ComponentProps<typeof PeerRow>, 'name'> & { chatId: number };

/** Its status tells a secret chat from the ordinary one with the same person. */
export function TargetRow({ chatId, detail, ...row }: Props) {
  const status = useChatStatus(chatId);
  return (
    <PeerRow
      {...useChatIdentity(chatId)}
      detail={detail ?? status}
      inset={gutter.list}
      {...row}
    />
  );
}
