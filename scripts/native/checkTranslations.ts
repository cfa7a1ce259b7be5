import { compareValues } from './compareValues';
import {
  ANDROID_RESOURCE_DIRECTORY,
  APP_INFO_PLIST_PATH,
  findCaptures,
  findCapturesInFiles,
  getFile,
  type ProjectFiles,
} from './projectFiles';

const LANGUAGES = ['en', 'ja'];

/** Every native text exists in English and in Japanese. */
export function checkTranslations(files: ProjectFiles): string[] {
  const listAndroidKeys = (directoryName: string) =>
    findCaptures(
      getFile(files, `${ANDROID_RESOURCE_DIRECTORY}/${directoryName}/strings.xml`),
      /<string name="(\w+)">/g,
    );
  const checkStringsFile = (path: string, expectedKeys: string[]) =>
    compareValues(path, findCaptures(getFile(files, path), /^"(.+)" = /gm), expectedKeys);
  const appKeys = findCaptures(getFile(files, APP_INFO_PLIST_PATH), /<key>(\w+UsageDescription)</g);
  const widgetKeys = findCapturesInFiles(
    files,
    /^ios\/SenteiWidget\/.+\.swift$/,
    /(?:String\(localized: |\bText\()"([^"]+)"/g,
  );

  return [
    ...compareValues('values-ja', listAndroidKeys('values-ja'), listAndroidKeys('values')),
    ...LANGUAGES.flatMap((language) => [
      ...checkStringsFile(`ios/Sentei/${language}.lproj/InfoPlist.strings`, appKeys),
      ...checkStringsFile(`ios/SenteiWidget/${language}.lproj/Localizable.strings`, widgetKeys),
    ]),
  ];
}
