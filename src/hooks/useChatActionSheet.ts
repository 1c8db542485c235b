import { useCallback, useState } from 'react';
import type { GraveAction } from './useChatActions';

/** The state of a `ChatActionSheet`. With no action it offers them all. */
export function useChatActionSheet() {
  const [subject, setSubject] = useState<{
    chatId: number;
    action?: GraveAction;
  }>();
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((chatId: number, action?: GraveAction) => {
    setSubject({ chatId, action });
    setIsOpen(true);
  }, []);
  return { subject, isOpen, open, close: () => setIsOpen(false) };
}
