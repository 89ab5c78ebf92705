import type { LanguageCode } from '../business';
import { getTermWords } from './terms';

type SampleNames = Record<'firstBuyer' | 'secondBuyer' | 'seller' | 'route', string>;

/** Takes its headings and values from the glossary, so that it imports in every language. */
export function buildSampleRows(language: LanguageCode, names: SampleNames): string[][] {
  const words = getTermWords(language);
  const { name, phone, balance, advance, type, shift, route, litres, rate } = words;
  const { buyer, seller, morning, evening, both } = words;
  return [
    [name, phone, balance, advance, type, shift, route, litres, rate],
    [names.firstBuyer, '9000000001', '1250', '', buyer, morning, names.route, '1.5', ''],
    [names.secondBuyer, '9000000002', '', '200', buyer, evening, names.route, '2', '58'],
    [names.seller, '9000000003', '4800', '', seller, both, '', '', ''],
  ];
}
