import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Emblem } from './Emblem';
import { Explanation } from './Explanation';
import { CircleAlert } from './icons';

interface Props {
  title: string;
  reason: string;
  onRetry(): void;
}

export function ErrorState({ title, reason, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Explanation
      picture={<Emblem icon={CircleAlert} tone="danger" />}
      title={title}
      text={reason}
      action={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    />
  );
}
