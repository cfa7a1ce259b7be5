import { basename } from 'node:path';
import { compareValues, findMissingValues } from './compareValues';
import { parsePackageManifest } from './packageManifest';
import {
  filterFiles,
  findCaptures,
  findCapturesInFiles,
  getFile,
  KOTLIN_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';

const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

interface ModuleSpec {
  /** The generated class and protocol, such as `NativeWidgetSpec`. */
  specName: string;
  /** The name that JavaScript asks for, such as `SenteiWidget`. */
  moduleName: string;
}

function listModuleSpecs(files: ProjectFiles): ModuleSpec[] {
  return filterFiles(files, /\/specs\/Native\w+\.ts$/).map(([path, source]) => ({
    specName: `${basename(path, '.ts')}Spec`,
    moduleName: findCaptures(source, /getEnforcing<Spec>\('(\w+)'\)/g).join(),
  }));
}

/** Rewrites the Java declaration `setIcon(String iconName)` as `setIcon(iconName: String)`. */
function convertToKotlinSignature(javaSignature: string): string {
  return javaSignature.replace(
    /(\w+) (\w+)/g,
    (_, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
}

function listObjcMethods(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)/gm).map((method) =>
    method.replace(/\s+/g, ' ').trim(),
  );
}

function checkAndroidModule(
  files: ProjectFiles,
  generatedFiles: ProjectFiles,
  { specName }: ModuleSpec,
): string[] {
  const { javaPackageName } = parsePackageManifest(files).codegenConfig.android;
  const path = `${KOTLIN_DIRECTORY}/modules/${specName.replace(/^Native|Spec$/g, '')}Module.kt`;
  const source = getFile(files, path);
  const packageSource = getFile(files, `${KOTLIN_DIRECTORY}/modules/SenteiPackage.kt`);
  const specMethods = findCapturesInFiles(
    generatedFiles,
    new RegExp(`/${specName}\\.java$`),
    /public abstract \w+ (\w+\(.*\));/g,
  );

  return [
    ...(specMethods.length === 0 ? [`Codegen produced no Java method for ${specName}`] : []),
    ...findMissingValues(path, findCaptures(source, /^import (.+)$/gm), [
      `${javaPackageName}.${specName}`,
    ]),
    ...findMissingValues(
      path,
      findCaptures(source, /override fun (\w+\(.*?\))/g),
      specMethods.map(convertToKotlinSignature),
    ),
    ...findMissingValues('SenteiPackage.kt', findCaptures(packageSource, /(\w+\.NAME to ::\w+)/g), [
      `${specName}.NAME to ::${basename(path, '.kt')}`,
    ]),
  ];
}

function checkIosModule(
  files: ProjectFiles,
  generatedFiles: ProjectFiles,
  { specName, moduleName }: ModuleSpec,
): string[] {
  const { name: libraryName, ios } = parsePackageManifest(files).codegenConfig;
  const className = ios.modulesProvider[moduleName];
  if (className === undefined) {
    return [`codegenConfig.ios.modulesProvider: missing ${moduleName}`];
  }
  const path = `ios/Sentei/Modules/${className}.mm`;
  const source = getFile(files, path);
  const specMethods = findCapturesInFiles(
    generatedFiles,
    new RegExp(`/ios/.*/${libraryName}\\.h$`),
    new RegExp(`@protocol ${specName} ([^@]+)@end`, 'g'),
  ).flatMap(listObjcMethods);

  return [
    ...(specMethods.length === 0 ? [`Codegen produced no Objective-C method for ${specName}`] : []),
    ...findMissingValues(path, listObjcMethods(source), specMethods),
    ...compareValues(path, findCaptures(source, /@implementation (\w+)/g), [className]),
    ...compareValues(path, findCaptures(source, /moduleName\s+{\s+return @"(\w+)"/g), [moduleName]),
    ...compareValues(path, findCaptures(source, /make_shared<(\w+)>/g), [`${specName}JSI`]),
  ];
}

/** Compares the first part of each selector that Swift exports with those that the modules send. */
function checkSwiftSelectors(files: ProjectFiles): string[] {
  const swiftClassNames = findCapturesInFiles(files, /\.swift$/, /public final class (\w+)/g);
  const messagePattern = new RegExp(
    `\\[(?:_\\w+|${swiftClassNames.join('|')}) (?!new\\])(\\w+:?)`,
    'g',
  );
  return compareValues(
    'Swift @objc selectors',
    findCapturesInFiles(files, /\.swift$/, /@objc\((\w+:?)/g),
    findCapturesInFiles(files, /\.mm$/, messagePattern),
  );
}

/** Each spec is registered, and implemented with the generated signatures, on both platforms. */
export function checkModules(files: ProjectFiles, generatedFiles: ProjectFiles): string[] {
  return [
    ...listModuleSpecs(files).flatMap((spec) => [
      ...checkAndroidModule(files, generatedFiles, spec),
      ...checkIosModule(files, generatedFiles, spec),
    ]),
    ...checkSwiftSelectors(files),
  ];
}
