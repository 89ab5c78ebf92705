import type { LanguageCode } from '../business';
import { GLOSSARY, type Term } from '../glossary';
import { toSearchKey } from '../text';

// Most writers omit the dot under a letter, as in फोन for फ़ोन.
const NUKTA_PATTERN = /\u093C|\u09BC|\u0A3C/g;
const POSSESSIVE_PATTERN = /['’]s\b/g;
const WORD_PATTERN = /[\p{L}\p{M}]+|\d+/gu;

export function splitWords(text: string): string[] {
  const plainText = toSearchKey(text).replace(NUKTA_PATTERN, '').replace(POSSESSIVE_PATTERN, '');
  return plainText.match(WORD_PATTERN) ?? [];
}

function indexGlossary(): Map<string, Term> {
  const termsByWord = new Map<string, Term>();
  for (const [term, words] of Object.values(GLOSSARY).flatMap(Object.entries)) {
    splitWords(words).forEach(word => termsByWord.set(word, term as Term));
  }
  return termsByWord;
}

const TERMS_BY_WORD = indexGlossary();

export function isGlossaryWord(word: string): boolean {
  return TERMS_BY_WORD.has(word);
}

/**
 * Returns the distinct terms of `words` without fillers, or null if a word is unknown.
 * `abbreviations` holds the letters whose term depends on the column, such as B.
 */
export function findTerms(words: string[], abbreviations?: Map<string, Term>): Term[] | null {
  const terms = new Set<Term>();
  for (const word of words) {
    const term = abbreviations?.get(word) ?? TERMS_BY_WORD.get(word);
    if (!term) {
      return null;
    }
    terms.add(term);
  }
  terms.delete('filler');
  return [...terms];
}

/** Returns the preferred word of each term. */
export function getTermWords(language: LanguageCode): Record<Term, string> {
  const entries = Object.entries(GLOSSARY[language]).map(([term, words]) => [
    term,
    words.split(' ')[0],
  ]);
  return Object.fromEntries(entries);
}
