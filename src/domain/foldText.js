const NON_ASCII_RUNS = /[^\0-\x7F]+/g;

/** Combining accents, the soft hyphen, zero-width spaces and variation selectors. */
const IGNORED_CHARACTERS = /[\u00AD\u0300-\u036F\u200B\uFE0E\uFE0F\uFEFF]/g;

/** Characters that Unicode does not decompose, and the punctuation that phone keyboards insert. */
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

function foldNonAsciiRun(run) {
  return run
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]);
}

/** Removes case and accents, and keeps white space as it is. */
export function foldCharacters(text) {
  // Hermes normalizes through the platform, which is slow, so ASCII runs bypass it.
  return text.toLowerCase().replace(NON_ASCII_RUNS, foldNonAsciiRun);
}

/** Returns a form of `text` that is equal for texts that differ only in case, accents and spacing. */
export function foldText(text) {
  return foldCharacters(text).replace(/\s+/g, ' ').trim();
}
