import { checkWidgetFields } from './checkWidgetFields';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';

test('accepts the project', () => {
  expect(checkWidgetFields(readProjectFiles())).toEqual([]);
});

test.each([
  ['a field renamed in TypeScript', 'widgetTimeline.ts', 'footerText', 'footer', 'missing footer'],
  [
    'a field renamed in Swift',
    'WidgetTimeline.swift',
    'let dateText',
    'let day',
    'WidgetTimeline.swift: missing dateText',
  ],
  [
    'a field renamed in Kotlin',
    'WidgetTimeline.kt',
    '"dateText"',
    '"day"',
    'WidgetTimeline.kt: missing dateText',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkWidgetFields(files)).toContainEqual(expect.stringContaining(expectedError));
});
