import type { Term } from '../glossary';
import type { ImportField } from './cellParsers';
import { findTerms, isGlossaryWord, splitWords } from './terms';

const PERSON_TERMS: Term[] = ['customer', 'buyer', 'seller'];

/** The terms of a heading, in any order, and the fields that its column can hold. */
const HEADING_RULES: { terms: Term[]; fields: ImportField[] }[] = [
  { terms: ['name'], fields: ['name'] },
  { terms: ['number'], fields: ['number', 'phone'] },
  { terms: ['code'], fields: ['number'] },
  { terms: ['code', 'number'], fields: ['number'] },
  { terms: ['phone'], fields: ['phone'] },
  { terms: ['phone', 'number'], fields: ['phone'] },
  { terms: ['type'], fields: ['type', 'milkTypes'] },
  { terms: ['shift'], fields: ['shift'] },
  { terms: ['morning', 'evening'], fields: ['shift'] },
  { terms: ['shift', 'morning', 'evening'], fields: ['shift'] },
  { terms: ['route'], fields: ['shift', 'route'] },
  { terms: ['route', 'name'], fields: ['route'] },
  { terms: ['route', 'number'], fields: ['route'] },
  { terms: ['milk'], fields: ['milkTypes', 'quantity'] },
  { terms: ['milk', 'type'], fields: ['milkTypes'] },
  { terms: ['cow', 'buffalo'], fields: ['milkTypes'] },
  { terms: ['type', 'cow', 'buffalo'], fields: ['milkTypes'] },
  { terms: ['litres'], fields: ['quantity'] },
  { terms: ['morning'], fields: ['morningQuantity'] },
  { terms: ['morning', 'litres'], fields: ['morningQuantity'] },
  { terms: ['evening'], fields: ['eveningQuantity'] },
  { terms: ['evening', 'litres'], fields: ['eveningQuantity'] },
  { terms: ['rate'], fields: ['rate'] },
  { terms: ['rate', 'litres'], fields: ['rate'] },
  { terms: ['cow', 'rate'], fields: ['cowRate'] },
  { terms: ['cow', 'rate', 'litres'], fields: ['cowRate'] },
  { terms: ['buffalo', 'rate'], fields: ['buffaloRate'] },
  { terms: ['buffalo', 'rate', 'litres'], fields: ['buffaloRate'] },
  { terms: ['balance'], fields: ['balance'] },
  { terms: ['balance', 'toGet', 'toPay'], fields: ['balance'] },
  { terms: ['balance', 'total'], fields: ['balance'] },
  { terms: ['balance', 'type'], fields: ['direction'] },
  { terms: ['toGet', 'toPay'], fields: ['direction'] },
  { terms: ['advance'], fields: ['advance'] },
  { terms: ['advance', 'balance'], fields: ['advance'] },
  { terms: ['toGet'], fields: ['toGet'] },
  { terms: ['toGet', 'balance'], fields: ['toGet'] },
  { terms: ['toPay'], fields: ['toPay'] },
  { terms: ['toPay', 'balance'], fields: ['toPay'] },
];

/**
 * One unknown word, as in "Father's name", makes the heading unknown. Unknown words in brackets,
 * as in "Balance (31 March)", are only a remark, and so are digits, as in "Mobile 2".
 */
export function listHeadingTerms(heading: string): Term[] {
  const [title, ...remarks] = heading.replace(/\d+/g, ' ').split(/[([]/);
  const remarkWords = splitWords(remarks.join(' ')).filter(isGlossaryWord);
  const camelCaseWords = splitWords(title.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const titleWords = camelCaseWords.every(isGlossaryWord) ? camelCaseWords : splitWords(title);
  return findTerms([...titleWords, ...remarkWords]) ?? [];
}

function findRuleFields(terms: Term[]): ImportField[] | undefined {
  return HEADING_RULES.find(
    rule => rule.terms.length === terms.length && terms.every(term => rule.terms.includes(term)),
  )?.fields;
}

/** Returns the fields that a column under `heading` can hold: none if it is unknown. */
export function listHeadingFields(heading: string): ImportField[] {
  const allTerms = listHeadingTerms(heading);
  const terms = allTerms.filter(term => !PERSON_TERMS.includes(term));
  if (terms.length === 0 && allTerms.length > 0) {
    // "Farmer" heads the names, and "Buyer/Seller" the types.
    return ['type', 'name'];
  }
  return findRuleFields(terms) ?? findRuleFields(terms.filter(term => term !== 'milk')) ?? [];
}
