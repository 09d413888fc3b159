const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(\d)/i`;

const pressableStyleFunction = {
  selector:
    'JSXOpeningElement[name.name="Pressable"] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
  message: 'NativeWind drops a style function on native. Use `active:` classes.',
};
const missingInHermes = {
  selector: [
    'MemberExpression[property.name="toSorted"]',
    'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  ].join(', '),
  message: 'Node and browsers have this API, but Hermes does not.',
};
const colorLiteral = {
  selector: `Literal[value=${COLOR_PATTERN}]`,
  message: 'Colors are defined in shared/theme/tokens.ts.',
};

/** Restricts imports in `directory`; `forbiddenLayers` are directories under `src`. */
function restrictImports(directory, forbiddenLayers, forbiddenPackages = []) {
  const paths = [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'The barrel adds 2 MB to the bundle. Import lucide-react-native/icons/<name>.',
    },
    ...forbiddenPackages.map((name) => ({ name, message: `${directory} must not use ${name}.` })),
  ];
  const patterns = [
    { regex: String.raw`^(\.\./)+dev/|^@loungeway/dev-app`, message: 'dev/ is not shipped.' },
    ...forbiddenLayers.map((layer) => ({
      regex: String.raw`^(@/|(\.\./)+)${layer}(/|$)`,
      allowTypeImports: layer === 'shared',
      message: 'Dependency direction: app → features → store → domain, shared.',
    })),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,.expo,.venv,android,ios,coverage,test-results,playwright-report}/',
    `${SOURCE}/shared/api/generated.ts`,
  ]),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      // The compiler reports these, and the rules would parse every imported module.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-syntax': ['error', pressableStyleFunction],
    },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, `${SOURCE}/shared/theme/tokens.ts`],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', pressableStyleFunction, missingInHermes, colorLiteral],
    },
  },
  restrictImports('apps/mobile', []),
  restrictImports(`${SOURCE}/features`, ['app']),
  restrictImports(`${SOURCE}/store`, ['app', 'features']),
  restrictImports(`${SOURCE}/shared`, ['app', 'features', 'store']),
  restrictImports(
    `${SOURCE}/domain`,
    ['app', 'features', 'store', 'shared'],
    ['react', 'react-native'],
  ),
]);
