import { checkTranslations } from './checkTranslations';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkTranslations(readProjectFiles())).toEqual([]);
});

test.each([
  [
    'an Android string without Japanese',
    'values-ja/strings.xml',
    /.*widget_open_app.*/,
    '',
    'missing widget_open_app',
  ],
  [
    'a permission text without Japanese',
    'ja.lproj/InfoPlist.strings',
    /.*NSFaceID.*/,
    '',
    'missing NSFaceIDUsageDescription',
  ],
  [
    'a widget text without English',
    'en.lproj/Localizable.strings',
    /.*gallery.name.*/,
    '',
    'missing gallery.name',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkTranslations(files)).toContainEqual(expect.stringContaining(expectedError));
});
