import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { lostCacheSeen } from '../../redux/features/auth/authSlice';
import { damageSeen } from '../../redux/features/settings/settingsSlice';
import { resetDamagedSettings } from '../../redux/features/settings/settingsThunks';
import { ConfirmationSheet } from '../Confirmation';

export function DamagePrompt() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const damage = useStoreSelector(state => state.settings.damage);
  const areas = new Set(damage.map(({ area }) => t(`damage.areas.${area}`)));
  const hasLostCache = useStoreSelector(state => state.auth.hasLostCache);
  if (hasLostCache)
    return (
      <ConfirmationSheet
        isOpen
        title={t('damage.cache.title')}
        warning={t('damage.cache.explanation')}
        choices={[]}
        cancelLabel={t('common.continue')}
        onCancel={() => dispatch(lostCacheSeen())}
      />
    );
  return (
    areas.size > 0 && (
      <ConfirmationSheet
        isOpen
        title={t('damage.title')}
        warning={t('damage.explanation', { areas: [...areas].join(', ') })}
        choices={[
          {
            label: t('damage.reset'),
            onPress: () => dispatch(resetDamagedSettings()),
          },
        ]}
        onCancel={() => dispatch(damageSeen())}
      />
    )
  );
}
