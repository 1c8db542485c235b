import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useMessageLine } from '../../hooks/useMessageLine';
import { saveFile, shareFile } from '../../redux/features/files/filesThunks';
import { MIN_TOUCH_SIZE, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Export } from '../../types/media';
import type { Message } from '../../types/message';
import { IconButton } from '../IconButton';
import { ArrowLeft, Check, Download, Share } from '../icons';
import { Countdown } from '../secretChat/Countdown';

interface Props {
  message: Message;
  /** Present once there is a file that may leave the app. */
  file?: Export;
  onBack(): void;
}

export function ViewerBar({ message, file, onBack }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const { sender } = useMessageLine(message, 'fullName');
  const [saving, setSaving] = useState<'busy' | 'done'>();
  const look = { color: colors.onMedia, size: 18, discStyle: styles.disc };

  async function save(saved: Export) {
    setSaving('busy');
    setSaving((await dispatch(saveFile(saved))) ? 'done' : undefined);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={onBack}
        {...look}
      />
      <Text role="heading" numberOfLines={1} style={styles.sender}>
        {message.isOutgoing ? t('common.you') : sender}
      </Text>
      {message.timer?.seconds ? (
        <Countdown chatId={message.chatId} id={message.id} {...message.timer} />
      ) : null}
      {file && (
        <>
          {saving === 'busy' ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.onMedia}
              style={styles.spinner}
            />
          ) : (
            <IconButton
              icon={saving ? Check : Download}
              label={t('media.save')}
              isDisabled={saving === 'done'}
              onPress={() => save(file)}
              {...look}
            />
          )}
          <IconButton
            icon={Share}
            label={t('media.share')}
            onPress={() => dispatch(shareFile(file))}
            {...look}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 10 },
  sender: { ...type.name, flex: 1, marginLeft: 4, color: colors.onMedia },
  disc: { backgroundColor: colors.mediaButton },
  spinner: { width: MIN_TOUCH_SIZE },
}));
