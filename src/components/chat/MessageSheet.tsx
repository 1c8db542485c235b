import { useTranslation } from 'react-i18next';
import type { MessageMenuState } from '../../hooks/useMessageMenu';
import type { Message } from '../../types/message';
import { wordsIn } from '../../utils/runs';
import { AssistantPanel } from '../assistant/AssistantPanel';
import { ForwardPanel } from '../forward/ForwardPanel';
import { Sheet } from '../Sheet';
import { MessageMenu } from './MessageMenu';

interface Props {
  menu: MessageMenuState;
  onEdit?(message: Message): void;
  onReply?(id: number, text?: string): void;
  onAiSettings(): void;
}

const sizeFor = (text: string) => (text.length > 250 ? 'tall' : 'medium');

/** The menu turns into each thing that it leads to, as iOS cannot swap one modal for another. */
export function MessageSheet({ menu, onEdit, onReply, onAiSettings }: Props) {
  const { t } = useTranslation();
  const { subject, step, close, vanish } = menu;
  if (!subject) return null;
  const { message } = subject;
  const source = wordsIn(message.content);
  const sheet = { isOpen: menu.isOpen, onClose: close };
  const reply =
    onReply &&
    ((text?: string) => {
      vanish();
      onReply(message.id, text);
    });

  if (step === 'forward') {
    return (
      <Sheet {...sheet} size="tall" label={t('forward.title')}>
        <ForwardPanel message={message} onClose={close} />
      </Sheet>
    );
  }
  if (step && source) {
    return (
      <Sheet {...sheet} size={sizeFor(source.text)} label={t('ai.title')}>
        <AssistantPanel
          message={message}
          source={source}
          firstAction={step}
          onInsert={reply}
          onSettings={() => {
            close();
            onAiSettings();
          }}
          onClose={close}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet} label={t('menu.title')}>
      <MessageMenu
        {...subject}
        onReply={reply && (() => reply())}
        onEdit={
          onEdit &&
          (() => {
            vanish();
            onEdit(message);
          })
        }
        onForward={() => menu.goTo('forward')}
        onAssist={menu.goTo}
        onClose={close}
      />
    </Sheet>
  );
}
