import { Image, StyleSheet } from 'react-native';
import { useFile } from '../../hooks/useFile';
import type { Visual } from '../../types/media';

/** A blur of the picture to come. Under a cover, nothing in it can be made out. */
export function Placeholder({
  media: { placeholder, cover },
  isOnScreen,
}: {
  media: Visual;
  isOnScreen: boolean;
}) {
  const isInline = typeof placeholder === 'string';
  const file = useFile(isInline ? undefined : placeholder, isOnScreen);
  const uri = isInline ? `data:image/jpeg;base64,${placeholder}` : file.uri;
  return (
    uri !== undefined && (
      <Image
        aria-hidden
        source={{ uri }}
        blurRadius={cover ? 24 : 4}
        style={styles.blur}
      />
    )
  );
}

const styles = StyleSheet.create({
  // A blur fades at its edges, so those lie outside the tile.
  blur: { position: 'absolute', inset: -24 },
});
