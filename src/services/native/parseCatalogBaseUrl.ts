import { httpsUrlSchema } from '../../domain/input/fieldSchemas';

/** Validates the `catalogBaseUrl` setting of app.json. Null disables the catalog refresh. */
export function parseCatalogBaseUrl(setting: unknown): string | null {
  const result = httpsUrlSchema.nullable().safeParse(setting);
  if (!result.success) {
    throw new Error(
      `catalogBaseUrl in app.json must be an https URL or null, got ${JSON.stringify(setting)}`,
    );
  }
  return result.data;
}
