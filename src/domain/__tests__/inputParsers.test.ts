import fc from 'fast-check';

import {
  allowZero,
  parseAmountPaise,
  parseFatTenths,
  parseName,
  parsePhoneNumber,
  parsePointRateTenThousandths,
  parseQuantityCentilitres,
  parseSnfTenths,
  parseUpiId,
} from '../inputParsers';
import { formatRupees, toQuantityText } from '../numberFormat';

describe('parseQuantityCentilitres', () => {
  it.each(['2.5', '2,5', ' 2.50 ', '2.500', '२.५', '২.৫', '੨.੫', '૨.૫', '௨.௫', '౨.౫'])(
    'reads "%s" as 2.5 L',
    text => {
      expect(parseQuantityCentilitres(text)).toEqual({ success: true, value: 250 });
    },
  );

  it.each([
    ['.5', 50],
    ['2.', 200],
    ['500', 50_000],
  ])('reads "%s" as %d centilitres', (text, value) => {
    expect(parseQuantityCentilitres(text)).toEqual({ success: true, value });
  });

  it.each([
    ['', 'required'],
    ['2.555', 'maxTwoDecimals'],
    ['1e2', 'notANumber'],
    ['.', 'notANumber'],
    ['-1', 'negative'],
    ['2..5', 'repeatedDecimalPoint'],
    ['1,500', 'ambiguousComma'],
    ['0', 'quantityOutOfRange'],
    ['500.01', 'quantityOutOfRange'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parseQuantityCentilitres(text)).toEqual({ success: false, errorCode });
  });

  it.each(['0', '0.0', '0,0', '०'])('accepts "%s" where zero is allowed', text => {
    expect(allowZero(parseQuantityCentilitres)(text)).toEqual({ success: true, value: 0 });
  });

  it('reads back every prefilled quantity', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50_000 }), value => {
        expect(parseQuantityCentilitres(toQuantityText(value))).toEqual({ success: true, value });
      }),
    );
  });
});

describe('parseAmountPaise', () => {
  it.each([
    ['1,500', 150_000],
    ['₹ 1,50,000.50', 15_000_050],
    ['150,000', 15_000_000],
    ['Rs. 400', 40_000],
    ['400/-', 40_000],
    ['Rs.400/-', 40_000],
  ])('reads "%s" as %d paise', (text, value) => {
    expect(parseAmountPaise(text)).toEqual({ success: true, value });
  });

  it.each([
    ['49,50', 'ambiguousComma'],
    ['1.500,50', 'ambiguousComma'],
    ['0', 'amountOutOfRange'],
    ['10000000.01', 'amountOutOfRange'],
  ])('rejects "%s" with %s', (text, errorCode) => {
    expect(parseAmountPaise(text)).toEqual({ success: false, errorCode });
  });

  it('reads back every displayed amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), value => {
        expect(parseAmountPaise(formatRupees(value))).toEqual({ success: true, value });
      }),
    );
  });
});

describe('readings and point rates', () => {
  it.each([
    ['1.9', false],
    ['2', true],
    ['12', true],
    ['15', false],
  ])('validates fat "%s" as %s', (text, success) => {
    expect(parseFatTenths(text).success).toBe(success);
  });

  it.each([
    ['5.9', false],
    ['6', true],
    ['11', true],
    ['11.1', false],
  ])('validates SNF "%s" as %s', (text, success) => {
    expect(parseSnfTenths(text).success).toBe(success);
  });

  it('keeps four decimals of a fat rate', () => {
    expect(parsePointRateTenThousandths('8.7516')).toEqual({ success: true, value: 87_516 });
  });
});

describe('parsePhoneNumber', () => {
  it.each([
    '+91 90000 00001',
    '090000-00001',
    '919000000001',
    '९००००००००१',
    '\u202A+91 90000 00001\u202C',
  ])('reads "%s" as ten digits', text => {
    expect(parsePhoneNumber(text)).toEqual({ success: true, value: '9000000001' });
  });

  it('keeps a ten-digit number that starts with 91', () => {
    expect(parsePhoneNumber('9100000001')).toEqual({ success: true, value: '9100000001' });
  });

  it.each(['900000001', '90000000012', '+1 9000000001', '+91 90000001'])('rejects "%s"', text => {
    expect(parsePhoneNumber(text)).toEqual({ success: false, errorCode: 'invalidPhone' });
  });
});

describe('text', () => {
  it.each(['<b>', "'", '=1+1', '{{x}}'])('keeps the name %s as typed', value => {
    expect(parseName(value)).toEqual({ success: true, value });
  });

  it('rejects a name of 61 letters', () => {
    expect(parseName('a'.repeat(61))).toEqual({ success: false, errorCode: 'nameTooLong' });
  });

  it('rejects a UPI ID that would add a parameter to the QR code', () => {
    expect(parseUpiId('dairy@bank&am=1')).toEqual({ success: false, errorCode: 'invalidUpiId' });
  });
});

it.each([parseQuantityCentilitres, parseAmountPaise, parseFatTenths, parsePointRateTenThousandths])(
  '%p returns a positive integer or an error code for random text',
  parseText => {
    const texts = fc.oneof(
      fc.string({ unit: fc.constantFrom(...'0123456789.,-/ ₹e२௫') }),
      fc.string({ unit: 'binary' }),
    );

    fc.assert(
      fc.property(texts, text => {
        const result = parseText(text);
        expect(String(result.value ?? result.errorCode)).toMatch(/^([1-9]\d*|[a-z][A-Za-z]+)$/);
      }),
      { numRuns: 1000 },
    );
  },
);
