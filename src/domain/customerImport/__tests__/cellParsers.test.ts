import { CELL_PARSERS, cleanCell } from '../cellParsers';

describe('cleanCell', () => {
  it.each(['-', '—', 'N/A', '#N/A', 'nil', '0', '0.00', '०', '₹ -'])('empties %p', cell => {
    expect(cleanCell(cell)).toBe('');
  });

  it('removes the apostrophe that marks a number as text', () => {
    expect(cleanCell("'+91 90000 00001")).toBe('+91 90000 00001');
  });
});

describe('CELL_PARSERS', () => {
  it.each([
    ['name', '<b>=1+1 {{x}}', '<b>=1+1 {{x}}'],
    ['phone', '+91 90000-00001', '9000000001'],
    ['phone', '९००००००००१', '9000000001'],
    ['phone', '9100000001.00', '9100000001'],
    ['phone', '9000000001 / 9000000002', '9000000001'],
    ['phone', '9000000001,9000000002', '9000000001'],
    ['phone', '9,00,00,00,001', '9000000001'],
    ['type', 'Farmer', 'seller'],
    ['type', 'ग्राहक', 'buyer'],
    ['type', 'ख़रीदार', 'buyer'],
    ['type', 'పాడి రైతు', 'seller'],
    ['shift', 'PM', 'evening'],
    ['shift', 'M/E', 'both'],
    ['shift', 'सुबह-शाम', 'both'],
    ['shift', 'दोनों समय', 'both'],
    ['shift', 'காலை', 'morning'],
    ['milkTypes', 'म्हैस', ['buffalo']],
    ['milkTypes', 'गाय का दूध', ['cow']],
    ['milkTypes', 'C+B', ['cow', 'buffalo']],
    ['quantity', '1,5', 150],
    ['quantity', '২.৫ লিটার', 250],
    ['quantity', '2 Ltr.', 200],
    ['quantity', '500ml', 50],
    ['quantity', '500 L', 50_000],
    ['rate', 'Rs. 58/-', 5800],
    ['rate', '₹49.50/L', 4950],
    ['balance', '₹ 1,50,000.50', { paise: 15_000_050, direction: 'balance' }],
    ['balance', '400/-', { paise: 40_000, direction: 'balance' }],
    ['balance', '412.335', { paise: 41_234, direction: 'balance' }],
    ['balance', 'Rs.1250', { paise: 125_000, direction: 'balance' }],
    ['balance', '-400', { paise: 40_000, direction: 'advance' }],
    ['balance', '₹ -400', { paise: 40_000, direction: 'advance' }],
    ['balance', '(400.00)', { paise: 40_000, direction: 'advance' }],
    ['balance', '400 एडवांस', { paise: 40_000, direction: 'advance' }],
    ['balance', '1,400.00 Dr', { paise: 140_000, direction: 'toGet' }],
    ['balance', '400 (Cr)', { paise: 40_000, direction: 'toPay' }],
  ])('reads the %s %p', (field, text, value) => {
    expect(CELL_PARSERS[field](text)).toEqual({ success: true, value });
  });

  it.each([
    ['name', '???? ?????', 'nameWithoutLetters'],
    ['name', 'a'.repeat(61), 'nameTooLong'],
    ['phone', '90000', 'invalidPhone'],
    ['phone', '9.19E+11', 'roundedPhone'],
    ['type', 'Buyer and seller', 'unknownType'],
    ['shift', 'Not morning', 'unknownShift'],
    ['milkTypes', 'Goat', 'unknownMilkType'],
    ['quantity', '500', 'ambiguousUnit'],
    ['quantity', '1/2', 'notANumber'],
    ['rate', '49,50', 'ambiguousComma'],
    ['rate', '7.5 per fat', 'notANumber'],
    ['balance', '400 paid', 'notANumber'],
    ['balance', '400-', 'notANumber'],
    ['balance', '-400 Cr', 'negative'],
  ])('rejects the %s %p with %s', (field, text, errorCode) => {
    expect(CELL_PARSERS[field](text)).toEqual({ success: false, errorCode });
  });
});
