import { checkIconNames } from './checkIconNames';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkIconNames(readProjectFiles())).toEqual([]);
});

test.each([
  [
    'an accent colour without an alias',
    'AndroidManifest.xml',
    'ic_launcher_amber',
    'ic_launcher_ocean',
    'Launcher aliases: missing amber',
  ],
  [
    'a second enabled alias',
    'AndroidManifest.xml',
    'enabled="false"',
    'enabled="true"',
    'Enabled launcher aliases: unexpected ocean',
  ],
  [
    'an unknown alias in Kotlin',
    'AppIconModule.kt',
    'LauncherOcean',
    'LauncherBlue',
    'LauncherBlue',
  ],
  [
    'a different default in Kotlin',
    'AppIconModule.kt',
    '= "violet"',
    '= "amber"',
    'DEFAULT_ICON_NAME: unexpected amber',
  ],
  [
    'a different default in Swift',
    'AppIconSwitcher.swift',
    '"violet"',
    '"amber"',
    'defaultIconName: unexpected amber',
  ],
  [
    'a different primary icon',
    'project.pbxproj',
    'AppIcon-violet',
    'AppIcon',
    'Primary icon: unexpected AppIcon',
  ],
  [
    'an unlisted alternate icon',
    'project.pbxproj',
    ' AppIcon-sakura',
    '',
    'Alternate icons: missing AppIcon-sakura',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkIconNames(files)).toContainEqual(expect.stringContaining(expectedError));
});
