const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-encrypted-storage',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-localize',
  'react-native-share',
  'react-native-sqlite-storage',
];
const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation', 'stores', 'styles'];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not have this API.';
const HERMES_MISSING_GLOBALS = ['structuredClone', 'Buffer', 'window', 'document'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'crypto', property: 'randomUUID' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(property => ({
    object: 'Intl',
    property,
  })),
];

/** Data flows screen → hook → service → database or api, with domain under all of them. */
function restrictImports(files, layers, packages = []) {
  const directories = [...layers, 'dev', 'server', 'platform/native'];
  const options = {
    paths: [...NATIVE_ONLY_PACKAGES, ...packages],
    patterns: directories.map(directory => `**/../${directory}/**`),
  };
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', options] },
  };
}

const REACT_PACKAGES = ['react', 'react-native'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['i18next', 'simple-import-sort'],
  ignorePatterns: ['build/', '!.*.js'],
  rules: {
    'no-nested-ternary': 'error',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    { files: ['*.js'], env: { node: true } },
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/eslint-recommended'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            // Identifiers such as colour and icon names, and text without letters.
            words: { exclude: ['[a-z][\\w.-]*', '[^A-Za-z]+'] },
            callees: { exclude: ['t', 'navigate', 'replace', 'push'] },
            'jsx-attributes': {
              include: [
                'title',
                'subtitle',
                'label',
                'message',
                'hint',
                'placeholder',
                'aria-label',
              ],
            },
          },
        ],
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
        ],
      },
    },
    restrictImports(['src/*.tsx', ...UI_LAYERS.map(layer => `src/${layer}/**`)], ['database']),
    restrictImports(['src/services/**'], UI_LAYERS, REACT_PACKAGES),
    restrictImports(['src/i18n/**'], [...UI_LAYERS, 'services', 'database'], REACT_PACKAGES),
    restrictImports(
      ['src/database/**', 'src/api/**'],
      [...UI_LAYERS, 'services', 'i18n'],
      REACT_PACKAGES,
    ),
    restrictImports(
      ['src/domain/**'],
      [...UI_LAYERS, 'services', 'i18n', 'database', 'api', 'platform'],
      REACT_PACKAGES,
    ),
    {
      files: ['server/**', 'src/platform/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }] },
    },
    {
      files: ['**/__tests__/**', 'dev/testing/**'],
      env: { jest: true },
      rules: { 'jest/expect-expect': 'error' },
    },
  ],
};
