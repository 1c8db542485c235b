import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { CAPTION_MAX_LENGTH, SEND_MAX_LENGTH } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useDraft } from '../../hooks/useDraft';
import { useQuote } from '../../hooks/useQuote';
import { selectTray } from '../../redux/features/attachments/attachmentsSelectors';
import {
  selectIsSecret,
  selectWriteBarrier,
} from '../../redux/features/chats/chatsSelectors';
import { dismissKeyboard } from '../../redux/features/history/interactionThunks';
import { sendTapped } from '../../redux/features/history/messageThunks';
import { selectKeyboardMessage } from '../../redux/features/references/referencesSelectors';
import type { TextFormat } from '../../types/text';
import { tokenAt, withMention } from '../../utils/completion';
import { AttachButton } from '../attach/AttachButton';
import { AttachmentTray } from '../attach/AttachmentTray';
import { ChevronDown, LayoutGrid } from '../icons';
import { VoiceRecorder } from '../sound/VoiceRecorder';
import { StickerButton } from '../stickers/StickerButton';
import { BarrierNote } from './BarrierNote';
import { BotButtons } from './BotButtons';
import { ComposerButton } from './ComposerButton';
import { InputBar, type FocusRequest } from './InputBar';
import { QuoteBar } from './QuoteBar';
import { CommandPicker, MentionPicker } from './Suggestions';

export interface ComposerHandle {
  /** Makes the draft a reply, with `text` after what is typed. Nothing is sent. */
  addReply(replyToId: number, text?: string): void;
}

interface Props {
  ref: Ref<ComposerHandle>;
  chatId: number;
  onLink(link: TextFormat): void;
}

function ReplyBar({
  onCancel,
  ...reply
}: {
  chatId: number;
  replyToId: number;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  return (
    <QuoteBar
      {...useQuote(reply)}
      cancelLabel={t('composer.cancelReply')}
      onCancel={onCancel}
    />
  );
}

export function Composer({ ref, chatId, onLink }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { draft, ...editing } = useDraft(chatId);
  const barrier = useStoreSelector(state => selectWriteBarrier(state, chatId));
  const isSecret = useStoreSelector(state => selectIsSecret(state, chatId));
  const botMessage = useStoreSelector(state =>
    barrier ? undefined : selectKeyboardMessage(state, chatId),
  );
  const tray = useStoreSelector(state => selectTray(state, chatId));
  const isRecording = useStoreSelector(
    state => state.recording?.chatId === chatId,
  );
  const hasFiles = tray.uploads.length + tray.stagingCount > 0;
  const isEmpty = draft.text === '' && !hasFiles;
  const target = { chatId, replyToId: draft.replyToId };
  const [focus, setFocus] = useState<FocusRequest>();
  const [caret, setCaret] = useState(Infinity);
  const [hiddenKeysId, setHiddenKeysId] = useState<number>();
  const keys = botMessage?.keyboard?.rows;
  const areKeysShown = hiddenKeysId !== botMessage?.id;
  const token = barrier
    ? undefined
    : tokenAt(draft.text, Math.min(caret, draft.text.length));

  useImperativeHandle(ref, () => ({
    addReply(replyToId, text) {
      editing.addReply(replyToId, text);
      setFocus({});
    },
  }));

  const answerBot = useEffectEvent((id: number) => {
    if (!draft.replyToId) editing.addReply(id);
    dispatch(dismissKeyboard({ chatId, id }));
  });
  const questionId = keys?.length === 0 ? botMessage?.id : undefined;
  useEffect(() => {
    if (questionId) answerBot(questionId);
  }, [questionId]);

  return (
    <>
      {barrier && <BarrierNote chatId={chatId} barrier={barrier} />}
      {token?.kind === 'mention' && (
        <MentionPicker
          chatId={chatId}
          query={token.query}
          onChoose={user => {
            const completed = withMention(draft, token, user);
            editing.write(completed.written);
            setCaret(completed.caret);
            setFocus({ caret: completed.caret });
          }}
        />
      )}
      {token?.kind === 'command' && (
        <CommandPicker
          chatId={chatId}
          query={token.query}
          onChoose={text => {
            editing.clear();
            dispatch(sendTapped(chatId, { text, replyToId: draft.replyToId }));
          }}
        />
      )}
      {/* What was composed before the right to write was lost stays within reach. */}
      {(!barrier || !isEmpty) && (
        <InputBar
          text={draft.text}
          limit={hasFiles ? CAPTION_MAX_LENGTH : SEND_MAX_LENGTH}
          placeholder={hasFiles ? t('attach.caption') : undefined}
          allowsBlank={hasFiles}
          isWaiting={tray.stagingCount > 0}
          isSecret={isSecret}
          focus={focus}
          onChange={editing.type}
          onCaret={setCaret}
          onFocus={() => setHiddenKeysId(botMessage?.id)}
          onSubmit={editing.send}
          alternative={
            !barrier &&
            (isEmpty || isRecording) && (
              <>
                <StickerButton {...target} />
                <VoiceRecorder {...target} />
              </>
            )
          }
          accessory={
            <>
              {!barrier && <AttachButton chatId={chatId} />}
              {Boolean(keys?.length) && (
                <ComposerButton
                  icon={areKeysShown ? ChevronDown : LayoutGrid}
                  label={t(
                    areKeysShown
                      ? 'composer.hideKeyboard'
                      : 'composer.showKeyboard',
                  )}

                  onPress={() => {
                    Keyboard.dismiss();
                    setHiddenKeysId(areKeysShown ? botMessage?.id : undefined);
                  }}
                />
              )}
            </>
          }
        >
          {draft.replyToId !== undefined && (
            <ReplyBar
              chatId={chatId}
              replyToId={draft.replyToId}
              onCancel={editing.cancelReply}
            />
          )}
          {hasFiles && <AttachmentTray chatId={chatId} tray={tray} />}
        </InputBar>
      )}
      {botMessage && keys && areKeysShown && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.keys}
          contentContainerStyle={styles.keyRows}
        >
          <BotButtons message={botMessage} rows={keys} onLink={onLink} />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keys: { maxHeight: 220 },
  keyRows: { paddingHorizontal: 10, paddingBottom: 10 },
});
