import { useState } from 'react';
import { ConfirmationSheet } from '../Confirmation';
import type { Icon } from '../icons';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

interface Props {
  icon: Icon;
  label: string;
  question: string;
  warning: string;
  onConfirm(): Promise<unknown>;
}

/** A row in a group of its own, which asks before it acts. */
export function DangerRow({
  icon,
  label,
  question,
  warning,
  onConfirm,
}: Props) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <SettingsGroup holds="rows">
      <SettingsRow
        isDanger
        icon={icon}
        label={label}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmationSheet
        isOpen={isAsking}
        title={question}
        warning={warning}
        choices={[{ label, onPress: () => onConfirm().then(close) }]}
        onCancel={close}
      />
    </SettingsGroup>
  );
}
