import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch } from '../../hooks/store';
import { startNetwork } from '../../redux/features/auth/authThunks';
import { Button } from '../Button';
import { ConfirmationSheet } from '../Confirmation';
import { Emblem } from '../Emblem';
import { Explanation } from '../Explanation';
import { KeyRound } from '../icons';

/** The way on from a database that can no longer be opened. */
export function UnopenedDatabase({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Explanation
        picture={<Emblem icon={KeyRound} />}
        title={t('startUp.stopped')}
        text={reason}
        action={
          <>
            <Button
              label={t('common.tryAgain')}
              onPress={() => dispatch(startNetwork())}
            />
            <Button
              kind="link"
              label={t('startUp.signInAgain')}
              onPress={() => setIsAsking(true)}
            />
          </>
        }
      />
      <ConfirmationSheet
        isOpen={isAsking}
        title={t('startUp.confirmErase')}
        warning={t('startUp.whatIsErased')}
        choices={[
          {
            label: t('startUp.eraseAndSignIn'),
            onPress: () => dispatch(startNetwork({ isAfresh: true })),
          },
        ]}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
