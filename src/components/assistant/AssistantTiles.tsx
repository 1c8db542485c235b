import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreSelector } from '../../hooks/store';
import { selectAiAccess } from '../../redux/features/ai/aiSelectors';
import { themedStyles } from '../../theme/useTheme';
import { AI_ACTIONS, type AiAction } from '../../types/ai';
import type { MessageRef } from '../../types/message';
import { Tile, TileRow } from '../Tile';
import { Languages, ListCollapse, MessageSquareReply } from '../icons';
import { AccessNote } from './AccessNote';

const GLYPHS = {
  translate: Languages,
  summarise: ListCollapse,
  draft: MessageSquareReply,
};

interface Props {
  message: MessageRef;
  onChoose(action: AiAction): void;
}

/** The assistant's row of the message menu. */
export function AssistantTiles({ message, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const access = useStoreSelector(state => selectAiAccess(state, message));
  if (access === 'absent') return null;
  return (
    <View style={styles.section}>
      {access !== 'protected' && access !== 'selfDestructs' && (
        <TileRow>
          {AI_ACTIONS.map(action => (
            <Tile
              key={action}
              icon={GLYPHS[action]}
              label={t(`ai.action.${action}`)}
              isDisabled={access === 'offline'}
              onPress={() => onChoose(action)}
            />
          ))}
        </TileRow>
      )}
      <AccessNote access={access} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  section: {
    gap: 12,
    paddingTop: 16,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
