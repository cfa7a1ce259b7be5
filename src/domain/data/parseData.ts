import { z } from 'zod';

import { FORMAT_VERSION, type UserData } from './dataSchema';
import { migrateData, MIGRATIONS } from './migrations';

export type ParseFailure =
  | { kind: 'notJson' }
  | { kind: 'newerVersion'; formatVersion: number }
  /** `path` is written like `subscriptions[2].priceYen`, and is empty for the root value. */
  | { kind: 'invalidField'; path: string }
  | { kind: 'duplicateId'; table: IdentifiedTable; id: string }
  | { kind: 'orphanedAnswer'; answerId: string };

export type ParseResult<Data> =
  { isValid: true; data: Data } | { isValid: false; cause: ParseFailure };

type IdentifiedTable = (typeof IDENTIFIED_TABLES)[number];

const IDENTIFIED_TABLES = ['subscriptions', 'usageAnswers', 'reviewEvents'] as const;

const versionedDataSchema = z.looseObject({ formatVersion: z.int().min(1) });

/** Returns undefined if `text` is not JSON. Surrounding whitespace and a BOM are ignored. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function describeInvalidField(error: z.ZodError): ParseFailure {
  return { kind: 'invalidField', path: z.core.toDotPath(error.issues[0]?.path ?? []) };
}

function findIntegrityFailure(data: UserData): ParseFailure | null {
  for (const table of IDENTIFIED_TABLES) {
    const ids = new Set<string>();
    for (const { id } of data[table]) {
      if (ids.has(id)) {
        return { kind: 'duplicateId', table, id };
      }
      ids.add(id);
    }
  }
  const subscriptionIds = new Set(data.subscriptions.map(({ id }) => id));
  const answer = data.usageAnswers.find(
    ({ subscriptionId }) => !subscriptionIds.has(subscriptionId),
  );
  return answer === undefined ? null : { kind: 'orphanedAnswer', answerId: answer.id };
}

/** Migrates and validates `json`, a result of `parseJson`, as stored data or as a backup. */
export function parseData<Data extends UserData>(
  json: unknown,
  schema: z.ZodType<Data>,
): ParseResult<Data> {
  if (json === undefined) {
    return { isValid: false, cause: { kind: 'notJson' } };
  }
  const versionResult = versionedDataSchema.safeParse(json);
  if (!versionResult.success) {
    return { isValid: false, cause: describeInvalidField(versionResult.error) };
  }
  const { formatVersion } = versionResult.data;
  if (formatVersion > FORMAT_VERSION) {
    return { isValid: false, cause: { kind: 'newerVersion', formatVersion } };
  }
  const result = schema.safeParse(migrateData(versionResult.data, MIGRATIONS));
  if (!result.success) {
    return { isValid: false, cause: describeInvalidField(result.error) };
  }
  const cause = findIntegrityFailure(result.data);
  return cause === null ? { isValid: true, data: result.data } : { isValid: false, cause };
}
