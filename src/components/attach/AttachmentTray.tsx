import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import type { Tray } from '../../redux/features/attachments/attachmentsSlice';
import { detach } from '../../redux/features/attachments/attachmentsThunks';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Upload } from '../../types/media';
import { IconButton } from '../IconButton';
import { FileText, Film, Mic, X } from '../icons';

const GLYPHS = { video: Film, document: FileText, voice: Mic };

function Card({ upload, onRemove }: { upload: Upload; onRemove(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind, file } = upload;
  const name = kind === 'voice' ? t('attachment.voice') : upload.name;
  const Glyph = kind === 'photo' || kind === 'gif' ? undefined : GLYPHS[kind];
  return (
    <View style={[styles.card, Glyph && styles.named]}>
      {Glyph ? (
        <>
          <Glyph size={22} color={colors.icon} />
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </>
      ) : (
        <Image aria-hidden source={{ uri: file.uri }} style={styles.picture} />
      )}
      <View style={styles.corner}>
        <IconButton
          icon={X}
          label={t('attach.remove', { name })}
          color={colors.onMedia}
          size={14}
          discStyle={styles.cross}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

/** The files that Send will send. */
export function AttachmentTray({
  chatId,
  tray,
}: {
  chatId: number;
  tray: Tray;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.cards}
    >
      {tray.uploads.map(upload => (
        <Card
          key={upload.file.key}
          upload={upload}
          onRemove={() => dispatch(detach(chatId, upload))}
        />
      ))}
      {tray.stagingCount > 0 && (
        <ActivityIndicator
          aria-label={t('attach.preparing')}
          color={colors.icon}
          style={styles.card}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  cards: { gap: 8 },
  card: {
    width: 76,
    minHeight: 76,
    borderRadius: radius.medium,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  named: { width: 120, justifyContent: 'space-between', padding: 8 },
  name: { ...type.caption, color: colors.text },
  picture: { flex: 1 },
  corner: { position: 'absolute', top: -6, right: -6 },
  cross: { width: 22, height: 22, backgroundColor: colors.mediaVeil },
}));
