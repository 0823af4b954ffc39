import { readAmountChange } from './amountInput';
import { parseDate } from './dates';
import { parseAmount, parseDecimal } from './parseNumber';
import { formatTaxId, parseTaxId } from './taxId';
import { applyLanguage } from '../services/i18n';

describe('tax IDs', () => {
  test.each([
    ['CPF with a slash before the check digits', '123456789/09', '12345678909'],
    ['CPF with direction marks', '\u202a123.456.789-09\u202c\u200e', '12345678909'],
    ['CPF with a non-breaking space and line break', '\u00a0123.456.789-09\r\n', '12345678909'],
    ['CPF with an en dash', '123.456.789–09', '12345678909'],
    ['CNPJ with isolates and a non-breaking hyphen', '\u206812.ABC.345/01DE‑35\u2069', '12ABC34501DE35'],
    ['CNPJ split by a line break and zero-width space', '12.ABC.345/\n\u200b01DE-35', '12ABC34501DE35'],
    ['CPF with leading zeros', '00123456797', '00123456797'],
    ['CPF with check digits 00', '98765432100', '98765432100'],
    ['CNPJ that is also valid scientific notation', '12345678E00131', '12345678E00131'],
    ['CNPJ that becomes a valid CPF when letters are stripped', 'AEG12345678909', 'AEG12345678909'],
  ])('parses a %s', (_, input, value) => {
    expect(parseTaxId(formatTaxId(input))).toEqual({ value });
  });

  test.each([
    ['CPF with a wrong first check digit', '123.456.789-19', 'invalid_check_digit'],
    ['CPF with transposed digits', '123.465.789-09', 'invalid_check_digit'],
    ['CPF without its leading zeros is not padded', '123456797', 'invalid_length'],
    ['CPF with letter O', '123.456.789-O9', 'invalid_character'],
    ['letter in a CNPJ check digit', '12.ABC.345/01DE-3A', 'invalid_character'],
    ['accented letter in a CNPJ', '12.ABÇ.345/01DE-35', 'invalid_character'],
    ['extra letters inside a numeric CNPJ', '12.345.agsvs678/0001-95', 'invalid_length'],
    ['one repeated digit', '777.777.777-77', 'repeated_digits'],
    ['only spaces', '  ', 'empty'],
  ])('names the cause: %s', (_, input, error) => {
    expect(parseTaxId(formatTaxId(input))).toEqual({ error });
  });

  test.each([
    ['00123456797', '001.234.567-97'],
    ['12345678909', '123.456.789-09'],
    ['12345678E00131', '12.345.678/E001-31'],
    ['12ABC34501DE35', '12.ABC.345/01DE-35'],
    ['98765432100', '987.654.321-00'],
    ['AEG12345678909', 'AE.G12.345/6789-09'],
  ])('formats %s as %s', (value, expected) => {
    expect(formatTaxId(value)).toBe(expected);
  });
});

describe('amounts', () => {
  test.each([
    ['dot before one digit is decimal', '120.1', 12010],
    ['non-breaking space from Intl.NumberFormat', 'R$\u00a01.170,00', 117000],
    ['lower-case symbol', 'r$ 600,00', 60000],
    ['direction marks and a line break', '\u200e\u202aR$ 1.200,00\u202c\n', 120000],
    ['spaces as grouping', '1\u202f234 567,89', 123456789],
    ['leading comma', ',50', 50],
    ['trailing comma', '100,', 10000],
    ['leading zeros', '007,50', 750],
    ['floating-point truncation gives 1998', '19,99', 1999],
    ['floating-point truncation gives 114', '1,15', 115],
    ['one cent above int32', '21.474.836,48', 2147483648],
    ['largest Pix amount', '9.999.999.999,99', 999999999999],
  ])('parses %s', (_, input, amountCents) => {
    expect(parseAmount(input)).toEqual({ amountCents });
  });

  test.each([
    ['comma before three digits', '1,234', 'invalid_format'],
    ['four decimal digits', '5,2079', 'invalid_format'],
    ['zero before a grouping dot', '0.500', 'invalid_format'],
    ['irregular grouping', '1.23,45', 'invalid_format'],
    ['magnitude word', '10 mil', 'invalid_format'],
    ['foreign currency symbol', 'US$ 100,00', 'invalid_format'],
    ['two amounts on separate lines', '100\n200', 'invalid_format'],
    ['instalment phrase', '3x de R$ 100,00', 'invalid_format'],
    ['Unicode minus sign', '−R$ 50,00', 'not_positive'],
    ['above the largest Pix amount', '10.000.000.000,00', 'too_large'],
    ['symbol only', 'R$ ', 'empty'],
  ])('names the cause: %s', (_, input, error) => {
    expect(parseAmount(input)).toEqual({ error });
  });

  test.each([
    ['a first digit fills from the right', '1', '', '', 1],
    ['a further digit shifts the others', '0.123', '0.12', '0.012', 1_23],
    ['a digit typed before the field is redrawn', '12', '0.01', '1', 12],
    ['backspace', '1.2', '1.23', '0.123', 12],
    ['pasted whole reais', '1500', '', '', 1_500_00],
    ['a paste after the current amount', '5.00R$ 1.500,00', '5.00', '', 1_500_00],
    ['a paste over the current amount', '1,500.00', '500.00', '', 1_500_00],
  ])('reads %s', (_, text, displayedText, previousText, expectedCents) => {
    expect(readAmountChange(text, displayedText, previousText).amountCents).toBe(expectedCents);
  });
});

describe('quantities', () => {
  test.each([
    ['pt-BR', '1.250,5', '1250.5'],
    ['en', '1,250.5', '1250.5'],
    ['pt-BR', '1.250', '1250'],
    ['en', '1,250', '1250'],
    ['pt-BR', '12.5', '12.5'],
    ['en', '12,50 %', '12.5'],
  ])('in %s, parses %s as %s', async (language, input, value) => {
    await applyLanguage(language);

    expect(parseDecimal(input)).toEqual({ value });
  });

  test.each([
    ['1.250', 'too_many_decimals'],
    ['0', 'not_positive'],
    ['-3', 'not_positive'],
    ['1e3', 'invalid_format'],
  ])('rejects %s as %s', (input, error) => {
    expect(parseDecimal(input)).toEqual({ error });
  });
});

describe('dates', () => {
  test.each([
    ['14/05/1978', '1978-05-14'],
    ['1-2-1980', '1980-02-01'],
    ['31/02/2027', null],
    ['14/05/78', null],
  ])('parses %s as %s', (input, expected) => {
    expect(parseDate(input)).toBe(expected);
  });
});
