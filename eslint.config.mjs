import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-documents/*',
    'expo',
    'expo-*',
    'phonolith-*',
    'react-native-audio-api',
    'react-native-bootsplash',
    'react-native-create-thumbnail',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-nitro-modules',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    '@/services/device/*',
  ],
  message: 'Only src/services/device imports a device library.',
}
const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**', 'node:*'],
  message: 'The app imports neither development code nor Node modules.',
}
const REACT = {
  regex: '^(react|react-native|react-i18next|zustand)$',
  message: 'This layer imports no React.',
}

function forbidLayers(...layerNames) {
  return {
    regex: `^(@/|(\\.\\./){2,})(${layerNames.join('|')})(/|$)`,
    message: 'Imports run one way: screens, features, then the lower layers.',
  }
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  }
}

const UPPER_LAYERS = ['screens', 'navigation', 'components', 'features']

export default defineConfig(
  globalIgnores(['android', 'ios', '.cache', '**/build', '**/generated']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      // require() is how Metro references an image or a font.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|ttf|wasm)$'] },
      ],
    },
  },
  {
    files: ['{src,dev,scripts,modules}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**', 'modules/*/src/**', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        {
          globals: ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map(
            (name) => ({ name, message: 'The app never uses the network.' })
          ),
          checkGlobalObject: true,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The app has no web code path.',
        },
        {
          selector:
            'Identifier[name=/^(downloadFile|downloadFileAsync|uploadFiles|sendBeacon)$/]',
          message: 'The app never uses the network.',
        },
      ],
    },
  },
  restrictImports('src', [DEVICE_LIBRARIES]),
  restrictImports('src/screens', [DEVICE_LIBRARIES, forbidLayers('database')]),
  restrictImports('src/components', [
    DEVICE_LIBRARIES,
    forbidLayers('screens', 'features', 'database'),
  ]),
  restrictImports('src/features', [DEVICE_LIBRARIES, forbidLayers('screens')]),
  restrictImports('src/{rendering,database,analysis,domain}', [
    DEVICE_LIBRARIES,
    REACT,
    forbidLayers(...UPPER_LAYERS),
  ]),
  restrictImports('src/services', [
    DEVICE_LIBRARIES,
    forbidLayers(...UPPER_LAYERS),
  ]),
  restrictImports('src/services/device', [forbidLayers(...UPPER_LAYERS)]),
  prettier
)
