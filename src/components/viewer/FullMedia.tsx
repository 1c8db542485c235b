import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import Video from 'react-native-video';
import type { Visual } from '../../types/media';
import { isPicture } from '../../utils/media/content';
import { ErrorText } from '../ErrorText';

interface Props extends Pick<Visual, 'kind' | 'mime' | 'width' | 'height'> {
  uri: string;
  isPaused: boolean;
  onDismiss(): void;
}

const noIndicator = () => <View />;

export const FullMedia = memo(
  ({ kind, mime, width, height, uri, isPaused, onDismiss }: Props) => {
    const { t } = useTranslation();
    const [hasFailed, setHasFailed] = useState(false);
    const onError = () => setHasFailed(true);
    if (hasFailed) return <ErrorText>{t('media.unreadable')}</ErrorText>;
    if (!isPicture({ mime })) {
      return (
        <Video
          source={{ uri }}
          controls
          paused={isPaused}
          repeat={kind === 'gif'}
          ignoreSilentSwitch="ignore"
          resizeMode="contain"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      );
    }
    return (
      <View style={StyleSheet.absoluteFill}>
        <ImageViewer
          imageUrls={[{ url: uri, width, height }]}
          renderImage={(image: ImageProps) => (
            <Image
              {...image}
              accessible
              aria-label={t(`attachment.${kind}`)}
              resizeMode="contain"
              // Android would otherwise keep only the pixels that fit unzoomed.
              resizeMethod="scale"
              onError={onError}
            />
          )}
          renderIndicator={noIndicator}
          backgroundColor="transparent"
          saveToLocalByLongPress={false}
          doubleClickInterval={250}
          enableSwipeDown
          onSwipeDown={onDismiss}
        />
      </View>
    );
  },
);
