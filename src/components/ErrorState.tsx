import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { Explanation } from './Explanation';
import { CircleAlert } from './icons';

interface Props {
  title: string;
  reason: string;
  onRetry(): void;
}

export function ErrorState({ title, reason, onRetry }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Explanation
      picture={
        <CircleAlert size={44} strokeWidth={1.5} color={colors.danger} />
      }
      title={title}
      text={reason}
      action={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    />
  );
}
