import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../hooks/store';
import { selectRowMessages } from '../../redux/features/history/historySelectors';
import { themedStyles } from '../../theme/useTheme';
import type { Visual } from '../../types/media';
import { visualIn } from '../../utils/media/content';
import { MEDIA_WIDTH, type MediaProps } from './mediaProps';
import { VisualTile } from './VisualTile';

const GAP = 2;
const HALF = (MEDIA_WIDTH - GAP) / 2;
const [MIN_HEIGHT, MAX_HEIGHT, ROUND_SIZE] = [100, 320, 200];

/** Known before any byte arrives, so that nothing moves when one does. */
function frameOf(
  { kind, width, height }: Visual,
  index: number,
  count: number,
) {
  if (kind === 'roundVideo') return { width: ROUND_SIZE, height: ROUND_SIZE };
  // Pairs, after one wide tile if the count is odd.
  if (index > 0 || count % 2 === 0) return { width: HALF, height: HALF };
  const natural = Math.round((MEDIA_WIDTH * height) / width) || MEDIA_WIDTH;
  const tallest = count > 1 ? MAX_HEIGHT / 2 : MAX_HEIGHT;
  return {
    width: MEDIA_WIDTH,
    height: Math.min(Math.max(natural, MIN_HEIGHT), tallest),
  };
}

/** A picture or video, with any that were sent with it. */
export function Album({ message, onMenu }: Omit<MediaProps<Visual>, 'media'>) {
  const styles = useStyles();
  const members = useStoreSelector(
    state => (message.albumId ? selectRowMessages(state, message) : [message]),
    shallowEqual,
  );
  return (
    <View style={[styles.grid, members.length > 1 && styles.parted]}>
      {members.map((member, index) => {
        const media = visualIn(member.content);
        return (
          media && (
            <VisualTile
              key={member.id}
              message={member}
              media={media}
              onMenu={onMenu}
              {...frameOf(media, index, members.length)}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  parted: { backgroundColor: colors.background },
}));
