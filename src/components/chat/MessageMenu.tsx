import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useLookup } from '../../hooks/useLookup';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import { copyText } from '../../redux/features/device/deviceThunks';
import { fetchAllowedReactions } from '../../redux/features/history/interactionThunks';
import { gutter } from '../../theme/tokens';
import type { AiAction } from '../../types/ai';
import type { Message, MessageAbilities } from '../../types/message';
import { mediaIn } from '../../utils/media/content';
import { wordsIn } from '../../utils/runs';
import { AssistantTiles } from '../assistant/AssistantTiles';
import { ReportFlow } from '../chatInfo/ReportFlow';
import * as icons from '../icons';
import { ShareTile } from '../media/ShareTile';
import { MessageExcerpt } from './MessageExcerpt';
import {
  ClosePollPrompt,
  DeletePrompt,
  PinPrompt,
  UnpinPrompt,
} from './MessagePrompts';
import { ReactionTray } from './ReactionTray';
import { Tile, TileRow } from '../Tile';

interface Props {
  message: Message;
  abilities: MessageAbilities;
  /** Absent while the composer is taken or missing. */
  onReply?(): void;
  onEdit?(): void;
  onForward(): void;
  onAssist(action: AiAction): void;
  onClose(): void;
}

const PROMPTS = {
  delete: DeletePrompt,
  pin: PinPrompt,
  unpin: UnpinPrompt,
  closePoll: ClosePollPrompt,
};

export function MessageMenu({
  message,
  abilities,
  onReply,
  onEdit,
  onForward,
  onAssist,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [step, setStep] = useState<keyof typeof PROMPTS | 'react' | 'report'>();
  const { chatId, id, content } = message;
  const canReport = useStoreSelector(
    state => selectChat(state, chatId)?.canReport && !message.isOutgoing,
  );
  const allowed = useLookup(fetchAllowedReactions, { chatId, id }).result ?? [];
  const words = wordsIn(content);
  const media = mediaIn(content);
  const isOpenPoll = media?.kind === 'poll' && !media.isClosed;
  const takesText =
    content.type === 'text' ||
    (content.type === 'attachment' && content.takesCaption);
  const pinning = message.isPinned ? 'unpin' : 'pin';
  const reactions = { message, allowed, onDone: onClose };

  if (step === 'react') return <ReactionTray layout="grid" {...reactions} />;
  if (step === 'report')
    return <ReportFlow chatId={chatId} messageId={id} onClose={onClose} />;
  if (step) {
    const Prompt = PROMPTS[step];
    return <Prompt message={message} abilities={abilities} onClose={onClose} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {allowed.length > 0 && <ReactionTray layout="row" {...reactions} />}
      <MessageExcerpt message={message} />
      <TileRow>
        {abilities.canReply && onReply && (
          <Tile icon={icons.Reply} label={t('menu.reply')} onPress={onReply} />
        )}
        {abilities.canForward && (
          <Tile
            icon={icons.Forward}
            label={t('menu.forward')}
            onPress={onForward}
          />
        )}
        {abilities.canCopy && words && (
          <Tile
            icon={icons.Copy}
            label={t('menu.copy')}
            onPress={() => {
              onClose();
              dispatch(copyText(words.text));
            }}
          />
        )}
        {abilities.canEdit && takesText && onEdit && (
          <Tile icon={icons.Pencil} label={t('menu.edit')} onPress={onEdit} />
        )}
        <ShareTile message={message} onDone={onClose} />
        {abilities.canEdit && isOpenPoll && (
          <Tile
            icon={icons.Square}
            label={t('poll.close')}
            onPress={() => setStep('closePoll')}
          />
        )}
        {abilities.canPin && (
          <Tile
            icon={message.isPinned ? icons.PinOff : icons.Pin}
            label={t(`menu.${pinning}`)}
            onPress={() => setStep(pinning)}
          />
        )}
        {allowed.length > 0 && (
          <Tile
            icon={icons.SmilePlus}
            label={t('menu.react')}
            onPress={() => setStep('react')}
          />
        )}
        {canReport && (
          <Tile
            isDanger
            icon={icons.Flag}
            label={t('chatAction.report')}
            onPress={() => setStep('report')}
          />
        )}
        {(abilities.canDeleteForMe || abilities.canDeleteForEveryone) && (
          <Tile
            isDanger
            icon={icons.Trash}
            label={t('menu.delete')}
            onPress={() => setStep('delete')}
          />
        )}
      </TileRow>
      <AssistantTiles message={message} onChoose={onAssist} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 16,
    paddingHorizontal: gutter.list,
    paddingTop: 6,
    paddingBottom: 20,
  },
});
