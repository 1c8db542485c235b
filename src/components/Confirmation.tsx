import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { gutter, type } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  warning: string | ReactElement;
  choices: ButtonProps[];
  cancelLabel?: string;
  onCancel(): void;
}

/** The content of a sheet that asks before going on. */
export function Confirmation({
  title,
  warning,
  choices,
  cancelLabel,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.body}>
        {typeof warning === 'string' ? (
          <Text style={styles.warning}>{warning}</Text>
        ) : (
          warning
        )}
      </View>
      {choices.map(choice => (
        <Button key={choice.label} kind="danger" {...choice} />
      ))}
      <Button
        kind="link"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </ScrollView>
  );
}

export function ConfirmationSheet({
  isOpen,
  ...content
}: Props & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} label={content.title} onClose={content.onCancel}>
      <Confirmation {...content} />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  content: { paddingHorizontal: gutter.list, paddingVertical: 12, gap: 8 },
  title: { ...type.title, color: colors.text, textAlign: 'center' },
  body: { marginTop: 4, marginBottom: 12 },
  warning: { ...type.body, color: colors.muted, textAlign: 'center' },
}));
