import { expect, test } from 'vitest'

import { applyVersion } from './version'

const projects = {
  gradle: 'versionCode 9\nversionName "1.0.0"',
  xcodeProject:
    'CURRENT_PROJECT_VERSION = 9; MARKETING_VERSION = 1.0.0;\n'.repeat(2),
}

test('sets the version and the next build number for Android', () => {
  expect(applyVersion(projects, '1.2.0').gradle).toBe(
    'versionCode 10\nversionName "1.2.0"'
  )
})

test('sets the same values in every Xcode configuration', () => {
  expect(applyVersion(projects, '1.2.0').xcodeProject).toBe(
    'CURRENT_PROJECT_VERSION = 10; MARKETING_VERSION = 1.2.0;\n'.repeat(2)
  )
})

test('refuses a prerelease version, as the App Store does', () => {
  expect(() => applyVersion(projects, '1.2.0-0')).toThrow('MAJOR.MINOR.PATCH')
})
