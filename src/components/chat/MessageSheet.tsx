import { useTranslation } from 'react-i18next';
import type { MessageMenuState } from '../../hooks/useMessageMenu';
import { wordsIn } from '../../utils/runs';
import { AssistantPanel } from '../assistant/AssistantPanel';
import { Sheet } from '../Sheet';
import { MessageMenu } from './MessageMenu';

interface Props {
  menu: MessageMenuState;
  onEdit(id: number): void;
  onReply?(id: number, text: string): void;
  onAiSettings(): void;
}

const sizeFor = (text: string) => (text.length > 250 ? 'tall' : 'medium');

/** The menu turns into the assistant's result, as iOS cannot swap one modal for another. */
export function MessageSheet({ menu, onEdit, onReply, onAiSettings }: Props) {
  const { t } = useTranslation();
  const { subject, aiAction, close } = menu;
  if (!subject) return null;
  const { message } = subject;
  const source = wordsIn(message.content);
  const isAssisting = aiAction !== undefined && source !== undefined;
  return (
    <Sheet
      isOpen={menu.isOpen}
      size={isAssisting ? sizeFor(source.text) : undefined}
      label={t(isAssisting ? 'ai.title' : 'menu.title')}
      onClose={close}
    >
      {isAssisting ? (
        <AssistantPanel
          message={message}
          source={source}
          firstAction={aiAction}
          onInsert={
            onReply &&
            (text => {
              close();
              onReply(message.id, text);
            })
          }
          onSettings={() => {
            close();
            onAiSettings();
          }}
          onClose={close}
        />
      ) : (
        <MessageMenu
          {...subject}
          onEdit={onEdit}
          onAssist={menu.assist}
          onClose={close}
        />
      )}
    </Sheet>
  );
}
