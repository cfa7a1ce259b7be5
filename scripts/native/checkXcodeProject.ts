import { compareValues, findMissingValues } from './compareValues';
import {
  APP_INFO_PLIST_PATH,
  filterFiles,
  findCaptures,
  findCapturesInFiles,
  getFile,
  type ProjectFiles,
  XCODE_SCHEME_PATH,
} from './projectFiles';
import { parseXcodeTarget } from './xcodeProject';

/** A target consists of the directory with its name, and of ios/Shared. */
function checkTarget(files: ProjectFiles, targetName: string): string[] {
  const target = parseXcodeTarget(files, targetName);
  const targetFiles = new Map(filterFiles(files, new RegExp(`^ios/(${targetName}|Shared)/`)));
  const pathList = [...targetFiles.keys()].join('\n');

  return [
    ...compareValues(
      `${targetName} sources`,
      target.listPhasePaths('PBXSourcesBuildPhase'),
      findCaptures(pathList, /^(.+\.(?:swift|mm))$/gm),
    ),
    ...compareValues(
      `${targetName} resources`,
      target.listPhasePaths('PBXResourcesBuildPhase'),
      findCaptures(pathList, /^(.+\.(?:xcassets|xcprivacy|strings))\b/gm),
    ),
    ...compareValues(`${targetName} INFOPLIST_FILE`, target.listSettingValues('INFOPLIST_FILE'), [
      `${targetName}/Info.plist`,
    ]),
    ...compareValues(
      `${targetName} CODE_SIGN_ENTITLEMENTS`,
      target.listSettingValues('CODE_SIGN_ENTITLEMENTS'),
      [`${targetName}/${targetName}.entitlements`],
    ),
    ...findMissingValues(
      `${targetName} assets`,
      findCaptures(pathList, /([^/\n]+)\.(?:imageset|colorset)\/Contents\.json$/gm),
      [
        ...findCapturesInFiles(targetFiles, /\.swift$/, /(?:\(named: |\bImage\()"([^"]+)"/g),
        ...findCapturesInFiles(
          targetFiles,
          /\.plist$/,
          /UI(?:Color|Image)Name<.+\s+<string>(\w+)/g,
        ),
      ],
    ),
  ];
}

function checkAssetFiles(files: ProjectFiles): string[] {
  const imagePaths = filterFiles(files, /\.xcassets\/.+\/Contents\.json$/).flatMap(([path, json]) =>
    findCaptures(json, /"filename" ?: "(.+)"/g).map((name) => path.replace('Contents.json', name)),
  );
  return findMissingValues('Asset catalogs', [...files.keys()], imagePaths);
}

export function checkXcodeProject(files: ProjectFiles): string[] {
  const app = parseXcodeTarget(files, 'Sentei');
  const scheme = getFile(files, XCODE_SCHEME_PATH);

  return [
    ...checkTarget(files, 'Sentei'),
    ...checkTarget(files, 'SenteiWidget'),
    ...checkAssetFiles(files),
    ...compareValues('Embedded extensions', app.listPhasePaths('PBXCopyFilesBuildPhase'), [
      'ios/SenteiWidget.appex',
    ]),
    ...compareValues(
      'Scene delegate in Info.plist',
      findCaptures(getFile(files, APP_INFO_PLIST_PATH), /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
      findCapturesInFiles(files, /\.swift$/, /class (\w+): .*UIWindowSceneDelegate/g),
    ),
    ...compareValues('Scheme targets', findCaptures(scheme, /BlueprintIdentifier = "(\w+)"/g), [
      app.id,
    ]),
    ...compareValues(
      'Scheme StoreKit configuration',
      findCaptures(scheme, /identifier = "\.\.\/(.+\.storekit)"/g),
      findCaptures([...files.keys()].join('\n'), /^ios\/(.+\.storekit)$/gm),
    ),
  ];
}
