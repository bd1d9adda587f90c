export interface NoteDraft {
  /** The saved note at the time of the last keystroke. */
  baseText: string;
  text: string;
}

export function appendNote(notes: string, addedText: string): string {
  return [notes.trim(), addedText.trim()].filter((text) => text !== '').join('\n\n');
}

/** Returns the draft's text plus anything appended to the saved note since, so that saving loses neither. */
export function mergeNoteDraft({ baseText, text }: NoteDraft, savedText: string): string {
  const hasAppendedText =
    savedText !== baseText && savedText !== text.trim() && savedText.startsWith(baseText);
  return hasAppendedText ? appendNote(text, savedText.slice(baseText.length)) : text;
}
