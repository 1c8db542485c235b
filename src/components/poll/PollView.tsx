import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useInk } from '../../hooks/useInk';
import { vote } from '../../redux/features/attachments/pollThunks';
import { MIN_TOUCH_SIZE, type } from '../../theme/tokens';
import type { Poll } from '../../types/poll';
import { toggled } from '../../utils/toggled';
import type { MediaProps } from '../media/mediaProps';
import { Touchable } from '../Touchable';
import { PollOptionRow } from './PollOptionRow';

function standingOf(poll: Poll) {
  if (poll.isClosed) return 'closed';
  if (poll.isRestricted) return 'restricted';
  if (!poll.showsResults && poll.options.some(option => option.isChosen))
    return 'resultsLater';
  const kind = poll.isQuiz ? 'quiz' : 'poll';
  return `${poll.isAnonymous ? 'anonymous' : 'public'}_${kind}` as const;
}

export function PollView({ message, media: poll, onMenu }: MediaProps<Poll>) {
  const { t } = useTranslation('translation', { keyPrefix: 'poll' });
  const dispatch = useStoreDispatch();
  const ink = useInk(message.isOutgoing);
  const canVote = poll.canVote && message.sendState === 'sent';
  const [unsent, setUnsent] = useState<number[]>([]);
  const ticks = canVote ? unsent : [];
  const color = { color: ink.text };
  const openMenu = () => onMenu(message.id);

  async function submit(indexes: number[]) {
    if (await dispatch(vote(message, indexes))) setUnsent([]);
  }

  function choose(index: number) {
    if (!canVote) openMenu();
    else if (!poll.allowsMany) submit([index]);
    else setUnsent(toggled(ticks, index));
  }

  const action = t(poll.canRetract ? 'retract' : 'vote');
  return (
    <>
      <Text style={[type.name, color]}>{poll.question}</Text>
      <Text style={[styles.kind, color]}>{t(standingOf(poll))}</Text>
      {poll.options.map(option => (
        <PollOptionRow
          key={option.index}
          {...{ poll, option, ink }}
          isTicked={
            option.isChosen || option.isPending || ticks.includes(option.index)
          }
          onPress={() => choose(option.index)}
          onLongPress={openMenu}
        />
      ))}
      {poll.explanation !== undefined && (
        <Text style={[styles.explanation, color]}>{poll.explanation}</Text>
      )}
      <View style={styles.footer}>
        <Text style={[type.caption, color]}>
          {t('votes', { count: poll.voterCount })}
        </Text>
        {(poll.canRetract || ticks.length > 0) && (
          <Touchable
            aria-label={action}
            onPress={() => submit(ticks)}
            style={styles.action}
          >
            <Text style={[type.name, { color: ink.link }]}>{action}</Text>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  kind: { ...type.caption, marginTop: 2, marginBottom: 4 },
  explanation: { ...type.preview, marginTop: 8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -8,
  },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
