import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { toCampusTime } from '../../src/domain/campusTime';
import { formatMinuteOfDay } from '../../src/domain/formatTime';
import type { Unsubscribe } from '../../src/types/subscriptions';
import type { Instant } from '../../src/types/time';
import { setServerTime } from '../backend/controlClient';
import { DEV_CAMPUS } from '../campus';
import { parseCampusTime } from '../parseCampusTime';
import { devClock } from './devClock';

const STEPS = [
  { label: '+15 min', duration: 15 * millisecondsInMinute },
  { label: '+1 h', duration: millisecondsInHour },
];

function subscribeToClock(listener: () => void): Unsubscribe {
  const timer = setInterval(listener, millisecondsInSecond);
  const unsubscribe = devClock.onAdjust(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the campus time as the value of a `datetime-local` input. */
function formatClock(): string {
  const { date, minute } = toCampusTime(devClock.now(), DEV_CAMPUS.timezone);
  return `${date}T${formatMinuteOfDay(minute)}`;
}

/** Sets the clock of the server and of every open browser. */
export function ClockControl(): ReactNode {
  const clockValue = useSyncExternalStore(subscribeToClock, formatClock);
  const [editedValue, setEditedValue] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function moveClock(now: Instant): Promise<void> {
    try {
      await setServerTime(now);
      setEditedValue(null);
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <form
      className="dev-tool dev-clock"
      aria-label="Dev clock"
      action={() => moveClock(parseCampusTime(editedValue ?? clockValue))}
    >
      <input
        type="datetime-local"
        aria-label="Dev clock time"
        required
        max="2999-12-31T23:59"
        value={editedValue ?? clockValue}
        onChange={(event) => setEditedValue(event.target.value)}
      />
      {editedValue === null ? (
        STEPS.map(({ label, duration }) => (
          <button
            key={label}
            type="button"
            onClick={() => void moveClock(devClock.now() + duration)}
          >
            {label}
          </button>
        ))
      ) : (
        <button>Set clock</button>
      )}
      {hasFailed && <p role="alert">The clock was not set. Check that npm run dev is running.</p>}
    </form>
  );
}
