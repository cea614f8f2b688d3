/** Takes away what Node has and Hermes lacks, so that using it without a polyfill fails here too. */
export function imitateHermes() {
  delete globalThis.crypto;
  delete Array.prototype.toSorted;
  delete String.prototype.isWellFormed;
  delete String.prototype.toWellFormed;
  delete Intl.DateTimeFormat.prototype.formatRange;
  delete Intl.DateTimeFormat.prototype.formatRangeToParts;
  delete Intl.NumberFormat.prototype.formatToParts;
  const kept = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl)) if (!kept.includes(name)) delete Intl[name];

  // Expo's stand-ins need Buffer, but this library takes it as a sign that TextDecoder is Node's.
  const { Buffer } = globalThis;
  delete globalThis.Buffer;
  require('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
}
