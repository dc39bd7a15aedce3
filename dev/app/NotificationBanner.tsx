import type { ReactNode } from 'react';
import { dismissBanner, openAlert, useBannerAlert } from './devLocalAlerts';

/** Shows the latest delivered alert until it is tapped or dismissed. */
export function NotificationBanner(): ReactNode {
  const { alert } = useBannerAlert();
  if (!alert) return null;

  return (
    <section className="dev-tool dev-banner" aria-label="System notification" aria-live="polite">
      <button onClick={() => openAlert(alert)}>
        <strong>{alert.title}</strong>
        <small>{alert.body}</small>
      </button>
      <button aria-label="Clear notification" onClick={dismissBanner}>
        ×
      </button>
    </section>
  );
}
