import { useTranslation } from 'react-i18next';
import type { AiSetupForm } from '../../hooks/useAiSetupForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hostOf } from '../../utils/ai/address';
import { FailureNotice } from '../assistant/FailureNotice';
import { Button, ButtonRow } from '../Button';
import { ConfirmationSheet } from '../Confirmation';
import { CircleCheck } from '../icons';
import { Note } from '../Note';
import { WhatIsSent } from './WhatIsSent';

export function SetupActions({ form }: { form: AiSetupForm }) {
  const { t } = useTranslation('translation', { keyPrefix: 'aiSettings' });
  const { setup, savedHere, busyWith, failure } = form;
  const host = setup ? hostOf(setup.baseUrl) : '';
  const success =
    form.works && setup ? t('works', { model: setup.model }) : undefined;
  useAnnouncement(success);
  return (
    <>
      {failure && <FailureNotice failure={failure} host={host} />}
      {success !== undefined && (
        <Note icon={CircleCheck} tone="success">
          {success}
        </Note>
      )}
      <ButtonRow>
        <Button
          size="shared"
          kind="quiet"
          label={t('test')}
          isBusy={busyWith === 'test'}
          onPress={form.test}
        />
        {(!savedHere || setup?.key !== undefined) && (
          <Button
            size="shared"
            label={t('save')}
            isBusy={busyWith === 'save'}
            onPress={form.save}
          />
        )}
      </ButtonRow>
      <ConfirmationSheet
        isOpen={form.sheet === 'consent'}
        title={t('confirmSave')}
        warning={<WhatIsSent destination={setup} />}
        choices={[
          { label: t('consent'), kind: 'primary', onPress: form.consent },
        ]}
        onCancel={form.closeSheet}
      />
    </>
  );
}
