import { parseAmount, parseQuantity } from './parseNumber.ts';

describe('parseAmount', () => {
  it.each([
    ['2.500', 250_000],
    ['1.250,5 TL', 125_050],
    ['₺99,9', 9990],
    ['12.5', 1250],
    ['1,250.50', 125_050],
    ['1 250,50', 125_050],
    ['1.234.567,89', 123_456_789],
    [',5', 50],
    ['15,', 1500],
    ['0,500', 50],
    ['300 lira', 30_000],
    ['−₺50,00', -5000],
    ['-0', 0],
    ['100.000.000', 10_000_000_000],
  ])('reads %s as %d kuruş', (text, value) => {
    expect(parseAmount(text)).toEqual({ value });
  });

  it.each([
    ['', 'empty'],
    [' ₺ ', 'empty'],
    ['abc', 'invalid'],
    [',', 'invalid'],
    ['1e5', 'invalid'],
    ['1.2.3', 'invalid'],
    ['--5', 'invalid'],
    ['12 lira 50', 'invalid'],
    ['12 50', 'invalid'],
    ['2,500', 'ambiguous'],
    ['1,2345', 'too_precise'],
    ['100.000.000,01', 'too_large'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  it('reads 2,500 as thousands where the point separates decimals', () => {
    expect(parseAmount('2,500', '.')).toEqual({ value: 250_000 });
  });
});

describe('parseQuantity', () => {
  it.each([
    ['2', ',', 2000],
    ['1,5', ',', 1500],
    ['1.5', ',', 1500],
    ['1,500', ',', 1500],
    ['1.500', ',', 1_500_000],
    ['1.500', '.', 1500],
    ['1,500', '.', 1_500_000],
    ['-3', ',', -3000],
  ])('reads %s with the decimal separator "%s" as %d thousandths', (text, separator, value) => {
    expect(parseQuantity(text, separator)).toEqual({ value });
  });

  it.each([
    ['', 'empty'],
    ['iki', 'invalid'],
    ['1 5', 'invalid'],
    ['0,0001', 'too_precise'],
    ['1000001', 'too_large'],
  ])('refuses "%s" as %s', (text, error) => {
    expect(parseQuantity(text)).toEqual({ error });
  });
});
