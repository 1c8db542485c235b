import { useTranslation } from 'react-i18next';
import { Introduction } from '../components/aiSettings/Introduction';
import { SetupActions } from '../components/aiSettings/SetupActions';
import { SetupFields } from '../components/aiSettings/SetupFields';
import { WhatIsSent } from '../components/aiSettings/WhatIsSent';
import { DiscardPrompt } from '../components/DiscardPrompt';
import { Trash } from '../components/icons';
import { DangerRow } from '../components/settings/DangerRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { useAiSetupForm } from '../hooks/useAiSetupForm';
import { removeAiAccount } from '../redux/features/ai/accountThunks';
import { chooseAiLanguage } from '../redux/features/settings/settingsThunks';
import { AI_LANGUAGES } from '../types/ai';

export function AiSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { aiAccount, aiLanguage } = useStoreSelector(state => state.settings);
  const form = useAiSetupForm();
  return (
    <SettingsPage title={t('ai.title')}>
      <SettingsGroup holds="content">
        <Introduction isOn={aiAccount !== undefined} />
      </SettingsGroup>
      <SettingsGroup holds="content">
        <SetupFields form={form} />
        <SetupActions form={form} />
      </SettingsGroup>
      <SettingsGroup holds="content" title={t('aiSettings.sent.title')}>
        <WhatIsSent destination={form.setup} />
      </SettingsGroup>
      <SettingsGroup holds="choices" title={t('aiSettings.language')}>
        {AI_LANGUAGES.map((language, index) => (
          <SettingsRow
            key={language}
            label={t(`ai.lang.${language}`)}
            isChosen={language === aiLanguage}
            hasDivider={index > 0}
            onPress={() => dispatch(chooseAiLanguage(language))}
          />
        ))}
      </SettingsGroup>
      {aiAccount && (
        <DangerRow
          icon={Trash}
          label={t('aiSettings.remove')}
          question={t('aiSettings.confirmRemove')}
          warning={t('aiSettings.removeWarning')}
          onConfirm={() => dispatch(removeAiAccount())}
        />
      )}
      <DiscardPrompt
        hasChanges={form.key.trim() !== ''}
        warning={t('aiSettings.discardWarning')}
      />
    </SettingsPage>
  );
}
