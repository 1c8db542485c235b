import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { deviceChanged } from '../redux/features/device/deviceSlice';
import { openPermissionSettings } from '../redux/features/device/deviceThunks';
import type { PermissionName } from '../types/device';
import { ActionPrompt } from './ActionPrompt';
import { Sheet } from './Sheet';

/** Opens when this permission has been refused, to say how to allow it. */
export function PermissionPrompt({ name }: { name: PermissionName }) {
  const { t } = useTranslation('translation', { keyPrefix: 'permission' });
  const dispatch = useStoreDispatch();
  const isRefused = useStoreSelector(
    state => state.device.refusedPermission === name,
  );
  const close = () => dispatch(deviceChanged({ refusedPermission: undefined }));
  const title = t(`${name}.title`);
  return (
    <Sheet isOpen={useIsFocused() && isRefused} label={title} onClose={close}>
      <ActionPrompt
        title={title}
        warning={t(`${name}.reason`)}
        choices={[
          {
            label: t('openSettings'),
            kind: 'primary',
            work: openPermissionSettings(name),
          },
        ]}
        onClose={close}
      />
    </Sheet>
  );
}
