import type { SignUpRole } from './sign-up';

/** The i18next context, and the error tone, that says "vous" to a parent. Students get the base text. */
export function getRoleTone(role: SignUpRole): 'formal' | undefined {
  return role === 'parent' ? 'formal' : undefined;
}
