import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { presets, reactNative } from 'vitest-native'

/** Printed on every start of vitest-native, which reads each React Native export. */
const STARTUP_WARNING_PATTERN =
  /resolves to two different files|^ProgressBarAndroid has been extracted/

/** Their JavaScript runs in the contract tests, on the modules of test/support/android. */
const DEVICE_LIBRARIES = [
  /@react-native-(async-storage|camera-roll|documents)\//,
  /expo-(file-system|sqlite)\//,
  /react-native-(permissions|share)\//,
]

const BROWSER_TEST_PATTERNS = [
  'test/browser/**/*.test.ts',
  'test/acceptance/*.browser.test.ts',
]

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) },
  },
  test: {
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    onConsoleLog: (log) => !STARTUP_WARNING_PATTERN.test(log),
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,dev,scripts,test}/**/*.test.ts'],
          exclude: [...BROWSER_TEST_PATTERNS, 'test/contracts/**'],
        },
      },
      {
        extends: true,
        define: { __DEV__: false },
        resolve: {
          // Vitest ignores the `module` field, and a mock does not reach require().
          alias: Object.fromEntries(
            ['@react-native-camera-roll/camera-roll', 'react-native-share'].map(
              (name) => [name, `${name}/lib/module/index.js`]
            )
          ),
          extensions: ['.android.js', '.native.js', '.js', '.ts', '.json'],
        },
        test: {
          name: 'contracts',
          include: ['test/contracts/*.test.ts'],
          server: { deps: { inline: DEVICE_LIBRARIES } },
        },
      },
      {
        extends: true,
        plugins: [
          // Listed explicitly, because auto-detection also mocks navigation.
          reactNative({
            presets: [
              presets.reanimated(),
              presets.worklets(),
              presets.gestureHandler(),
              presets.safeAreaContext(),
              presets.svg(),
              presets.vectorIcons(),
            ],
          }),
        ],
        test: {
          name: 'screens',
          include: ['{src,test}/**/*.test.tsx'],
          setupFiles: ['test/support/screenSetup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: BROWSER_TEST_PATTERNS,
          globalSetup: ['test/browser/support/globalSetup.ts'],
          testTimeout: 240_000,
          // One Chromium at a time, after the other projects: WebGL uses every core.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
})
