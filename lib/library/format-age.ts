import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { fr } from 'date-fns/locale/fr';

import { i18n } from '@/lib/i18n/i18n';

const ONE_MINUTE_MS = 60_000;

/** Returns "à l’instant" or "il y a 3 jours". A phone's slow clock never gives a future time. */
export function formatAge(instant: string, now: Date): string {
  if (now.getTime() - Date.parse(instant) < ONE_MINUTE_MS) return i18n.t('library:justNow');
  return formatDistanceStrict(new Date(instant), now, { addSuffix: true, locale: fr });
}
