import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { type } from '../../theme/tokens';
import type { AttachmentKind } from '../../types/message';
import * as icons from '../icons';

const GLYPHS: Partial<Record<AttachmentKind, icons.Icon>> = {
  photo: icons.Picture,

  location: icons.MapPin,
  contact: icons.UserRound,
  call: icons.Phone,
};

/** Stands for content that Linnet does not draw. */
export function AttachmentName({
  kind,
  color,
}: {
  kind: AttachmentKind;
  color: string;
}) {
  const { t } = useTranslation();
  const Glyph = GLYPHS[kind] ?? icons.CircleQuestionMark;
  return (
    <View style={styles.row}>
      <Glyph size={24} strokeWidth={1.75} color={color} />
      <View style={styles.words}>
        <Text style={[type.name, { color }]}>{t(`attachment.${kind}`)}</Text>
        <Text style={[type.caption, { color }]}>{t('chat.cannotShow')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 2,
  },
  words: { flexShrink: 1 },
});
