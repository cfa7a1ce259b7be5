import { checkIdentifiers } from './checkIdentifiers';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkIdentifiers(readProjectFiles())).toEqual([]);
});

test.each([
  [
    'a different application id',
    'build.gradle',
    /applicationId .*/,
    'applicationId "com.other"',
    'unexpected com.other',
  ],
  [
    'a different widget bundle id',
    'project.pbxproj',
    'com.sentei.app.widget',
    'com.other',
    'unexpected com.other',
  ],
  [
    'a different App Group',
    'SenteiWidget.entitlements',
    'group.com.sentei.app',
    'group.other',
    'unexpected group.other',
  ],
  [
    'a different product id',
    'PlusStore.kt',
    '.app.plus',
    '.app.pro',
    'unexpected com.sentei.app.pro',
  ],
  ['a different component name', 'AppDelegate.swift', '"Sentei"', '"Main"', 'unexpected Main'],
  [
    'a version changed only in package.json',
    'package.json',
    /"version": ".*"/,
    '"version": "99.0.0"',
    'MARKETING_VERSION: missing 99.0.0',
  ],
  ['a missing privacy reason', 'Sentei/PrivacyInfo.xcprivacy', '1C8F.1', '', 'missing 1C8F.1'],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkIdentifiers(files)).toContainEqual(expect.stringContaining(expectedError));
});
