import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOUBLE_TAP_MS } from '../../config/limits';
import { useStoreDispatch } from '../../hooks/store';
import type { Assistant } from '../../hooks/useAssistant';
import { useLasting } from '../../hooks/useLasting';
import { copyText } from '../../redux/features/device/deviceThunks';
import { remedyFor } from '../../utils/ai/failure';
import { plainTextOf } from '../../utils/runs';
import { Button, ButtonRow } from '../Button';
import { Check, Copy, RotateCw, Square } from '../icons';

interface Props {
  assistant: Assistant;
  onInsert?(text: string): void;
  onSettings(): void;
  onClose(): void;
}

export function AnswerActions({
  assistant,
  onInsert,
  onSettings,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [copiedId, setCopiedId] = useState<string>();
  const { task, access, answer, output, needsConsent } = assistant;
  // The button appears under the finger that asked, and a double tap is not consent.
  const canConsent = useLasting(needsConsent, DOUBLE_TAP_MS);
  const retry = {
    icon: RotateCw,
    label: t('ai.retry'),
    isDisabled: access !== 'open' && access !== 'onConsent',
    onPress: assistant.retry,
  };

  if (needsConsent) {
    return (
      <ButtonRow>
        <Button
          size="shared"
          kind="quiet"
          label={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          size="shared"
          label={t('ai.secret.confirm')}
          isDisabled={!canConsent}
          onPress={assistant.consent}
        />
      </ButtonRow>
    );
  }
  if (answer?.state === 'loading') {
    return (
      <ButtonRow>
        <Button
          size="shared"
          kind="quiet"
          icon={Square}
          label={t('ai.stop')}
          onPress={assistant.stop}
        />
      </ButtonRow>
    );
  }
  if (!output) {
    const remedy = remedyFor(answer?.failure);
    return (
      <ButtonRow>
        {remedy !== 'retry' && (
          <Button
            size="shared"
            kind={remedy === 'settings' ? 'primary' : 'quiet'}
            label={t('ai.openSettings')}
            onPress={onSettings}
          />
        )}
        <Button
          size="shared"
          kind={remedy === 'settings' ? 'quiet' : 'primary'}
          {...retry}
        />
      </ButtonRow>
    );
  }

  const text = plainTextOf(output.runs);
  const canInsert = task.action === 'draft' && onInsert !== undefined;
  const size = canInsert ? 'icon' : 'shared';
  const isCopied = copiedId === answer?.id;
  async function copy() {
    if (await dispatch(copyText(text))) setCopiedId(answer?.id);
  }
  return (
    // A new row, so that a press begun on Stop cannot end on Copy.
    <ButtonRow key="answered">
      <Button
        size={size}
        kind="quiet"
        icon={isCopied ? Check : Copy}
        label={t(isCopied ? 'toast.copied' : 'menu.copy')}
        onPress={copy}
      />
      <Button size={size} kind="quiet" {...retry} />
      {canInsert && (
        <Button
          size="shared"
          label={t('ai.insert')}
          onPress={() => onInsert(text)}
        />
      )}
    </ButtonRow>
  );
}
