type TextRules = { required: string; pattern: { value: RegExp; message: string } };

/** Returns the react-hook-form rules that refuse an empty or blank text with `message`. */
export function requireText(message: string): TextRules {
  return { required: message, pattern: { value: /\S/, message } };
}
