import { LANGUAGE_CODES } from '../../business';
import { parseCsvRows } from '../../spreadsheet';
import { parseCustomerTable } from '../customerTable';
import { buildImportRows } from '../importPreview';
import { buildSampleRows } from '../sampleRows';

const SAVED_CUSTOMERS = [{ name: 'Ramesh Patil', number: 8, phone: '9000000008' }];
const DEFAULTS = {
  type: 'buyer',
  routes: [
    { name: 'Shivaji Nagar', shift: 'morning' },
    { name: 'Station Road', shift: 'morning' },
    { name: 'Market Yard', shift: 'evening' },
  ],
  priceSettings: { sellPricingMode: 'flat', buyPricingMode: 'fat' },
};

function previewRows(...lines) {
  const table = parseCustomerTable(parseCsvRows(lines.join('\n')));
  return buildImportRows(table, SAVED_CUSTOMERS, DEFAULTS);
}

function previewLastRow(...lines) {
  return previewRows(...lines).at(-1);
}

describe('an imported customer', () => {
  it.each([
    ['Type,Balance', 'Buyer,500', 50_000],
    ['Type,Balance', 'Seller,500', -50_000],
    ['Type,Balance', 'Buyer,-500', -50_000],
    ['Type,Balance', 'Seller,500 Dr', 50_000],
    ['Type,Advance', 'Seller,500', 50_000],
    ['Type,Balance,Advance', 'Seller,7100,20000', 1_290_000],
    ['Balance,Dr/Cr', '500,Cr', -50_000],
    ['लेना है,देना है', ',500', -50_000],
  ])('with %p as %p opens with a receivable of %i paise', (headings, cells, expectedPaise) => {
    const { customer } = previewLastRow(`Name,${headings}`, `Anil,${cells}`);

    expect(customer.openingReceivablePaise).toBe(expectedPaise);
  });

  it('is on each shift that has litres', () => {
    expect(previewLastRow('Name,Morning,Evening', 'Anil,1.5,0.5').customer).toMatchObject({
      shift: 'both',
      dailyQuantities: [
        { shift: 'morning', quantityCentilitres: 150 },
        { shift: 'evening', quantityCentilitres: 50 },
      ],
    });
  });

  it('keeps the first of two phone numbers', () => {
    const { customer } = previewLastRow('Name,Mobile,WhatsApp', 'Anil,9000000001,9000000002');

    expect(customer.phone).toBe('9000000001');
  });

  it.each([
    ['Buyer,', 'morning'],
    ['Seller,', 'both'],
    ['Seller,5', 'morning'],
  ])('with the type and litres %p and no shift is on %s', (cells, expectedShift) => {
    expect(previewLastRow('Name,Type,Qty', `Anil,${cells}`).customer.shift).toBe(expectedShift);
  });

  it('takes the shift of their route', () => {
    expect(previewLastRow('Name,Route', 'Anil,market yard').customer.shift).toBe('evening');
  });

  it('without a route joins one only where the shift has no other', () => {
    expect(previewLastRow('Name,Shift', 'Anil,Both').customer.routes).toEqual([
      { name: 'Market Yard', shift: 'evening' },
    ]);
  });

  it('has each milk that has a rate', () => {
    expect(previewLastRow('Name,Cow rate,Buffalo rate', 'Anil,55,70').customer.milks).toEqual([
      { milkType: 'cow', customRatePaise: 5500 },
      { milkType: 'buffalo', customRatePaise: 7000 },
    ]);
  });

  it('with a rate is priced flat where the default is by fat', () => {
    expect(previewLastRow('Name,Type,Rate', 'Anil,Seller,42').customer.pricingMode).toBe('flat');
  });
});

describe('an invalid row', () => {
  it('names its row number and each bad cell', () => {
    expect(previewLastRow('Name,Mobile,Rate', '', 'Anil,12345,sixty')).toMatchObject({
      rowNumber: 3,
      name: 'Anil',
      issues: [
        { heading: 'Mobile', text: '12345', errorCode: 'invalidPhone' },
        { heading: 'Rate', text: 'sixty', errorCode: 'notANumber' },
      ],
    });
  });

  it.each([
    ['nameMissing', 'Name,Balance', 'Anil,', ',500'],
    ['extraCells', 'Name,Balance', 'Anil,1,000'],
    ['quantityForBothShifts', 'Name,Shift,Litres', 'Anil,Both,2'],
    ['quantityForSeveralMilks', 'Name,Milk,Litres', 'Anil,Cow and buffalo,2'],
    ['balanceTooLarge', 'Name,Balance,Advance', 'Anil,-9000000,9000000'],
    ['numberTaken', 'Name,Code', 'Anil,8'],
  ])('has the issue %s', (code, ...lines) => {
    expect(previewLastRow(...lines).issues).toMatchObject([{ code }]);
  });

  it('names the earlier row that has its number', () => {
    expect(previewLastRow('Name,Code', 'Anil,27', 'Baban,27').issues).toEqual([
      { code: 'numberTaken', number: 27, name: 'Anil' },
    ]);
  });
});

describe('a duplicate', () => {
  it('has the name of a saved customer in another case', () => {
    expect(previewLastRow('Name', 'RAMESH  patil').duplicate).toMatchObject({
      matchedField: 'name',
      original: { number: 8, rowNumber: null },
    });
  });

  it('has the phone of a saved customer', () => {
    expect(previewLastRow('Name,Phone', 'R. Patil,090000 00008').duplicate).toMatchObject({
      matchedField: 'phone',
      original: { name: 'Ramesh Patil' },
    });
  });

  it('repeats an earlier row', () => {
    expect(previewLastRow('Name', 'Anil', 'Anil').duplicate.original.rowNumber).toBe(2);
  });

  it('is not a customer with the same name and another phone', () => {
    expect(previewLastRow('Name,Phone', 'Ramesh Patil,9000000009').duplicate).toBeNull();
  });

  it('gives up a number that is taken', () => {
    expect(previewLastRow('Name,Code', 'Ramesh Patil,8').customer.number).toBeNull();
  });
});

describe('the sample file', () => {
  const names = { firstBuyer: 'Anil', secondBuyer: 'Sunita', seller: 'Baban', route: 'Wadgaon' };

  it.each(LANGUAGE_CODES)('imports in %s', language => {
    const table = parseCustomerTable(buildSampleRows(language, names));

    const customers = buildImportRows(table, [], DEFAULTS).map(row => row.customer);

    expect(table.unusedHeadings).toEqual([]);
    expect(customers).toMatchObject([
      { type: 'buyer', shift: 'morning', openingReceivablePaise: 125_000 },
      { type: 'buyer', shift: 'evening', openingReceivablePaise: -20_000 },
      { type: 'seller', shift: 'both', openingReceivablePaise: -480_000 },
    ]);
  });
});
