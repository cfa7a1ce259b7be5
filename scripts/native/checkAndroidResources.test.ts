import { checkAndroidResources } from './checkAndroidResources';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkAndroidResources(readProjectFiles())).toEqual([]);
});

test.each([
  [
    'an unknown resource in XML',
    'themes.xml',
    '@drawable/ic_splash',
    '@drawable/splash',
    'missing drawable/splash',
  ],
  ['an unknown view id in Kotlin', 'WidgetRenderer.kt', 'R.id.total', 'R.id.sum', 'missing id/sum'],
  [
    'a colour that has only a night value',
    'values/colors.xml',
    /.*"danger".*/,
    '',
    'missing color/danger',
  ],
  [
    'a manifest entry without a class',
    'WidgetReceivers.kt',
    'class Small',
    'class Tiny',
    'missing com.sentei.app.widget.SmallWidgetProvider',
  ],
  [
    'an unknown notification icon',
    'buildNotifeeNotification.ts',
    'ic_notification',
    'ic_bell',
    'missing drawable/ic_bell',
  ],
  [
    'an unknown notification activity',
    'buildNotifeeNotification.ts',
    '.MainActivity',
    '.LauncherViolet',
    'missing com.sentei.app.MainActivity',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkAndroidResources(files)).toContainEqual(expect.stringContaining(expectedError));
});
