import { MINUTE_MS, type Instant } from '@domain/instant';
import type { LocalDate } from '@domain/local-date';
import { toLocalDate } from '@domain/time-zone';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useTimeZone } from './use-app';

export function getNow(): Instant {
  return new Date().toISOString();
}

/** The current time, updated as each minute starts and when the app returns to the foreground. */
export function useNow(): Instant {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setTimeout(() => setNow(getNow()), MINUTE_MS - (Date.now() % MINUTE_MS));
    const subscription = AppState.addEventListener('change', () => setNow(getNow()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}

/** Today's date in the organization's zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useTimeZone());
}
