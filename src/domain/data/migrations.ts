export type UnvalidatedData = Record<string, unknown>;

/** Converts data of one format version to the next. The caller sets `formatVersion`. */
export type Migration = (data: UnvalidatedData) => UnvalidatedData;

/** The entry at index N upgrades format N + 1. Append one whenever `FORMAT_VERSION` is raised. */
export const MIGRATIONS: Migration[] = [];

/** Upgrades `data` through each of `migrations` from its `formatVersion` on. */
export function migrateData(
  data: UnvalidatedData & { formatVersion: number },
  migrations: Migration[],
): UnvalidatedData {
  return migrations
    .slice(data.formatVersion - 1)
    .reduce(
      (current, migrate) => ({ ...migrate(current), formatVersion: current.formatVersion + 1 }),
      data,
    );
}
