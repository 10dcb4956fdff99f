/** Keeps French punctuation on the line of its word, in text that a student or the server wrote. */
export function bindPunctuation(text: string): string {
  return text.replace(/ (?=[?!:;»](?:\s|[.,)]|$))|(?<=«) /g, '\u00a0');
}
