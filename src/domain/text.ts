// Devanagari, Bengali, Gurmukhi, Gujarati, Tamil and Telugu digits.
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯௦-௯౦-౯]/g;
// In each of these Unicode blocks, the digits 0 to 9 end in hexadecimal 6 to F.
const INDIC_ZERO_OFFSET = 6;
// Zero-width spaces and the direction marks that contact lists and chat apps wrap around text.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const JOINER_PATTERN = /\u200C|\u200D/g;
// A letter with its marks, and any consonants that a virama joins to it. Tamil forms no conjuncts.
const SYLLABLE_PATTERN = /[\p{L}\p{N}](?:\p{M}*[\u094D\u09CD\u0A4D\u0ACD\u0C4D]\p{L})*\p{M}*/u;

export function normalizeDigits(text: string): string {
  return text.replace(INDIC_DIGIT_PATTERN, digit =>
    String((digit.charCodeAt(0) % 16) - INDIC_ZERO_OFFSET),
  );
}

/** Returns one trimmed line in Unicode NFC, without invisible characters. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Returns the form of `text` in which names are compared and searched. */
export function toSearchKey(text: string): string {
  return normalizeDigits(normalizeText(text.replace(JOINER_PATTERN, ''))).toLowerCase();
}

export function getFirstSyllable(name: string): string {
  return SYLLABLE_PATTERN.exec(name)?.[0].toUpperCase() ?? '#';
}
