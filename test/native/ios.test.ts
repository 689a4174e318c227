import { execa } from 'execa'
import { parse } from 'plist'
import { describe, expect, test } from 'vitest'

import { XCODE_PROJECT_PATH } from '../../scripts/native/version'
import { findCaptures, listFiles, readText } from './projectFiles'

const EXTENSION_DIRECTORY = 'ios/ShareExtension'

const project = readText(XCODE_PROJECT_PATH)

function findSettings(name: string) {
  const pattern = new RegExp(`\\b${name} = "?([^";]+)`, 'g')
  return [...new Set(findCaptures(project, pattern))]
}

test('every Swift file in ios/ is compiled', () => {
  const names = ['ios/Phonolith', EXTENSION_DIRECTORY]
    .flatMap((directory) => listFiles(directory, '.swift'))
    .map((path) => path.split('/').at(-1))
  expect(
    findCaptures(project, /(\w+\.swift) in Sources \*\/,/g).sort()
  ).toEqual(names.sort())
})

test('Skia is built from its patched source, never precompiled', async () => {
  const { stdout } = await execa({
    preferLocal: true,
  })`expo-modules-autolinking resolve --json --platform apple`
  expect(JSON.parse(stdout).configuration.buildFromSource).toContain(
    '@shopify/react-native-skia'
  )
})

describe('the libvosk that PhonolithAnalysis.podspec copies', () => {
  const [directory] = findCaptures(
    readText('modules/analysis/PhonolithAnalysis.podspec'),
    /"\.\.\/\.\.\/(.+)\/libvosk\.xcframework"/g
  )

  test('has an arm64 library for devices and one for the simulator', () => {
    const slice = { SupportedArchitectures: expect.arrayContaining(['arm64']) }
    expect(
      parse(readText(`${directory}/libvosk.xcframework/Info.plist`))
    ).toMatchObject({
      AvailableLibraries: [
        slice,
        { ...slice, SupportedPlatformVariant: 'simulator' },
      ],
    })
  })

  test('declares every function that the core calls', () => {
    const [declaredNames, calledNames] = [
      `${directory}/Vosk-API.h`,
      'modules/analysis/cpp/speech/VoskApi.hpp',
    ].map((path) => findCaptures(readText(path), /(vosk_\w+)\(/g))
    expect(calledNames).toContain('vosk_model_new')
    expect(declaredNames).toEqual(expect.arrayContaining(calledNames))
  })
})

describe('the share extension', () => {
  test('is built with the app', () => {
    expect(project).toMatch(
      /isa = PBXTargetDependency;\s+target = \w+ \/\* ShareExtension /
    )
  })

  test('is embedded before the script phases, or Xcode reports a cycle', () => {
    expect(project).toMatch(
      /Embed Foundation Extensions \*\/,\s+\w+ \/\* Bundle React Native code/
    )
  })

  test("has a bundle identifier that extends the app's", () => {
    const [appId, extensionId] = findSettings('PRODUCT_BUNDLE_IDENTIFIER')
    expect(extensionId).toBe(`${appId}.share`)
  })

  test.each(['CURRENT_PROJECT_VERSION', 'IPHONEOS_DEPLOYMENT_TARGET'])(
    "has the app's %s",
    (name) => expect(findSettings(name)).toHaveLength(1)
  )

  test('names one app group in both entitlements and both sources', () => {
    const entitlementsPaths = findSettings('CODE_SIGN_ENTITLEMENTS')
    const appGroups = [
      ...entitlementsPaths.map((path) => `ios/${path}`),
      `${EXTENSION_DIRECTORY}/SharedInbox.swift`,
      'src/services/device/sharedInbox.ts',
    ].flatMap((path) => findCaptures(readText(path), /\b(group\.[\w.]+)/g))
    expect(appGroups).toEqual(Array(4).fill(appGroups[0]))
  })

  test('offers itself for audio and video', () => {
    expect(parse(readText(`${EXTENSION_DIRECTORY}/Info.plist`))).toMatchObject({
      NSExtension: {
        NSExtensionPointIdentifier: 'com.apple.share-services',
        NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).ShareViewController',
        NSExtensionAttributes: {
          NSExtensionActivationRule: expect.stringMatching(
            /"public\.audio".+"public\.movie"/
          ),
        },
      },
    })
  })

  test('keeps its inbox out of backups', () => {
    expect(readText(`${EXTENSION_DIRECTORY}/SharedInbox.swift`)).toContain(
      'isExcludedFromBackup = true'
    )
  })
})
