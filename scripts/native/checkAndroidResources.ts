import { compareValues, findMissingValues } from './compareValues';
import {
  ANDROID_MANIFEST_PATH,
  ANDROID_RESOURCE_DIRECTORY,
  filterFiles,
  findCaptures,
  findCapturesInFiles,
  getFile,
  type ProjectFiles,
} from './projectFiles';

const ADAPTER_PATH_PATTERN = /^src\/services\/native\/\w+\.ts$/;

/** Formats each match of a pattern whose groups are a resource type and a name as `type/name`. */
function findResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
}

/** Only default resources count, because a qualified one such as values-night is optional. */
function listDefinedResources(files: ProjectFiles): string[] {
  const resourceFiles = filterFiles(files, new RegExp(`^${ANDROID_RESOURCE_DIRECTORY}/`));
  return resourceFiles.flatMap(([path, xml]) => [
    ...findResources(path, /\/(drawable|layout|mipmap|xml)(?:-anydpi)?\/(\w+)\./g),
    ...findResources(xml, /@\+(id)\/(\w+)/g),
    ...(path.includes('/values/')
      ? findResources(xml, /<(bool|color|dimen|string|style) name="([\w.]+)"/g)
      : []),
  ]);
}

function listReferencedResources(files: ProjectFiles): string[] {
  return [
    ...filterFiles(files, /^android\/.+\.xml$/).flatMap(([, xml]) =>
      findResources(xml, /[">]@(\w+)\/([\w.]+)/g),
    ),
    ...filterFiles(files, /\.kt$/).flatMap(([, source]) =>
      findResources(source, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ),
  ];
}

function listKotlinClasses(files: ProjectFiles): string[] {
  return filterFiles(files, /\.kt$/).flatMap(([, source]) => {
    const packageName = findCaptures(source, /^package (.+)$/gm).join();
    return findCaptures(source, /^class (\w+)/gm).map((name) => `${packageName}.${name}`);
  });
}

/** Each resource and class that XML, Kotlin or the notification adapter names exists. */
export function checkAndroidResources(files: ProjectFiles): string[] {
  const manifest = getFile(files, ANDROID_MANIFEST_PATH);
  const gradleScript = getFile(files, 'android/app/build.gradle');
  const namespace = findCaptures(gradleScript, /namespace = "(.+)"/g).join();
  const listManifestClasses = (pattern: RegExp) =>
    findCaptures(manifest, pattern).map((relativeName) => namespace + relativeName);
  const definedResources = listDefinedResources(files);
  const notificationIcons = findCapturesInFiles(files, ADAPTER_PATH_PATTERN, /smallIcon: '(\w+)'/g);

  return [
    ...findMissingValues('Android resources', definedResources, listReferencedResources(files)),
    ...findMissingValues('Notification icon', definedResources, [
      `drawable/${notificationIcons.join()}`,
    ]),
    ...findMissingValues(
      'Kotlin classes',
      listKotlinClasses(files),
      listManifestClasses(/<(?:activity|application|receiver)\s+android:name="(\.[\w.]+)"/g),
    ),
    ...compareValues(
      'Notification LAUNCH_ACTIVITY',
      findCapturesInFiles(files, ADAPTER_PATH_PATTERN, /LAUNCH_ACTIVITY = '(.+)'/g),
      listManifestClasses(/<activity\s+android:name="(.+)"/g),
    ),
  ];
}
