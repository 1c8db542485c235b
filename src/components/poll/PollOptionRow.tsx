import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { Ink } from '../../hooks/useInk';
import {
  MIN_TOUCH_SIZE,
  centred,
  font,
  radius,
  type,
} from '../../theme/tokens';
import type { Poll, PollOption } from '../../types/poll';
import { Check, Clock, X } from '../icons';
import { Touchable } from '../Touchable';

interface Props {
  poll: Poll;
  option: PollOption;
  /** Chosen, sent or not. */
  isTicked: boolean;
  ink: Ink;
  onPress(): void;
  onLongPress(): void;
}

export function PollOptionRow({
  poll,
  option,
  isTicked,
  ink,
  ...presses
}: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'poll' });
  const { text, percent, isCorrect } = option;
  const { showsResults, allowsMany } = poll;
  const isWrong = showsResults && poll.isQuiz && option.isChosen && !isCorrect;
  const isRight = showsResults && isCorrect;
  const Verdict = isWrong ? X : Check;
  const Mark = option.isPending ? Clock : Verdict;
  const share = t('percent', { percent });
  const fill = { backgroundColor: ink.fill };
  const color = { color: ink.text };
  return (
    <Touchable
      role={allowsMany ? 'checkbox' : 'radio'}
      aria-checked={isTicked}
      aria-label={[
        text,
        showsResults && share,
        isRight && t('correct'),
        isWrong && t('wrong'),
      ]
        .filter(Boolean)
        .join(', ')}
      {...presses}
      style={styles.row}
    >
      <View
        style={[
          styles.box,
          allowsMany && styles.square,
          (!showsResults || isRight) && { borderColor: ink.fill },
          isTicked && fill,
        ]}
      >
        {(isTicked || isRight) && (
          <Mark
            size={14}
            strokeWidth={3}
            color={isTicked ? ink.onFill : ink.fill}
          />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text style={[styles.text, color]}>{text}</Text>
          {showsResults && <Text style={[styles.share, color]}>{share}</Text>}
        </View>
        {showsResults && (
          <View style={styles.gauge}>
            <View style={[styles.track, fill]} />
            <View style={[styles.bar, fill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const bar = { height: 4, borderRadius: radius.full } as const;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
  },
  box: {
    ...centred,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  square: { borderRadius: 6 },
  body: { flex: 1 },
  line: { flexDirection: 'row', gap: 8 },
  text: { ...type.body, flex: 1, textAlign: 'left' },
  share: {
    ...type.body,
    fontFamily: font.semibold,
    fontVariant: ['tabular-nums'],
  },
  // Outside the flow, so that results do not move the options.
  gauge: { position: 'absolute', left: 0, right: 0, bottom: -6 },
  bar,
  track: { ...bar, position: 'absolute', width: '100%', opacity: 0.25 },
});
