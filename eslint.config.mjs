import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** The directories of `src/` that each directory may import, in addition to `domain`. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  i18n: ['services', 'store'],
  services: [],
  store: ['services'],
  theme: ['services', 'store'],
  sync: ['store', 'services', 'i18n', 'theme'],
  components: ['store', 'services', 'i18n', 'theme'],
  flows: ['components', 'store', 'services', 'i18n', 'theme'],
  screens: ['flows', 'components', 'store', 'services', 'i18n', 'theme'],
  navigation: ['screens', 'flows', 'components', 'store', 'services', 'i18n', 'theme'],
};

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-share',
];

const MODAL_IMPORTS = {
  regex: '^react-native$',
  importNames: ['ActionSheetIOS', 'Alert', 'Modal'],
  message: 'A native modal is drawn above the lock overlay. Use a sheet or a dialog.',
};

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/|^react-(dom|native-web)($|/)',
  message: 'src/ ships to the phone and must not import development code.',
};

const DEVICE_IMPORTS = [
  {
    regex: `^(${DEVICE_LIBRARIES.join('|')})($|/)`,
    message: 'Only src/services/native/ imports a device library. Use a service.',
  },
  {
    regex: '^react-native$',
    importNames: [
      'Appearance',
      'AppState',
      'BackHandler',
      'Linking',
      'NativeModules',
      'Share',
      'TurboModuleRegistry',
      'useColorScheme',
      'Vibration',
    ],
    message: 'Only src/services/native/ imports a device API. Use a service.',
  },
  { regex: '^\\.(.*)/native/', message: 'Only index.js imports src/services/native/.' },
];

const REACT_IMPORTS = {
  regex: '^(react|@react|zustand)',
  message: 'src/domain/ is pure and must not import React or the store library.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function buildLayerPattern(layer) {
  const allowedLayers = [layer, 'domain', ...ALLOWED_LAYER_IMPORTS[layer]];
  const forbiddenLayers = Object.keys(ALLOWED_LAYER_IMPORTS).filter(
    (otherLayer) => !allowedLayers.includes(otherLayer),
  );
  return {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    // Screens and flows need the navigator's route types.
    allowTypeImports: layer === 'screens' || layer === 'flows',
    message: `src/${layer}/ may import only ${[...new Set(allowedLayers)].join(', ')}.`,
  };
}

const SOURCE_PATTERNS = [MODAL_IMPORTS, DEV_IMPORTS, ...DEVICE_IMPORTS];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'playwright-report', 'test-results']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: {
          allowDefaultProject: ['*.config.ts', '*.config.mts'],
          defaultProject: 'scripts/tsconfig.json',
        },
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.recommended],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(fixme|only|skip|todo)$/]',
          message: 'Every test must run.',
        },
      ],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'location', 'window'],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], SOURCE_PATTERNS),
  Object.keys(ALLOWED_LAYER_IMPORTS).map((layer) =>
    restrictImports(
      [`src/${layer}/**/*.{ts,tsx}`],
      [
        ...SOURCE_PATTERNS,
        buildLayerPattern(layer),
        ...(layer === 'domain' ? [REACT_IMPORTS] : []),
      ],
    ),
  ),
  restrictImports(
    ['src/services/native/**/*.{ts,tsx}'],
    [MODAL_IMPORTS, DEV_IMPORTS, buildLayerPattern('services')],
  ),
);
