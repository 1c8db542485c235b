import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MAKERS } from '../../config/aiServices';
import type { AiSetupForm } from '../../hooks/useAiSetupForm';
import { AI_PROVIDERS } from '../../types/ai';
import { Choices } from '../Choices';
import { ErrorText } from '../ErrorText';
import { Field, useFieldStyles } from '../Field';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';
import { ModelList } from './ModelList';

export function SetupFields({ form }: { form: AiSetupForm }) {
  const { t } = useTranslation('translation', { keyPrefix: 'aiSettings' });
  const field = useFieldStyles();
  const { provider, issuer, savedHere, setup, problems, enter } = form;

  function keyHint() {
    if (issuer) return t('key.issuer', { name: issuer.name });
    return provider === 'compatible' && !savedHere
      ? t('key.anyWord')
      : undefined;
  }

  return (
    <>
      <Field
        isSecret
        label={t('key.label')}
        placeholder={
          savedHere
            ? t('key.saved', { ending: savedHere.keyEnding })
            : t('key.placeholder')
        }
        hint={keyHint()}
        error={problems.key && t(`key.${problems.key}`)}
        value={form.key}
        onChangeText={key => enter({ key })}
        autoComplete="off"
        importantForAutofill="no"
      />
      <View>
        <Text aria-hidden style={field.label}>
          {t('provider.label')}
        </Text>
        <Choices
          label={t('provider.label')}
          values={AI_PROVIDERS}
          chosen={provider}
          nameOf={each => MAKERS[each]?.name ?? t('provider.other')}
          onChoose={each => enter({ provider: each })}
        />
        {problems.provider && !problems.key && (
          <ErrorText>{t('provider.missing')}</ErrorText>
        )}
      </View>
      {provider === 'compatible' && (
        <Field
          label={t('address.label')}
          placeholder={t('address.placeholder')}
          hint={problems.address ? undefined : t('address.hint')}
          error={problems.address && t(`address.${problems.address}`)}
          value={form.address}
          onChangeText={address => enter({ provider, address })}
          inputMode="url"
        />
      )}
      <PickerField
        label={t('model.label')}
        value={setup?.model || t('model.automatic')}
        isLocked={form.busyWith !== undefined}
        onPress={form.pickModel}
      />
      <Sheet
        size="tall"
        isOpen={form.sheet === 'models'}
        label={t('model.label')}
        onClose={form.closeSheet}
      >
        {setup && <ModelList setup={setup} onChoose={form.chooseModel} />}
      </Sheet>
    </>
  );
}
