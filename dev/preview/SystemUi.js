import { useEffect } from 'react';
import { useIsBefore } from '../../src/hooks/useNow';
import { setConditions, useCondition } from './conditions';
import { press, ringDueReminders, swipeAway } from './services/notifications';

const BANNER_MS = 5000;

function Notification({ notification }) {
  const { title, body, sender, offersPix } = notification;
  return (
    <article aria-label={title}>
      <button className="open" onClick={() => press(notification, 'default')}>
        <small>Lampejo · {sender}</small>
        <strong>{title}</strong>
        {body}
      </button>
      {offersPix && (
        <button onClick={() => press(notification, 'copyPix')}>
          Copiar PIX
        </button>
      )}
      <button lang="en" onClick={() => swipeAway(notification)}>
        Dismiss
      </button>
    </article>
  );
}

/** What the phone itself would draw: banners over the app, and the whole tray while the app is away. */
export function SystemUi({ onBackgroundRefresh }) {
  const tray = useCondition('tray');
  const foreground = useCondition('foreground');
  const bannerUntil = tray[0]?.shownAt + BANNER_MS;
  const banners = useIsBefore(bannerUntil) ? tray.slice(0, 1) : [];

  useEffect(() => {
    const alarm = setInterval(ringDueReminders, 1000);
    return () => clearInterval(alarm);
  }, []);

  return (
    <div className={foreground ? 'banners' : 'banners away'}>
      {(foreground ? banners : tray).map(notification => (
        <Notification key={notification.id} notification={notification} />
      ))}
      {!foreground && (
        <footer lang="en">
          <p>Lampejo is in the background.</p>
          <button onClick={onBackgroundRefresh}>Run background refresh</button>
          <button onClick={() => setConditions({ foreground: true })}>
            Return to Lampejo
          </button>
        </footer>
      )}
    </div>
  );
}
