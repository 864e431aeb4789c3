import { readdirSync } from 'node:fs'
import js from '@eslint/js'
import { createNodeResolver, importX } from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const features = readdirSync('src/screens')

const importZones = [
  ...features.map((feature) => ({
    target: `src/screens/${feature}`,
    from: 'src/screens',
    except: [`./${feature}`],
    message: 'A feature imports no other feature. Move shared code out of src/screens.',
  })),
  {
    target: 'src/!(screens|navigation)/**',
    from: 'src/screens/**',
    message: 'Only src/navigation imports screens.',
  },
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e'],
    message: 'The app must build without dev/ and e2e/.',
  },
  {
    target: ['src/!(platform)/**', 'src/*', 'src/platform/*', 'dev/**'],
    from: 'src/platform/native/**',
    message: 'Only index.js imports native services. Use PlatformServices.',
  },
]

// The `lib` that tsconfig.json inherits omits the DOM, Node and newer ECMAScript APIs. These rules
// cover what it declares although Hermes lacks it, and what a library's types could declare.
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'Atomics',
      'Buffer',
      'document',
      'localStorage',
      'location',
      'navigator',
      'sessionStorage',
      'SharedArrayBuffer',
      'WebAssembly',
      'window',
    ].map((name) => ({ name, message: 'Hermes does not provide this API.' })),
  ],
  'no-restricted-properties': [
    'error',
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
      message: 'Hermes lacks it, and index.js loads no polyfill for it.',
    },
    {
      object: 'crypto',
      allowProperties: ['getRandomValues'],
      message: 'Hermes lacks it, and index.js loads no polyfill for it.',
    },
    { property: 'formatToParts', message: 'Hermes on iOS lacks it for numbers.' },
  ],
}

// View, Text, TextInput, Image and Pressable translate `aria-*` for the phone. These components pass
// their props to a native view that ignores it, or drop them; only the browser preview reads it.
const COMPONENTS_WITHOUT_ARIA =
  /^(ActivityIndicator|FlatList|Modal|RefreshControl|SafeAreaView|ScrollView|SectionList|Svg|Switch)$/

const browserOnlyProps = {
  selector: `JSXOpeningElement[name.name=${COMPONENTS_WITHOUT_ARIA}] > JSXAttribute[name.name=/^(aria-|tabIndex)/]`,
  message: 'A phone ignores this prop here. Use an accessibility* prop, or put it on a View.',
}

const unlabelledSwitches = {
  selector:
    "JSXOpeningElement[name.name='Switch']:not(:has(> JSXAttribute[name.name='accessibilityLabel']))",
  message: 'A Switch needs accessibilityLabel. Use SwitchRow, which sets it.',
}

const tabRoles = {
  selector: 'JSXAttribute[name.name=/^(role|accessibilityRole)$/] Literal[value=/^tab(list)?$/]',
  message: 'iOS has no trait for this role. Use TAB_ROLE or TAB_LIST_PROPS.',
}

const restrictedReleaseImports = [
  { regex: '/testing/', message: 'Only tests import src/testing.' },
  { regex: '^(node:|react-dom|react-native-web)', message: 'It does not run on a phone.' },
  { regex: '^moment-timezone$', message: 'It bundles every historical rule. Use src/formatting.' },
]

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'ios', 'server', '**/generated.ts']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'src/testing/**'],
    rules: {
      ...hermesRules,
      'no-restricted-syntax': ['error', browserOnlyProps, unlabelledSwitches, tabRoles],
      'no-restricted-imports': ['error', { patterns: restrictedReleaseImports }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/consistent-test-it': ['error', { fn: 'test' }],
      'jest/expect-expect': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
)
