const reactNativeConfig = require('@react-native/eslint-config/flat');

// A directory of src/ imports only from its own layer and those after it.
const LAYERS = [
  ['navigator'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['providers', 'store'],
  ['api', 'services'],
  ['utils', 'i18n', 'types', 'constants'],
];

const ENTRY_POINT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/services/native', '**/services/native/**'],
  message: 'Only an entry point imports native services or stand-ins. Use useServices().',
};

function restrictImports(files, upperDirectories) {
  const upwardImports = upperDirectories.map(directory => ({
    group: [`../**/${directory}/**`],
    allowTypeImports: true,
    message: `src/${directory} is a higher layer.`,
  }));
  return {
    files,
    ignores: ['**/*.test.*', '**/*.perf-test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {patterns: [ENTRY_POINT_IMPORTS, ...upwardImports]},
      ],
    },
  };
}

module.exports = [
  {ignores: ['android/', 'ios/', 'server/', 'build/', 'test-results/', 'src/api/generated.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.perf-test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      'no-console': 'error',
    },
  },
  restrictImports(['App.tsx'], []),
  ...LAYERS.map((directories, index) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
];
