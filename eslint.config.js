const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DATA_LAYERS = ['store', 'sync', 'session', 'reminders'];
const DEV_AND_TEST_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)(/|$)',
  message: 'Production code must not import dev/, test/ or e2e/.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS, ...patterns] }],
    },
  };
}

/** Forbids a layer's files to import the directories of `src/` named in `forbiddenLayers`. */
function restrictLayers(layers, forbiddenLayers) {
  const getPath = (layer) => path.join(__dirname, 'apps/mobile/src', layer);
  return {
    target: layers.map(getPath),
    from: forbiddenLayers.map(getPath),
    message: 'Imports go one way: screens, components, hooks, then data and services.',
  };
}

module.exports = defineConfig([
  { ignores: ['apps/backend', '**/dist', '**/.expo', 'packages/api-client/src/schema.d.ts'] },
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    // TypeScript and the bundlers check imports; these rules parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{apps/mobile/{src,dev,scripts},packages/*/src,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'] },
  },
  {
    files: ['apps/mobile/src/{components,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in src/theme/.',
        },
      ],
    },
  },
  restrictImports(['apps/mobile/index.ts', 'apps/mobile/src/**']),
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayers(['screens', 'components'], DATA_LAYERS),
            restrictLayers(['components'], ['screens']),
            restrictLayers(['hooks'], ['screens', 'components']),
            restrictLayers(
              [...DATA_LAYERS, 'services'],
              ['screens', 'components', 'hooks', 'navigation'],
            ),
          ],
        },
      ],
    },
  },
  restrictImports(['packages/domain/src/**'], {
    regex: '^(react|expo|axios|node:)|/apps/',
    message: 'The domain package has no React and no I/O.',
  }),
  restrictImports(['packages/api-client/src/**'], {
    regex: '^@moonlap/|/apps/',
    message: 'The API client depends on no other part of the project.',
  }),
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain package has no clock: take `today` or `now` as a parameter.',
        },
      ],
    },
  },
]);
