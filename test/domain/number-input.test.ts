import fc from 'fast-check';

import {
  formatAmountInput,
  formatHoursInput,
  formatPercentageInput,
  parseAmount,
  parseHours,
  parsePercentage,
} from '../../src/domain/number-input';
import { PROPERTY_OPTIONS } from './arbitraries';

describe('parseAmount', () => {
  test.each([
    ['12,50', 'EUR', 1250],
    ['12.50', 'EUR', 1250],
    [' 12,5 ', 'EUR', 1250],
    [',5', 'EUR', 50],
    ['0', 'EUR', 0],
    ['1.234,50', 'EUR', 123450],
    ['1,234.50', 'GBP', 123450],
    ['1\u00a0234,50', 'EUR', 123450],
    ['1.234.567', 'EUR', 123456700],
    ['1250', 'JPY', 1250],
    ['1,234', 'KWD', 1234],
  ])('"%s" in %s is %i', (text, currency, value) => {
    expect(parseAmount(text, currency)).toEqual({ isValid: true, value });
  });

  test.each([
    [' ', 'EUR', 'empty'],
    ['-5', 'EUR', 'negative'],
    ['1,234', 'EUR', 'ambiguous'],
    ['1.234', 'EUR', 'ambiguous'],
    ['12,5055', 'EUR', 'too-many-decimals'],
    ['12,5', 'JPY', 'too-many-decimals'],
    ['100000000', 'EUR', 'too-large'],
    ['12 50', 'EUR', 'invalid'],
    ['1,234,50', 'EUR', 'invalid'],
    ['1e3', 'EUR', 'invalid'],
    ['.', 'EUR', 'invalid'],
  ])('"%s" in %s is refused as %s', (text, currency, error) => {
    expect(parseAmount(text, currency)).toEqual({ isValid: false, error });
  });

  test('reads back a formatted amount', () => {
    fc.assert(
      fc.property(
        fc.nat(99_999_999),
        fc.constantFrom('EUR', 'JPY', 'KWD'),
        fc.constantFrom('.', ','),
        (value, currency, separator) => {
          expect(parseAmount(formatAmountInput(value, currency, separator), currency)).toEqual({
            isValid: true,
            value,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseHours', () => {
  test.each([
    ['2:20', 140],
    ['2,5', 150],
    ['2.25', 135],
    ['7,33', 440],
    ['8', 480],
    ['2h20', 140],
    ['2 h', 120],
  ])('"%s" is %i minutes', (text, value) => {
    expect(parseHours(text)).toEqual({ isValid: true, value });
  });

  test.each(['2:60', '2:5', 'two'])('"%s" is invalid', (text) => {
    expect(parseHours(text)).toEqual({ isValid: false, error: 'invalid' });
  });

  test('a duration past the maximum is too large', () => {
    expect(parseHours('24:01', 1440)).toEqual({ isValid: false, error: 'too-large' });
  });

  test('reads back formatted hours', () => {
    fc.assert(
      fc.property(fc.nat(10_080), (value) => {
        expect(parseHours(formatHoursInput(value))).toEqual({ isValid: true, value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePercentage', () => {
  test.each([
    ['11,5', 1150],
    ['15 %', 1500],
    ['100', 10_000],
  ])('"%s" is %i basis points', (text, value) => {
    expect(parsePercentage(text)).toEqual({ isValid: true, value });
  });

  test('a rate above 100% is too large', () => {
    expect(parsePercentage('100.01')).toEqual({ isValid: false, error: 'too-large' });
  });

  test('reads back a formatted percentage', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (value) => {
        expect(parsePercentage(formatPercentageInput(value, ','))).toEqual({ isValid: true, value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
