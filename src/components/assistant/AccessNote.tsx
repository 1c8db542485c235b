import { useTranslation } from 'react-i18next';
import type { AiAccess } from '../../redux/features/ai/aiSelectors';
import { Clock, Lock, WifiOff } from '../icons';
import { Note } from '../Note';

const GLYPHS = { offline: WifiOff, protected: Lock, selfDestructs: Clock };

/** Why a message cannot be sent to the assistant, if it cannot. */
export function AccessNote({ access }: { access: AiAccess }) {
  const { t } = useTranslation();
  if (access === 'absent' || access === 'onConsent' || access === 'open')
    return null;
  return <Note icon={GLYPHS[access]}>{t(`ai.barrier.${access}`)}</Note>;
}
