import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

/** The layers of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  data: ['domain', 'services', 'i18n'],
  hooks: ['domain', 'services', 'theme', 'i18n', 'data'],
  components: ['domain', 'theme', 'i18n', 'hooks'],
  scenes: [
    'domain',
    'services',
    'theme',
    'i18n',
    'data',
    'hooks',
    'components',
  ],
};

/** Side effects, packages, layers of src/, relative paths. */
const IMPORT_GROUPS = [
  ['^\\u0000'],
  ['^node:', '^@?\\w'],
  [`^(assets|${Object.keys(ALLOWED_IMPORTS).join('|')})/`],
  ['^\\.'],
];

const APP_RESTRICTIONS = [
  {regex: '(^|/)(dev|test)/', message: 'src/ must not import dev/ or test/.'},
  {
    regex: '^react-(dom|native-web)',
    message: 'src/ must not import browser code.',
  },
  {
    regex: '/createNative',
    message: 'Only index.js imports a native service implementation.',
  },
];

const DOMAIN_RESTRICTION = {
  regex: '^(react|@react|redux|@redux)',
  message: 'src/domain must not depend on React or Redux.',
};

function createLayerConfig([layer, allowedLayers]) {
  const layerRestrictions = Object.keys(ALLOWED_IMPORTS)
    .filter(other => other !== layer && !allowedLayers.includes(other))
    .map(other => ({
      regex: `^(\\.\\./)*${other}/`,
      message: `src/${layer} must not import src/${other}.`,
    }));
  const patterns = [...APP_RESTRICTIONS, ...layerRestrictions];
  if (layer === 'domain') {
    patterns.push(DOMAIN_RESTRICTION);
  }
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

export default defineConfig(
  {ignores: ['android', 'ios', 'build', 'vendor']},
  js.configs.recommended,
  typescript.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: {'import-sort': importSort},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-sort/imports': ['error', {groups: IMPORT_GROUPS}],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {__dirname: 'readonly', process: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'no-restricted-imports': ['error', {patterns: APP_RESTRICTIONS}],
    },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take nowMs as a parameter.',
        },
      ],
    },
  },
);
