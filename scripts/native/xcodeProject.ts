import { parse as parsePbxproj } from '@bacons/xcode/json';
import { posix } from 'node:path';
import { z } from 'zod';
import { getFile, type ProjectFiles, XCODE_PROJECT_PATH } from './projectFiles';

const idListSchema = z.array(z.string()).default([]);

/** The fields that the checks read, of every object type in one shape. */
const objectSchema = z.object({
  isa: z.string(),
  name: z.string().default(''),
  path: z.string().default(''),
  children: idListSchema,
  buildPhases: idListSchema,
  buildConfigurations: idListSchema,
  files: idListSchema,
  fileRef: z.string().default(''),
  buildConfigurationList: z.string().default(''),
  buildSettings: z.record(z.string(), z.coerce.string()).default({}),
});

const projectSchema = z.object({
  rootObject: z.string(),
  objects: z.record(z.string(), objectSchema),
});

type XcodeObject = z.infer<typeof objectSchema>;

export interface XcodeTarget {
  id: string;
  /** The paths in the phases of type `phaseType`, such as `PBXSourcesBuildPhase`. */
  listPhasePaths: (phaseType: string) => string[];
  /** The value in each configuration, inherited from the project if unset. Empty if unset there. */
  listSettingValues: (settingName: string) => string[];
}

export function parseXcodeTarget(files: ProjectFiles, targetName: string): XcodeTarget {
  const project = projectSchema.parse(parsePbxproj(getFile(files, XCODE_PROJECT_PATH)));

  function getObject(id: string): XcodeObject {
    const object = project.objects[id];
    if (!object) {
      throw new Error(`${XCODE_PROJECT_PATH} has no object with id "${id}"`);
    }
    return object;
  }

  function resolvePath(id: string): string {
    const parentId = Object.keys(project.objects).find((otherId) =>
      getObject(otherId).children.includes(id),
    );
    return posix.join(parentId ? resolvePath(parentId) : 'ios', getObject(id).path);
  }

  /** A variant group stands for one file in each language. */
  function resolveBuildFile(buildFileId: string): string[] {
    const { fileRef } = getObject(buildFileId);
    const { isa, children } = getObject(fileRef);
    return (isa === 'PBXVariantGroup' ? children : [fileRef]).map(resolvePath);
  }

  function listConfigurations(ownerId: string): XcodeObject[] {
    return getObject(getObject(ownerId).buildConfigurationList).buildConfigurations.map(getObject);
  }

  const targetId = Object.keys(project.objects).find(
    (id) => getObject(id).isa === 'PBXNativeTarget' && getObject(id).name === targetName,
  );
  if (targetId === undefined) {
    throw new Error(`${XCODE_PROJECT_PATH} has no target named ${targetName}`);
  }

  return {
    id: targetId,
    listPhasePaths: (phaseType) =>
      getObject(targetId)
        .buildPhases.map(getObject)
        .filter((phase) => phase.isa === phaseType)
        .flatMap((phase) => phase.files.flatMap(resolveBuildFile)),
    listSettingValues: (settingName) =>
      listConfigurations(targetId).map(({ name, buildSettings }) => {
        const inherited = listConfigurations(project.rootObject).find(
          (configuration) => configuration.name === name,
        );
        return buildSettings[settingName] ?? inherited?.buildSettings[settingName] ?? '';
      }),
  };
}
