import { existsSync } from 'node:fs'

import { ESLint } from 'eslint'
import { describe, expect, test } from 'vitest'

import { dependencies } from '../../package.json'
import {
  findCaptures,
  readAndroidXml,
  readPlist,
  readText,
} from './projectFiles'

type XmlElement = Record<string, string>

describe('Android', () => {
  const { manifest } = readAndroidXml('main/AndroidManifest.xml')

  function listReleasePermissions() {
    const manifestPaths = [
      'android/app/src/main/AndroidManifest.xml',
      ...Object.keys(dependencies).map(
        (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`
      ),
    ]
    const declaredNames = manifestPaths
      .filter(existsSync)
      .flatMap((path) =>
        findCaptures(
          readText(path),
          /<uses-permission\s+android:name="([^"]+)"/g
        )
      )
    const removedNames = readAndroidXml('release/AndroidManifest.xml')
      .manifest['uses-permission'].filter(
        (element: XmlElement) => element['tools:node'] === 'remove'
      )
      .map((element: XmlElement) => element['android:name'])
    return [...new Set(declaredNames)]
      .filter((name) => !removedNames.includes(name))
      .sort()
  }

  test('a release has no INTERNET permission, not even from a library', () => {
    expect(listReleasePermissions()).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ])
  })

  test.each(['READ', 'WRITE'])(
    '%s_EXTERNAL_STORAGE ends at Android 9',
    (access) => {
      expect(manifest['uses-permission']).toContainEqual({
        'android:name': `android.permission.${access}_EXTERNAL_STORAGE`,
        'android:maxSdkVersion': '28',
        'tools:node': 'replace',
      })
    }
  )

  test('backup is off', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes all data',
    (channel) => {
      const rules = readAndroidXml('main/res/xml/data_extraction_rules.xml')
      expect(rules['data-extraction-rules'][channel]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          (domain) => ({ domain, path: '.' })
        ),
      })
    }
  )

  test('a release is never signed with the debug key', () => {
    expect(
      findCaptures(
        readText('android/app/build.gradle'),
        /signingConfigs\.(\w+)/g
      )
    ).toEqual(['release'])
  })
})

describe('iOS', () => {
  const info = readPlist('Info.plist')

  test('only the microphone and add-only Photos access can be requested', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Microphone', 'PhotoLibraryAddOnly'])"
    )
  })

  test.each([
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('%s explains the request', (key) => {
    expect(info[key]).toMatch(/^Phonolith .+\.$/)
  })

  test('the Files app and Finder cannot see the library', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled')
  })

  test('the documents directory is excluded from backups', () => {
    expect(readText('src/services/device/createDeviceServices.ts')).toContain(
      'excludeFromBackup(DocumentDirectoryPath)'
    )
  })

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    })
  })
})

test.each([
  "fetch('/')",
  'new XMLHttpRequest()',
  "new WebSocket('/')",
  'files.downloadFile()',
])('the linter refuses %s in src/', async (statement) => {
  const [{ messages }] = await new ESLint().lintText(statement, {
    filePath: 'src/example.ts',
  })
  expect(messages.map(({ message }) => message).join()).toContain(
    'The app never uses the network.'
  )
})
