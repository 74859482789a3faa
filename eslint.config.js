import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

/** A layer imports only the layers after it. */
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'lib', 'constants'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'tests/**'];
const PRODUCT_DIRECTORIES = ['./app', './domain', './functions'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `./app/src/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((upperLayer) => `./app/src/${upperLayer}`),
  })),
  { target: PRODUCT_DIRECTORIES, from: ['./dev', './tests', './bench', './scripts'] },
  { target: './app', from: './functions' },
  { target: './functions', from: './app' },
  { target: './domain', from: ['./app', './functions'] },
];

const restrictedImports = [
  { name: 'expo-haptics', message: 'Use playHaptic from lib/haptics.' },
  {
    name: 'es-toolkit',
    message: 'Import one function, such as es-toolkit/array/range: Metro bundles the whole index.',
  },
  { name: '@expo/vector-icons', message: 'Use Icon from components/ui.' },
  { name: '@gluestack-ui/toast', message: 'Use showToast from lib/toast.' },
  { name: 'react-native-reanimated', importNames: ['withSpring', 'withTiming'], message: 'Use lib/motion.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Animated', 'Button', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
    allowTypeImports: true,
    message: 'Use the design system in components/ui.',
  },
];

export default defineConfig([
  { ignores: ['build', '.cache', '**/.expo', 'test-results', '**/android', '**/ios'] },
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    // TypeScript checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['app/src/**', 'domain/src/**'],
    ignores: [...TEST_FILES, 'app/src/components/ui/**', 'app/src/lib/{haptics,motion}.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: restrictedImports }] },
  },
  {
    files: ['app/src/{components,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color of the palette.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // A jest.mock factory cannot use an import.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
