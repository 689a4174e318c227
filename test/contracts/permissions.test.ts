import { describe, expect, test } from 'vitest'

import { createAndroidServices } from '../support/android/androidServices'
import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'
import { phone } from '../support/android/phone'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'Permissions: %s',
  (_name, createServices) => {
    test.each([true, false])(
      'resolves to the answer %s for the microphone',
      async (isGranted) => {
        const { controls, permissions } = await createServices()
        controls.permissions.microphone = isGranted
        expect(await permissions.requestPermission('microphone')).toBe(
          isGranted
        )
      }
    )

    test('grants photos although the microphone is denied', async () => {
      const { controls, permissions } = await createServices()
      controls.permissions.microphone = false
      expect(await permissions.requestPermission('photos')).toBe(true)
    })

    test('opens the system settings', async () => {
      const { controls, permissions } = await createServices()
      await permissions.openSystemSettings()
      expect(controls.calls.openedSettingsCount).toBe(1)
    })
  }
)

test.each([
  [28, false],
  [29, true],
])(
  'with storage access denied on API level %i, photos resolves to %s',
  async (apiLevel, expected) => {
    const { controls, permissions } = await createAndroidServices()
    phone.apiLevel = apiLevel
    controls.permissions.photos = false
    expect(await permissions.requestPermission('photos')).toBe(expected)
  }
)
