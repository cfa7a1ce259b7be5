import { z } from 'zod';

export const MAX_AMOUNT_YEN = 1_000_000;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;

// React Native's URL class accepts any text, so z.url() validates nothing on a phone.
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@:.\\]+(\.[^\s/?#@:.\\]+)+(:\d{1,5})?([/?#]\S*)?$/;

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const idSchema = z.string().min(1);
export const priceYenSchema = z.int().min(0).max(MAX_AMOUNT_YEN);
export const httpsUrlSchema = z.string().regex(HTTPS_URL_PATTERN);

export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH);

export const noteSchema = z.string().refine((note) => countCodePoints(note) <= MAX_NOTE_LENGTH);
