import { getCalendars } from 'expo-localization';

/** Used on the rare phone that reports no IANA time zone. */
const DEFAULT_TIME_ZONE = 'Europe/Paris';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
}
