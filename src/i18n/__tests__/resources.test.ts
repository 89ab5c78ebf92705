import { LANGUAGE_CODES } from '../../domain/business';
import { loadTranslation } from '../resources';

const SCRIPT_NAMES = {
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  pa: 'Gurmukhi',
  bn: 'Bengali',
  ta: 'Tamil',
  te: 'Telugu',
};

// Names and abbreviations that owners know in Latin letters, or must write so in a file.
const LATIN_TERMS =
  'am CLR Cr CSV Dr Drive Excel Fat ID L ml PDF pm QR Rate SMS SNF UPI UTF WhatsApp xls xlsx name@bank';
const LATIN_TERM_PATTERN = new RegExp(`\\b(${LATIN_TERMS.replaceAll(' ', '|')})\\b`, 'g');
const PLACEHOLDER_PATTERN = /\$t\(.*?\)|\{\{\w+\}\}/g;

function listTexts(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(loadTranslation(language)).map(([key, text]) => [
      key,
      new Set(text.match(PLACEHOLDER_PATTERN)),
    ]),
  );
}

describe.each(LANGUAGE_CODES.filter(language => language !== 'en'))('%s', language => {
  it('has every English key, with the same placeholders', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has no empty text', () => {
    expect(listTexts(loadTranslation(language)).filter(([, text]) => text.trim() === '')).toEqual(
      [],
    );
  });

  it('is written in its own script', () => {
    const foreignLetterPattern = new RegExp(
      `(?!\\p{Script=${SCRIPT_NAMES[language]}})[\\p{L}\\p{M}]`,
      'u',
    );

    const foreignTexts = listTexts(loadTranslation(language)).filter(([, text]) =>
      foreignLetterPattern.test(
        text.replace(PLACEHOLDER_PATTERN, '').replace(LATIN_TERM_PATTERN, ''),
      ),
    );

    expect(foreignTexts).toEqual([]);
  });

  it('uses the digits 0 to 9', () => {
    expect(
      listTexts(loadTranslation(language)).filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text)),
    ).toEqual([]);
  });
});
