import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { selectMessage } from '../../redux/features/history/historySelectors';
import { editText } from '../../redux/features/history/messageThunks';
import type { MessageRef } from '../../types/message';
import { oneLine } from '../../utils/text';
import { DiscardPrompt } from '../DiscardPrompt';
import { InputBar } from './InputBar';
import { QuoteBar } from './QuoteBar';

interface Props extends MessageRef {
  onDone(): void;
}

export function MessageEditor({ chatId, id, onDone }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'composer' });
  const dispatch = useStoreDispatch();
  const original = useStoreSelector(state => {
    const content = selectMessage(state, chatId, id)?.content;
    return content?.type === 'text' ? content.text : '';
  });
  const [text, setText] = useState(original);
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    setIsSaving(true);
    const failure =
      text === original
        ? undefined
        : await dispatch(editText({ chatId, id }, text));
    setIsSaving(false);
    if (!failure) onDone();
    return failure;
  }

  return (
    <>
      <InputBar
        takesFocus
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
