import { useStoreDispatch } from '../hooks/store';
import type { AppThunk } from '../redux/types';
import type { ButtonProps } from './Button';
import { Confirmation } from './Confirmation';

export type ActionChoice =
  (Pick<ButtonProps, 'label' | 'kind'> & { work: AppThunk<unknown> }) | false;

interface Props {
  title: string;
  warning: string;
  choices: ActionChoice[];
  onClose(): void;
  onChosen?(): void;
}

/** A confirmation that closes at once, and leaves its work to report any failure. */
export function ActionPrompt({ choices, onClose, onChosen, ...words }: Props) {
  const dispatch = useStoreDispatch();
  return (
    <Confirmation
      {...words}
      onCancel={onClose}
      choices={choices
        .filter(choice => choice !== false)
        .map(({ work, ...look }) => ({
          ...look,
          onPress() {
            onClose();
            dispatch(work);
            onChosen?.();
          },
        }))}
    />
  );
}
