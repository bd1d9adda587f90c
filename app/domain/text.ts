const isHighSurrogate = (codeUnit: number) => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

/** Returns the longest prefix of at most `maxLength` UTF-16 code units that splits no surrogate pair. */
export function sliceAtCodePoint(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, isHighSurrogate(text.charCodeAt(maxLength - 1)) ? maxLength - 1 : maxLength);
}

export function fitsLength(text: string, maxLength: number): boolean {
  return text.trim().length <= maxLength;
}

export function isValidName(text: string, maxLength: number): boolean {
  return text.trim() !== '' && fitsLength(text, maxLength);
}
