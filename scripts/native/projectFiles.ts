import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

/** File contents by path from the repository root. Checks read nothing else. */
export type ProjectFiles = ReadonlyMap<string, string>;

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/sentei/app';
export const APP_INFO_PLIST_PATH = 'ios/Sentei/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Sentei.xcodeproj/project.pbxproj';
export const XCODE_SCHEME_PATH = 'ios/Sentei.xcodeproj/xcshareddata/xcschemes/Sentei.xcscheme';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Sentei',
  'ios/SenteiWidget',
  'ios/Shared',
  'src/services/native',
];

const SOURCE_PATHS = [
  'android/app/build.gradle',
  'app.json',
  'ios/Sentei.storekit',
  'package.json',
  'src/domain/widget/widgetTimeline.ts',
  XCODE_PROJECT_PATH,
  XCODE_SCHEME_PATH,
];

/** Reads each file under `directory`, keyed by `keyPrefix` and its relative path. */
export function readDirectory(directory: string, keyPrefix = directory): [string, string][] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(directory, path)).isFile())
    .map((path) => [
      [keyPrefix, ...path.split(sep)].join('/'),
      readFileSync(join(directory, path), 'utf8'),
    ]);
}

export function readProjectFiles(): ProjectFiles {
  return new Map([
    ...SOURCE_DIRECTORIES.flatMap((directory) => readDirectory(directory)),
    ...SOURCE_PATHS.map((path) => [path, readFileSync(path, 'utf8')] as const),
  ]);
}

export function getFile(files: ProjectFiles, path: string): string {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`${path} does not exist`);
  }
  return content;
}

export function filterFiles(files: ProjectFiles, pathPattern: RegExp): [string, string][] {
  return [...files].filter(([path]) => pathPattern.test(path));
}

/** The first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function findCapturesInFiles(
  files: ProjectFiles,
  pathPattern: RegExp,
  pattern: RegExp,
): string[] {
  return filterFiles(files, pathPattern).flatMap(([, content]) => findCaptures(content, pattern));
}
