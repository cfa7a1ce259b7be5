import { z } from 'zod';

import { httpsUrlSchema, nameSchema } from './fieldSchemas';
import { parseYenAmount, parseYenInput } from './parseYenInput';

/** The `message` of every issue that these schemas report. Forms translate it. */
export type FieldErrorCode =
  | 'amountRequired'
  | 'amountInvalid'
  | 'amountTooLarge'
  | 'budgetZero'
  | 'nameRequired'
  | 'nameTooLong'
  | 'urlInvalid';

// The scheme and the host are case-insensitive and may be typed in full width. The path is not.
const URL_ORIGIN_PATTERN = /^[^/／]*[/／]{2}[^/／?#]*[/／]?/;

function rejectField(context: z.RefinementCtx, errorCode: FieldErrorCode): never {
  context.addIssue({ code: 'custom', message: errorCode });
  return z.NEVER;
}

function getAmountErrorCode(text: string): FieldErrorCode {
  if (text.trim() === '') {
    return 'amountRequired';
  }
  return parseYenAmount(text) === null ? 'amountInvalid' : 'amountTooLarge';
}

/** Text to a price in yen. */
export const priceFieldSchema = z
  .string()
  .transform(
    (text, context) => parseYenInput(text) ?? rejectField(context, getAmountErrorCode(text)),
  );

/** Text to a budget in yen. */
export const budgetFieldSchema = priceFieldSchema.transform((amountYen, context) =>
  amountYen > 0 ? amountYen : rejectField(context, 'budgetZero'),
);

/** Text to a trimmed name. */
export const nameFieldSchema = z
  .string()
  .transform(
    (text, context) =>
      nameSchema.safeParse(text).data ??
      rejectField(context, text.trim() === '' ? 'nameRequired' : 'nameTooLong'),
  );

/** Text to an https URL, or to null if the text is blank. */
export const optionalUrlFieldSchema = z.string().transform((text, context) => {
  const url = text
    .trim()
    .replace(URL_ORIGIN_PATTERN, (origin) => origin.normalize('NFKC').toLowerCase());
  if (url === '') {
    return null;
  }
  return httpsUrlSchema.safeParse(url).data ?? rejectField(context, 'urlInvalid');
});
