const CODE_LENGTH = 8;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns a code as the server stores it, from what a parent typed or pasted. */
export function normalizeParentCode(typedCode: string): string {
  return typedCode.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function hasParentCodeLength(typedCode: string): boolean {
  return normalizeParentCode(typedCode).length === CODE_LENGTH;
}

/** Returns "ACDE 3467" for "ACDE3467". */
export function formatParentCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
