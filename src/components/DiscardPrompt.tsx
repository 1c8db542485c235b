import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './Confirmation';

interface Props {
  hasChanges: boolean;
  warning: string;
}

/** Asks before the screen is left with unsaved changes. */
export function DiscardPrompt({ hasChanges, warning }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setHeldExit(data.action));
  return (
    <ConfirmationSheet
      isOpen={heldExit !== undefined}
      title={t('common.confirmDiscard')}
      warning={warning}
      choices={[
        {
          label: t('common.discard'),
          onPress: () => heldExit && navigation.dispatch(heldExit),
        },
      ]}
      onCancel={() => setHeldExit(undefined)}
    />
  );
}
