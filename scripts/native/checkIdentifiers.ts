import { compareValues } from './compareValues';
import { parsePackageManifest } from './packageManifest';
import { findCaptures, getFile, KOTLIN_DIRECTORY, type ProjectFiles } from './projectFiles';
import { parseXcodeTarget } from './xcodeProject';

const APPLICATION_ID = 'com.sentei.app';
const APP_GROUP_ID = `group.${APPLICATION_ID}`;
const PLUS_PRODUCT_ID = `${APPLICATION_ID}.plus`;
/** The privacy manifest's reason code for the UserDefaults of an App Group. */
const APP_GROUP_REASON_CODE = '1C8F.1';

/** Identifiers that several files repeat have the same value in each. */
export function checkIdentifiers(files: ProjectFiles): string[] {
  const { version } = parsePackageManifest(files);
  const componentName = findCaptures(getFile(files, 'app.json'), /"name": "(.+)"/g).join();

  const expectedCaptures: [path: string, pattern: RegExp, expectedValue: string][] = [
    ['android/app/build.gradle', /applicationId "(.+)"/g, APPLICATION_ID],
    ['android/app/build.gradle', /versionName "(.+)"/g, version],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`, /getMainComponentName.+"(.+)"/g, componentName],
    ['ios/Sentei/AppDelegate.swift', /withModuleName: "(.+)"/g, componentName],
    [`${KOTLIN_DIRECTORY}/billing/PlusStore.kt`, /PLUS_PRODUCT_ID = "(.+)"/g, PLUS_PRODUCT_ID],
    ['ios/Sentei/Modules/PlusStore.swift', /plusProductId = "(.+)"/g, PLUS_PRODUCT_ID],
    ['ios/Sentei.storekit', /"productID" ?: "(.+)"/g, PLUS_PRODUCT_ID],
    ['ios/Shared/WidgetTimelineStore.swift', /appGroupId = "(.+)"/g, APP_GROUP_ID],
    ['ios/Sentei/Sentei.entitlements', /<string>(group\..+)</g, APP_GROUP_ID],
    ['ios/SenteiWidget/SenteiWidget.entitlements', /<string>(group\..+)</g, APP_GROUP_ID],
    ['ios/Sentei/PrivacyInfo.xcprivacy', /<string>(1C8F\.\d)</g, APP_GROUP_REASON_CODE],
    ['ios/SenteiWidget/PrivacyInfo.xcprivacy', /<string>(1C8F\.\d)</g, APP_GROUP_REASON_CODE],
  ];

  const expectedSettings: [targetName: string, settingName: string, expectedValue: string][] = [
    ['Sentei', 'PRODUCT_BUNDLE_IDENTIFIER', APPLICATION_ID],
    ['SenteiWidget', 'PRODUCT_BUNDLE_IDENTIFIER', `${APPLICATION_ID}.widget`],
    ['Sentei', 'MARKETING_VERSION', version],
    ['SenteiWidget', 'MARKETING_VERSION', version],
  ];

  return [
    ...expectedCaptures.flatMap(([path, pattern, expectedValue]) =>
      compareValues(path, findCaptures(getFile(files, path), pattern), [expectedValue]),
    ),
    ...expectedSettings.flatMap(([targetName, settingName, expectedValue]) =>
      compareValues(
        `${targetName} ${settingName}`,
        parseXcodeTarget(files, targetName).listSettingValues(settingName),
        [expectedValue],
      ),
    ),
  ];
}
