import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { selectMessage } from '../../redux/features/history/historySelectors';
import { editText } from '../../redux/features/history/messageThunks';
import { font, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { MessageRef } from '../../types/message';
import { oneLine } from '../../utils/text';
import { Confirmation } from '../Confirmation';
import { IconButton } from '../IconButton';
import { X } from '../icons';
import { Sheet } from '../Sheet';
import { InputBar } from './InputBar';

interface Props extends MessageRef {
  onDone(): void;
}

export function MessageEditor({ chatId, id, onDone }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'composer' });
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const original = useStoreSelector(state => {
    const content = selectMessage(state, chatId, id)?.content;
    return content?.type === 'text' ? content.text : '';
  });
  const [text, setText] = useState(original);
  const [isSaving, setIsSaving] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  const stay = () => setHeldExit(undefined);
  usePreventRemove(text !== original, ({ data }) => setHeldExit(data.action));

  async function save() {
    setIsSaving(true);
    const failure =
      text === original
        ? undefined
        : await dispatch(editText({ chatId, id }, text));
    setIsSaving(false);
    if (!failure) onDone();
    return failure;
  }

  return (
    <InputBar
      takesFocus
      text={text}
      onChange={setText}
      onSubmit={save}
      blankError={t('emptyEdit')}
      isBusy={isSaving}
    >
      <View style={styles.quote}>
        <View style={styles.words}>
          <Text style={styles.title}>{t('editing')}</Text>
          <Text numberOfLines={1} style={styles.original}>
            {oneLine(original)}
          </Text>
        </View>
        <IconButton
          icon={X}
          label={t('cancelEdit')}
          color={colors.muted}
          size={16}
          onPress={onDone}
        />
        <Sheet
          isOpen={heldExit !== undefined}
          label={t('confirmDiscard')}
          onClose={stay}
        >
          <Confirmation
            title={t('confirmDiscard')}
            warning={t('discardWarning')}
            choices={[
              {
                label: t('discard'),
                onPress: () => heldExit && navigation.dispatch(heldExit),
              },
            ]}
            onCancel={stay}
          />
        </Sheet>
      </View>
    </InputBar>
  );
}

const useStyles = themedStyles(colors => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    paddingLeft: 10,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderColor: colors.primary,
  },
  title: { ...type.caption, fontFamily: font.bold, color: colors.accent },
  original: { ...type.caption, color: colors.muted },
}));
