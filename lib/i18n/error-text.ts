import { toApiError } from '@/lib/api/api-error';
import { fr } from '@/locales/fr';

import { i18n } from './i18n';

/** "informal" says "tu", for students; "formal" says "vous", for parents and moderators. */
export type Tone = 'informal' | 'formal';

const NAMESPACES = Object.keys(fr);

/** Returns the French text for an error code, from the `errors` section of any namespace. */
export function getErrorCodeText(code: string, tone: Tone = 'informal'): string {
  const keys = tone === 'formal' ? [`errors.${code}_formal`, `errors.${code}`] : [`errors.${code}`];
  for (const key of keys) {
    for (const namespace of NAMESPACES) {
      const text: unknown = i18n.getResource('fr', namespace, key);
      if (typeof text === 'string') return text;
    }
  }
  return i18n.t(tone === 'formal' ? 'sync:errors.unexpected_formal' : 'sync:errors.unexpected');
}

export function getErrorText(error: unknown, tone: Tone = 'informal'): string {
  return getErrorCodeText(toApiError(error).code, tone);
}
