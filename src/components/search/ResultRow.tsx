import { memo } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatStatus } from '../../hooks/useChatStatus';
import { selectUsername } from '../../redux/features/peers/peersSelectors';
import { gutter } from '../../theme/tokens';
import { PeerRow } from '../PeerRow';

interface Props {
  /** A chat, or a contact with whom there is none yet. */
  peerId: number;
  onOpen(peerId: number): void;
}

export const ResultRow = memo(({ peerId, onOpen }: Props) => {
  const username = useStoreSelector(state => selectUsername(state, peerId));
  const status = useChatStatus(peerId);
  return (
    <PeerRow
      {...useChatIdentity(peerId)}
      detail={[username && `@${username}`, status].filter(Boolean).join(' · ')}
      inset={gutter.list}
      onPress={() => onOpen(peerId)}
    />
  );
});
