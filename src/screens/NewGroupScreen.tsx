import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardPrompt } from '../components/DiscardPrompt';
import { MissingPeople } from '../components/newGroup/MissingPeople';
import { PeopleStep } from '../components/newGroup/PeopleStep';
import { TitleStep } from '../components/newGroup/TitleStep';
import { useEnterChat } from '../hooks/useEnterChat';
import type { CreatedGroup } from '../types/discovery';
import type { ScreenProps } from '../types/navigation';
import { toggled } from '../utils/toggled';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const enterChat = useEnterChat();
  const [chosen, setChosen] = useState<number[]>([]);
  const [title, setTitle] = useState('');
  const [isNaming, setIsNaming] = useState(false);
  const [group, setGroup] = useState<CreatedGroup>();
  const isFocused = useIsFocused();
  // Not until DiscardPrompt has let go.
  useEffect(() => {
    if (isFocused && group?.missingIds.length === 0) enterChat(group.chatId);
  }, [isFocused, group, enterChat]);

  if (group?.missingIds.length)
    return (
      <MissingPeople
        userIds={group.missingIds}
        onDone={() => enterChat(group.chatId)}
      />
    );
  return (
    <>
      {isNaming ? (
        <TitleStep
          userIds={chosen}
          typed={title}
          onType={setTitle}
          onBack={() => setIsNaming(false)}
          onCreated={setGroup}
        />
      ) : (
        <PeopleStep
          chosen={chosen}
          onToggle={userId => setChosen(toggled(chosen, userId))}
          onBack={navigation.goBack}
          onNext={() => setIsNaming(true)}
        />
      )}
      <DiscardPrompt
        hasChanges={!group && (chosen.length > 0 || title !== '')}
        warning={t('newGroup.discardWarning')}
      />
    </>
  );
}
