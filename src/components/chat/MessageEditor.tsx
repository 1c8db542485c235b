import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CAPTION_MAX_LENGTH, MESSAGE_MAX_LENGTH } from '../../config/limits';
import { useStoreDispatch } from '../../hooks/store';
import { useBusy } from '../../hooks/useBusy';
import { editText } from '../../redux/features/history/messageThunks';
import type { Message } from '../../types/message';
import { wordsIn } from '../../utils/runs';
import { oneLine } from '../../utils/text';
import { DiscardPrompt } from '../DiscardPrompt';
import { InputBar } from './InputBar';
import { QuoteBar } from './QuoteBar';

interface Props {
  /** As it was when the edit began. It need not stay among the loaded messages. */
  message: Message;
  onDone(): void;
}

const AT_ONCE = {};

export function MessageEditor({ message, onDone }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'composer' });
  const dispatch = useStoreDispatch();
  const original = wordsIn(message.content)?.text ?? '';
  const isCaption = message.content.type === 'attachment';
  const [text, setText] = useState(original);
  const [isSaving, during] = useBusy();

  async function save() {
    const failure =
      text === original
        ? undefined
        : await during(dispatch(editText(message, text)));
    if (!failure) onDone();
    return failure;
  }

  return (
    <>
      <InputBar
        focus={AT_ONCE}
        limit={isCaption ? CAPTION_MAX_LENGTH : MESSAGE_MAX_LENGTH}
        allowsBlank={isCaption}
        text={text}
        onChange={setText}
        onSubmit={save}
        blankError={t('emptyEdit')}
        isBusy={isSaving}
      >
        <QuoteBar
          title={t('editing')}
          line={oneLine(original)}
          cancelLabel={t('cancelEdit')}
          onCancel={onDone}
        />
      </InputBar>
      <DiscardPrompt
        hasChanges={text !== original}
        warning={t('discardWarning')}
      />
    </>
  );
}
