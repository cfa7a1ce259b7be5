import { checkXcodeProject } from './checkXcodeProject';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkXcodeProject(readProjectFiles())).toEqual([]);
});

test.each([
  [
    'a source file outside its target',
    'project.pbxproj',
    /.*MessageView.swift in Sources \*\/,/,
    '',
    'SenteiWidget sources: missing ios/SenteiWidget/MessageView.swift',
  ],
  [
    'a reference to an absent file',
    'project.pbxproj',
    'path = PlusStore.swift',
    'path = Store.swift',
    'unexpected ios/Sentei/Modules/Store.swift',
  ],
  [
    'a resource outside its target',
    'project.pbxproj',
    /.*InfoPlist.strings in Resources \*\/,/,
    '',
    'missing ios/Sentei/ja.lproj/InfoPlist.strings',
  ],
  [
    'a widget that is not embedded',
    'project.pbxproj',
    /.*appex in Embed.*\*\/,/,
    '',
    'missing ios/SenteiWidget.appex',
  ],
  [
    'a configuration without entitlements',
    'project.pbxproj',
    /CODE_SIGN_ENTITLEMENTS.*/,
    '',
    'CODE_SIGN_ENTITLEMENTS',
  ],
  [
    'a wrong Info.plist path',
    'project.pbxproj',
    'SenteiWidget/Info.plist',
    'Info.plist',
    'INFOPLIST_FILE',
  ],
  [
    'an unknown image in Swift',
    'MessageView.swift',
    '"AppMark"',
    '"Logo"',
    'SenteiWidget assets: missing Logo',
  ],
  [
    'an unknown launch screen colour',
    'Sentei/Info.plist',
    '>Background<',
    '>Launch<',
    'Sentei assets: missing Launch',
  ],
  ['an absent image file', 'AppMark.imageset/Contents.json', 'mark@2x', 'logo@2x', 'logo@2x.png'],
  [
    'an unknown scene delegate',
    'Sentei/Info.plist',
    '.SceneDelegate',
    '.Scene',
    'missing SceneDelegate',
  ],
  [
    'an unknown scheme target',
    'Sentei.xcscheme',
    /(BlueprintIdentifier = ")\w+/,
    '$1ABC',
    'unexpected ABC',
  ],
  [
    'a scheme without the StoreKit configuration',
    'Sentei.xcscheme',
    'Sentei.storekit',
    '',
    'missing Sentei.storekit',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkXcodeProject(files)).toContainEqual(expect.stringContaining(expectedError));
});
