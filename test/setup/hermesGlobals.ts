// Hermes lacks these APIs. Removing them makes code that depends on one fail here, as it would on a phone.
for (const name of [
  'PluralRules',
  'DisplayNames',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete globalThis.crypto;
