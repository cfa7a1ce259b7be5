import { z } from 'zod';
import { getFile, type ProjectFiles } from './projectFiles';

const packageManifestSchema = z.object({
  version: z.string(),
  dependencies: z.record(z.string(), z.string()),
  codegenConfig: z.object({
    name: z.string(),
    android: z.object({ javaPackageName: z.string() }),
    ios: z.object({ modulesProvider: z.record(z.string(), z.string()) }),
  }),
});

export function parsePackageManifest(files: ProjectFiles): z.infer<typeof packageManifestSchema> {
  return packageManifestSchema.parse(JSON.parse(getFile(files, 'package.json')));
}
