import { GLOSSARY } from '../../glossary';
import { parseCsvRows } from '../../spreadsheet';
import { parseCustomerTable } from '../customerTable';
import { listHeadingFields } from '../headings';
import { findTerms, splitWords } from '../terms';

function parseTable(...lines) {
  return parseCustomerTable(parseCsvRows(lines.join('\n')));
}

function listFields(...lines) {
  return parseTable(...lines).columns.map(column => column.field);
}

function listRowNumbers(...lines) {
  return parseTable(...lines).rows.map(row => row.rowNumber);
}

describe('GLOSSARY', () => {
  it('gives each word one term across all languages', () => {
    const entries = Object.values(GLOSSARY).flatMap(Object.entries);

    const conflictingWords = entries.flatMap(([term, words]) =>
      splitWords(words).filter(word => (findTerms([word])[0] ?? 'filler') !== term),
    );

    expect(conflictingWords).toEqual([]);
  });
});

describe('listHeadingFields', () => {
  it.each([
    ['CUSTOMER_NAME', 'name'],
    ['CustomerName', 'name'],
    ['Name of the Farmer *', 'name'],
    ["Customer's name", 'name'],
    ['ग्राहक का नाम', 'name'],
    ['उत्पादकाचे नाव', 'name'],
    ['ગ્રાહકનું નામ', 'name'],
    ['ਗਾਹਕ ਦਾ ਨਾਂ', 'name'],
    ['গ্রাহকের নাম', 'name'],
    ['வாடிக்கையாளர் பெயர்', 'name'],
    ['రైతు పేరు', 'name'],
    ['Mob. No.', 'phone'],
    ['Mobile 2', 'phone'],
    ['WhatsApp', 'phone'],
    ['फ़ोन नं.', 'phone'],
    ['Shift (M/E)', 'shift'],
    ['Milk qty (L)', 'quantity'],
    ['રોજના લિટર', 'quantity'],
    ['தினசரி லிட்டர்', 'quantity'],
    ['రోజువారీ లీటర్లు', 'quantity'],
    ['Morning milk', 'morningQuantity'],
    ['Rate (₹/L)', 'rate'],
    ['Rate (Buffalo)', 'buffaloRate'],
    ['Opening balance (as on 31 Dec)', 'balance'],
    ['Balance as on 31/12/2026', 'balance'],
    ['मागील बाकी', 'balance'],
    ['You will get', 'toGet'],
    ['Dr/Cr', 'direction'],
  ])('reads %p as %s', (heading, field) => {
    expect(listHeadingFields(heading)).toEqual([field]);
  });

  it.each([
    'S.No.',
    'Sr No',
    'House No.',
    'Account No.',
    "Father's name",
    'Total litres',
    'Qty (ml)',
    'Rate (per fat)',
    'Amount',
  ])('gives %p no field', heading => {
    expect(listHeadingFields(heading)).toEqual([]);
  });
});

describe('parseCustomerTable', () => {
  it('finds the header below a title that could be a heading', () => {
    expect(listRowNumbers('Customers', '', 'Name,Phone', 'Anil,9000000001')).toEqual([4]);
  });

  it.each([
    ['a blank row', ',,'],
    ['a row with only a number', '2,,'],
    ['a repeated header', 'No.,Name,Due'],
    ['a total', ',Grand Total,500'],
    ['a Marathi total', 'एकूण,,500'],
  ])('skips %s', (_title, line) => {
    expect(listRowNumbers('No.,Name,Due', '1,Anil,500', line, '3,Baban,')).toEqual([2, 4]);
  });

  it.each([
    ['Number', '9000000001', 'phone'],
    ['Number', '27', 'number'],
    ['Milk', '1.5', 'quantity'],
    ['Milk', 'Cow', 'milkTypes'],
    ['Type', 'Cow', 'milkTypes'],
    ['Route', 'शाम', 'shift'],
    ['Route', 'Wadgaon', 'route'],
  ])('reads the column %p that holds %p as %s', (heading, cell, field) => {
    expect(listFields(`Name,${heading}`, `Anil,${cell}`)).toEqual(['name', field]);
  });

  it('reads names under a heading that only says who they are', () => {
    expect(listFields('Party,Buyer/Seller', 'Anil,Seller')).toEqual(['name', 'type']);
  });

  it('prefers a code to a column of serial numbers', () => {
    expect(parseTable('No.,Code,Name', '1,107,Anil').unusedHeadings).toEqual(['No.']);
  });

  it('lists the unknown columns that have values', () => {
    expect(parseTable('Name,Village,Remark', 'Anil,Wadgaon,').unusedHeadings).toEqual(['Village']);
  });

  it('notices a list of farmers', () => {
    expect(parseTable('किसान का नाम', 'बबन').hasSellerHeading).toBe(true);
  });

  it.each([
    ['no header', ['Anil,9000000001'], 'noNameColumn'],
    ['no header, but a type in each row', ['Anil,Buyer', 'Baban,Seller'], 'noNameColumn'],
    ['only a header', ['Name,Phone'], 'noRows'],
    ['two balances', ['Name,Old balance,Total due', 'Anil,200,900'], 'repeatedColumn'],
    [
      'a balance beside its parts',
      ['Name,Debit,Credit,Balance', 'Anil,900,400,500'],
      'repeatedColumn',
    ],
    ['5,001 rows', ['Name', ...Array(5000).fill('Anil')], 'tooManyRows'],
  ])('refuses a file with %s', (_title, lines, code) => {
    expect(() => parseTable(...lines)).toThrow(expect.objectContaining({ code }));
  });
});
