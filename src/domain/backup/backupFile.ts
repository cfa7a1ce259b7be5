import { z } from 'zod';

import { type UserData, userDataSchema } from '../data/dataSchema';
import { parseData, type ParseFailure, parseJson } from '../data/parseData';
import { type Timestamp, timestampSchema } from '../dates/dateSchemas';
import { MAX_SUBSCRIPTION_COUNT } from '../subscriptions/subscriptionSchema';

export const MAX_BACKUP_SIZE_MB = 64;

const BYTES_PER_MB = 1024 * 1024;
const APP_ID = 'sentei';

const appMarkerSchema = z.object({ app: z.literal(APP_ID) });
const backupSchema = appMarkerSchema.extend({
  createdAt: timestampSchema,
  ...userDataSchema.shape,
});
const overLimitSchema = z.object({
  subscriptions: z.array(z.unknown()).min(MAX_SUBSCRIPTION_COUNT + 1),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupFailure =
  | ParseFailure
  | { kind: 'unreadable' | 'tooLarge' | 'empty' | 'otherApp' | 'tooManySubscriptions' };

type BackupResult = { isValid: true; data: Backup } | { isValid: false; cause: BackupFailure };

/** Serializes the tables of `data`. The schema omits the fields that apply to one device only. */
export function serializeBackup(data: UserData, createdAt: Timestamp): string {
  return `${JSON.stringify(backupSchema.parse({ ...data, app: APP_ID, createdAt }), null, 2)}\n`;
}

/** Migrates and validates the text of a backup file. Never throws. */
export function parseBackup(text: string): BackupResult {
  const json = parseJson(text);
  if (json === undefined) {
    return { isValid: false, cause: { kind: text.trim() === '' ? 'empty' : 'notJson' } };
  }
  if (!appMarkerSchema.safeParse(json).success) {
    return { isValid: false, cause: { kind: 'otherApp' } };
  }
  const result = parseData(json, backupSchema);
  const isOverLimit =
    !result.isValid &&
    result.cause.kind === 'invalidField' &&
    overLimitSchema.safeParse(json).success;
  return isOverLimit ? { isValid: false, cause: { kind: 'tooManySubscriptions' } } : result;
}

/** Checks `sizeBytes` before it calls `readText`. Never rejects. */
export async function readBackupFile(file: {
  sizeBytes: number;
  readText: () => Promise<string>;
}): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    return { isValid: false, cause: { kind: 'tooLarge' } };
  }
  const text = await file.readText().catch(() => null);
  return text === null ? { isValid: false, cause: { kind: 'unreadable' } } : parseBackup(text);
}
