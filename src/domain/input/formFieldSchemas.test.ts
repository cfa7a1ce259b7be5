import type { z } from 'zod';

import {
  budgetFieldSchema,
  nameFieldSchema,
  optionalUrlFieldSchema,
  priceFieldSchema,
} from './formFieldSchemas';

function listErrorCodes(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues.map((issue) => issue.message);
}

describe('amounts', () => {
  test('a price may be 0', () => {
    expect(priceFieldSchema.parse('0')).toBe(0);
  });

  test('a budget may not be 0', () => {
    expect(listErrorCodes(budgetFieldSchema, '0')).toEqual(['budgetZero']);
  });

  test.each([
    [' ', 'amountRequired'],
    ['abc', 'amountInvalid'],
    ['1,000,001', 'amountTooLarge'],
  ])('"%s" reports %s', (text, errorCode) => {
    expect(listErrorCodes(priceFieldSchema, text)).toEqual([errorCode]);
    expect(listErrorCodes(budgetFieldSchema, text)).toEqual([errorCode]);
  });
});

describe('names', () => {
  test('are trimmed', () => {
    expect(nameFieldSchema.parse('\u3000Gym ')).toBe('Gym');
  });

  test('are measured in code points', () => {
    expect(nameFieldSchema.parse('𠮷'.repeat(40))).toBe('𠮷'.repeat(40));
  });

  test.each([
    [' ', 'nameRequired'],
    ['a'.repeat(41), 'nameTooLong'],
  ])('"%s" reports %s', (text, errorCode) => {
    expect(listErrorCodes(nameFieldSchema, text)).toEqual([errorCode]);
  });
});

describe('URLs', () => {
  test('blank text gives null', () => {
    expect(optionalUrlFieldSchema.parse(' ')).toBeNull();
  });

  test.each([
    ' https://example.com/Cancel\n',
    'HTTPS://Example.com/Cancel',
    'ｈｔｔｐｓ：／／example.com/Cancel',
    'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ／Cancel',
  ])('%j is normalized', (text) => {
    expect(optionalUrlFieldSchema.parse(text)).toBe('https://example.com/Cancel');
  });

  test.each(['http://example.com', 'example.com', 'https://', 'https://exa mple.com'])(
    '"%s" reports urlInvalid',
    (text) => {
      expect(listErrorCodes(optionalUrlFieldSchema, text)).toEqual(['urlInvalid']);
    },
  );
});
