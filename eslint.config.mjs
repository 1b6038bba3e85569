import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PHONE_FILES = [
  'index.tsx',
  '{app,components,config,constants,contexts,data,hooks,services,shared}/**/*.{ts,tsx}',
  'dev/**/*.tsx',
];

// Chromium and Node have all of these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes or React Native lacks this API or does not document it on both platforms.';
const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const SET_METHODS = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'union',
];
const UNSUPPORTED_METHODS = [
  ...SET_METHODS,
  'formatRange',
  'formatToParts',
  'isWellFormed',
  'toSorted',
  'toWellFormed',
];
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'Iterator',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const hermesRestrictedProperties = [
  ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  // Zod has its own `union` and `intersection`.
  ...UNSUPPORTED_METHODS.map((property) => ({ property, allowObjects: ['z'] })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const hermesRestrictedGlobals = UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE }));
const devFlagRestriction = { name: '__DEV__', message: 'Hand the difference in from dev/index.tsx.' };

const iteratorHelperRestriction = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: 'Hermes does not document iterator helpers. Spread the iterator into an array first.',
};

const intlOptionRestriction = {
  selector:
    ':matches(NewExpression, CallExpression)[callee.property.name=/^((Number|DateTime)Format|toLocale.*String)$/] Property[key.name=/^(notation|compactDisplay|signDisplay|unit|numberingSystem|dayPeriod|fractionalSecondDigits)$/]',
  message: 'Hermes does not support this Intl option on both iOS and Android.',
};

const namedTimeZoneRestriction = {
  selector:
    ':matches(NewExpression, CallExpression)[callee.property.name=/^(DateTimeFormat|toLocale.*String)$/] Property[key.name="timeZone"][value.value!="UTC"]',
  message: 'Named time zones are unreliable in Hermes. Resolve them on the server.',
};

const COLOR_PATTERN = String.raw`/^#[\da-f]{3,4}$|#[\da-f]{6}([\da-f]{2})?\b|\b(rgb|hsl)a?\(/i`;
const colorLiteralRestriction = {
  selector: `:matches(Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}])`,
  message: 'Use a color from constants/theme.ts.',
};

const unawaitedPropertyRestriction = {
  selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
  message: 'Await fc.assert. Otherwise the test passes before the property is checked.',
};

const zodImportRestriction = {
  selector: 'ImportDeclaration[source.value="zod"] > ImportSpecifier[imported.name="z"]',
  message: "Write `import * as z from 'zod'`. esbuild cannot drop the unused locales of the named export.",
};

const interruptibleRenderRestriction = {
  name: 'react',
  importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
  message:
    'FlashList mutates its layout while rendering, so an interrupted render passes it undefined items.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'functions/lib', 'ios', 'android', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript and dependency-cruiser report these, and several times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native text is not HTML, and an escaped apostrophe is hard to read.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptConfigs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: 'tsconfig.source.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: TYPESCRIPT_FILES, ignores: ['data/**'], rules: { 'max-lines': ['error', 300] } },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', devFlagRestriction, ...hermesRestrictedGlobals],
      'no-restricted-imports': ['error', interruptibleRenderRestriction],
      'no-restricted-properties': ['error', ...hermesRestrictedProperties],
      'no-restricted-syntax': [
        'error',
        iteratorHelperRestriction,
        intlOptionRestriction,
        namedTimeZoneRestriction,
        colorLiteralRestriction,
        zodImportRestriction,
      ],
    },
  },
  { files: ['functions/**'], rules: { 'no-restricted-syntax': ['error', zodImportRestriction] } },
  { files: ['**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': ['error', devFlagRestriction] } },
  { files: ['constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  { files: TEST_FILES, rules: { 'no-restricted-syntax': ['error', unawaitedPropertyRestriction] } },
  // A Playwright fixture declares its dependencies by destructuring, even when it has none.
  { files: ['test/{browser,screens}/**'], rules: { 'no-empty-pattern': 'off' } },
  prettierConfig,
);
