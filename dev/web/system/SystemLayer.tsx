// What a phone's system draws over the app.
import type { Alert } from '../../../src/types/alert';
import { isInFront, usePhone } from '../phoneState';
import { touchAlert } from '../simulatedPush';
import { ShareSheet } from './ShareSheet';

const PURPOSES = {
  contacts: 'read your contacts',
  media: 'save to your photos',
  microphone: 'use the microphone',
  notifications: 'send you notifications',
};

export function AlertCard({ chatId, title, body, lines }: Alert) {
  return (
    <article className="alert">
      <button onClick={() => touchAlert(chatId, 'onTap')}>
        <small>Linnet{lines.length > 1 && ` · ${lines.length} messages`}</small>
        {title && <b>{title}</b>}
        <span>{body}</span>
      </button>
      <button
        aria-label="Dismiss alert"
        onClick={() => touchAlert(chatId, 'onDismiss')}
      >
        ×
      </button>
    </article>
  );
}

export function SystemLayer() {
  const phone = usePhone();
  const { alerts, locked, bannerChatId, shield, question } = phone;
  return (
    <>
      {shield === 'full' && !isInFront(phone) && (
        <div className="cover">Covered until Linnet is in front again</div>
      )}
      {alerts
        .filter(({ chatId }) => locked || chatId === bannerChatId)
        .map(alert => (
          <AlertCard key={alert.chatId} {...alert} />
        ))}
      {phone.isMicrophoneOn && (
        <div className="microphone" role="img" aria-label="Microphone in use" />
      )}
      {phone.sharedText && <ShareSheet text={phone.sharedText} />}
      {question && (
        <div className="question" role="alertdialog" aria-label="Permission">
          <b>Allow Linnet to {PURPOSES[question.name]}?</b>
          <button onClick={() => question.answer('granted')}>Allow</button>
          <button onClick={() => question.answer('denied')}>Don’t allow</button>
        </div>
      )}
    </>
  );
}
