const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** What each folder of src/ may import, besides itself. */
const LAYERS = {
  planning: [],
  theme: [],
  device: ['planning'],
  db: ['device', 'planning'],
  photos: ['db', 'device', 'planning'],
  backup: ['photos', 'db', 'device', 'planning'],
  store: ['backup', 'photos', 'db', 'device', 'planning'],
  'components/ui': ['theme'],
  components: ['theme', 'planning'],
  screens: ['navigation', 'store', 'backup', 'photos', 'device', 'components', 'theme', 'planning'],
  navigation: ['planning'],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((folder) => `./${folder}`),
    message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
  })),
  {
    target: './src',
    from: ['./dev', './test', './bench'],
    message: 'The app ships without these.',
  },
  {
    target: ['./src/!(device)/**', './src/*.tsx', './src/device/*.ts'],
    from: './src/device/expo',
    message: 'Only an entry point chooses the device.',
  },
];

const notInHermes = { message: 'Hermes lacks it, so it would fail only on a phone.' };
const HERMES_GAPS = [
  ...[
    'toSorted',
    'groupBy',
    'fromAsync',
    'fromBase64',
    'toBase64',
    'fromHex',
    'toHex',
    'formatToParts',
  ].map((property) => ({ property, ...notInHermes })),
  ...[
    'supportedValuesOf',
    'DisplayNames',
    'Segmenter',
    'PluralRules',
    'ListFormat',
    'RelativeTimeFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property, ...notInHermes })),
  { object: 'Iterator', ...notInHermes },
];
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';

const onSharedPressable = { message: 'Build it on ui/Pressable, so that a double tap acts once.' };

const BANNED_IMPORTS = [
  {
    name: 'react-native-calendars',
    allowTypeImports: true,
    message: 'Import the calendar by its own path: the index ships moment.',
  },
  { name: 'react-native', importNames: ['Alert', 'Modal'], message: 'Use a sheet.' },
  ...['react-native', 'react-native-gesture-handler'].map((name) => ({
    name,
    importNames: [
      'Pressable',
      'Button',
      'BaseButton',
      'RectButton',
      'BorderlessButton',
      'Switch',
      'TouchableOpacity',
      'TouchableHighlight',
      'TouchableNativeFeedback',
      'TouchableWithoutFeedback',
    ],
    ...onSharedPressable,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'reports', 'android', 'ios']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', curly: ['error', 'multi-line'] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER, ...notInHermes },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Text|NativeText|Caption|View)$/] > JSXAttribute[name.name=/^on(Press|Click|TouchEnd)/]',
          ...onSharedPressable,
        },
        {
          selector: 'Literal[value="narrowSymbol"], Property[key.name="signDisplay"]',
          ...notInHermes,
        },
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: 'The app never asks whether it runs in a browser.',
        },
        {
          selector:
            'Literal[value=/[a-z]-\\[[\\d#]/], TemplateElement[value.raw=/[a-z]-\\[[\\d#]/]',
          message: 'Name the size or colour in theme/tokens.ts.',
        },
      ],
      'no-restricted-imports': ['error', ...BANNED_IMPORTS],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/expo/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...BANNED_IMPORTS,
        {
          name: 'react-native',
          importNames: ['Platform'],
          message: 'Only the device knows where the app runs.',
        },
      ],
    },
  },
]);
