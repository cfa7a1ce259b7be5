import { checkModules } from './checkModules';
import { editProjectFile } from './editProjectFile';
import { readProjectFiles } from './projectFiles';
import { runCodegen } from './reactNativeCli';

const generatedFiles = runCodegen();

test('accepts the project', () => {
  expect(checkModules(readProjectFiles(), generatedFiles)).toEqual([]);
});

test.each([
  [
    'a missing Kotlin method',
    'PurchaseModule.kt',
    'fun purchase(',
    'fun buy(',
    'missing purchase(promise: Promise)',
  ],
  [
    'a wrong Kotlin parameter type',
    'PrivacyOverlayModule.kt',
    'isEnabled: Boolean',
    'isEnabled: Int',
    'missing setEnabled(isEnabled: Boolean)',
  ],
  [
    'an unregistered Kotlin module',
    'SenteiPackage.kt',
    /.*::WidgetModule,/,
    '',
    'missing NativeWidgetSpec.NAME',
  ],
  [
    'a changed Java package',
    'package.json',
    'com.sentei.app.specs',
    'com.sentei.specs',
    'missing com.sentei.specs.NativeWidgetSpec',
  ],
  [
    'a wrong Objective-C parameter type',
    'SenteiPrivacyOverlayModule.mm',
    '(BOOL)',
    '(id)',
    'missing (void)setEnabled:(BOOL)isEnabled',
  ],
  [
    'a wrong Objective-C module name',
    'SenteiWidgetModule.mm',
    '@"SenteiWidget"',
    '@"Widget"',
    'missing SenteiWidget',
  ],
  [
    'a wrong Objective-C class name',
    'SenteiWidgetModule.mm',
    '@implementation Sentei',
    '@implementation ',
    'missing SenteiWidgetModule',
  ],
  [
    'a wrong JSI class',
    'SenteiWidgetModule.mm',
    'NativeWidgetSpecJSI',
    'NativeAppIconSpecJSI',
    'missing NativeWidgetSpecJSI',
  ],
  [
    'a module without an iOS provider',
    'NativeWidget.ts',
    "'SenteiWidget'",
    "'Widget'",
    'modulesProvider: missing Widget',
  ],
  [
    'a selector that Swift does not export',
    'WidgetUpdater.swift',
    '@objc(setTimeline:)',
    '',
    'missing setTimeline:',
  ],
])('reports %s', (_, pathSuffix, searchValue, replacement, expectedError) => {
  const files = editProjectFile(pathSuffix, searchValue, replacement);

  expect(checkModules(files, generatedFiles)).toContainEqual(
    expect.stringContaining(expectedError),
  );
});

test.each(['Java', 'Objective-C'])(
  'reports a spec for which codegen produced no %s',
  (language) => {
    expect(checkModules(readProjectFiles(), new Map())).toContain(
      `Codegen produced no ${language} method for NativeWidgetSpec`,
    );
  },
);
