import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, ButtonRow } from '../components/Button';
import { DiscardPrompt } from '../components/DiscardPrompt';
import { ErrorText } from '../components/ErrorText';
import { Field } from '../components/Field';
import { Trash } from '../components/icons';
import { DangerRow } from '../components/settings/DangerRow';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { ColourSheet } from '../components/themes/ColourSheet';
import { SlotRow } from '../components/themes/SlotRow';
import { ThemePreview } from '../components/themes/ThemePreview';
import { THEME_NAME_MAX_LENGTH } from '../config/limits';
import { useStoreDispatch } from '../hooks/store';
import { useThemeForm } from '../hooks/useThemeForm';
import { deleteTheme } from '../redux/features/themes/themesThunks';
import { gutter } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import type { ScreenProps } from '../types/navigation';
import { SLOTS, type Slot } from '../types/theme';
import { readHex } from '../utils/themes/form';

/** On a shorter screen, a fixed preview and the keyboard would leave no room between. */
const ROOMY_HEIGHT = 760;

export function ThemeEditorScreen({
  navigation,
  route,
}: ScreenProps<'ThemeEditor'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'themes' });
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const { height, fontScale } = useWindowDimensions();
  const { saved, typed, palette, ...form } = useThemeForm(route.params.id);
  const [picker, setPicker] = useState({
    slot: 'primary' as Slot,
    isOpen: false,
  });
  const [isDeleted, setIsDeleted] = useState(false);
  // Not until DiscardPrompt has let go.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const badSlot =
    form.isChecked && SLOTS.find(slot => !readHex(typed.colors[slot]));
  const nameError =
    form.nameProblem &&
    t(`nameProblem.${form.nameProblem}`, { limit: THEME_NAME_MAX_LENGTH });
  // The field at fault may be scrolled out of sight.
  const faultyField = nameError ? t('name') : badSlot && t(`slots.${badSlot}`);
  const preview = (
    <View style={styles.preview}>
      <ThemePreview palette={palette} />
    </View>
  );
  return (
    <SettingsPage
      title={t(saved ? 'edit' : 'new')}
      header={isRoomy && preview}
      footer={
        <>
          {faultyField && (
            <ErrorText>{t('fixField', { name: faultyField })}</ErrorText>
          )}
          <ButtonRow>
            <Button
              size="snug"
              kind="quiet"
              label={t('save')}
              onPress={() => form.save(false)}
            />
            <Button
              size="snug"
              kind="quiet"
              label={t('share')}
              onPress={form.share}
            />
            <Button
              size="snug"
              label={t('apply')}
              onPress={() => form.save(true)}
            />
          </ButtonRow>
        </>
      }
    >
      {!isRoomy && preview}
      <SettingsGroup holds="content">
        <Field
          autoCapitalize="sentences"
          label={t('name')}
          value={typed.name}
          error={nameError}
          onChangeText={form.setName}
        />
      </SettingsGroup>
      <SettingsGroup holds="rows">
        {SLOTS.map(slot => (
          <SlotRow
            key={slot}
            slot={slot}
            palette={palette}
            typed={typed.colors[slot]}
            isChecked={form.isChecked}
            onChange={text => form.setColour(slot, text)}
            onPick={() => setPicker({ slot, isOpen: true })}
          />
        ))}
      </SettingsGroup>
      {saved && (
        <DangerRow
          icon={Trash}
          label={t('delete')}
          question={t('confirmDelete', { name: saved.name })}
          warning={t('deleteWarning')}
          onConfirm={() => dispatch(deleteTheme(saved.id)).then(setIsDeleted)}
        />
      )}
      <ColourSheet
        {...picker}
        palette={palette}
        onChange={hex => form.setColour(picker.slot, hex)}
        onClose={() => setPicker({ ...picker, isOpen: false })}
      />
      <DiscardPrompt
        hasChanges={form.hasChanges && !isDeleted}
        warning={t('discardWarning')}
      />
    </SettingsPage>
  );
}

const useStyles = themedStyles(colors => ({
  preview: {
    paddingHorizontal: gutter.settings,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
