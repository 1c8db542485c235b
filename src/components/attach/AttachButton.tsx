import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { selectTakesPolls } from '../../redux/features/attachments/attachmentsSelectors';
import {
  attach,
  pickFiles,
} from '../../redux/features/attachments/attachmentsThunks';
import type { PickSource } from '../../types/media';
import type { SignedInRoutes } from '../../types/navigation';
import { ComposerButton } from '../chat/ComposerButton';
import { Tile } from '../Tile';
import { ChartBar, FileText, Paperclip, Picture } from '../icons';
import { Sheet } from '../Sheet';

const SOURCES = [
  ['library', Picture],
  ['documents', FileText],
] as const;

function AttachMenu({ chatId, onClose }: { chatId: number; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation<NavigationProp<SignedInRoutes>>();
  const takesPolls = useStoreSelector(state => selectTakesPolls(state, chatId));
  const [isPicking, setIsPicking] = useState(false);

  async function pickFrom(source: PickSource) {
    setIsPicking(true);
    const picked = await dispatch(pickFiles(source));
    // Not sooner: iOS shows the picker on top of this sheet, and would close both.
    onClose();
    dispatch(attach(chatId, picked));
  }

  return (
    <View style={styles.tiles}>
      {SOURCES.map(([source, icon]) => (
        <Tile
          key={source}
          icon={icon}
          label={t(`attach.${source}`)}
          isDisabled={isPicking}
          onPress={() => pickFrom(source)}
        />
      ))}
      {takesPolls && (
        <Tile
          icon={ChartBar}
          label={t('attach.poll')}
          onPress={() => navigation.navigate('NewPoll', { chatId })}
        />
      )}
    </View>
  );
}

export const AttachButton = memo(({ chatId }: { chatId: number }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('attach.title');
  const close = () => setIsOpen(false);
  return (
    <>
      <ComposerButton
        icon={Paperclip}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} label={label} onClose={close}>
        <AttachMenu chatId={chatId} onClose={close} />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 16,
    paddingTop: 10,
    paddingBottom: 24,
  },
});
