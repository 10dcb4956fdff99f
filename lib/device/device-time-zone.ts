import { getCalendars } from 'expo-localization';

/** Used on the rare phone that reports no usable IANA time zone. */
const DEFAULT_TIME_ZONE = 'Europe/Paris';

/** The engine's list of names can be shorter than the system's, and dates throw on any other. */
function isSupportedTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && isSupportedTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
}
