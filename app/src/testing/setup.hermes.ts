// Takes from Node what Hermes lacks, so that code which leans on it fails here and not on a phone.
const missing: [object, string[]][] = [
  [
    Intl,
    [
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Locale',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of missing) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
