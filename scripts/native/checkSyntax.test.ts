import { checkSyntax } from './checkSyntax';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkSyntax(readProjectFiles())).toEqual([]);
});

test.each([
  ['an unclosed Swift block', 'SceneDelegate.swift', /}\s*$/, '', 'SceneDelegate.swift'],
  ['an unclosed Swift call', 'SceneDelegate.swift', 'hide()', 'hide(', 'SceneDelegate.swift'],
  ['an unclosed Kotlin block', 'MainActivity.kt', /}\s*$/, '', 'MainActivity.kt'],
  [
    'an unclosed Kotlin call',
    'MainApplication.kt',
    'loadReactNative(this)',
    'loadReactNative(this',
    'MainApplication.kt',
  ],
  ['mismatched XML tags', 'AndroidManifest.xml', '</application>', '', 'AndroidManifest.xml'],
  ['a plist value without a key', 'Sentei/Info.plist', '<key>UIAppFonts</key>', '', 'Info.plist'],
  [
    'an unclosed project object',
    'project.pbxproj',
    'objects = {',
    'objects = {{',
    'project.pbxproj',
  ],
  ['invalid JSON', 'Sentei.storekit', ',', '', 'Sentei.storekit'],
  ['a string without a semicolon', 'ja.lproj/InfoPlist.strings', ';', '', 'line 1'],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkSyntax(files)).toContainEqual(expect.stringContaining(expectedError));
});
