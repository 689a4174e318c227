import { describe, expect, test } from 'vitest'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'Display: %s',
  (_name, createServices) => {
    test('lets the screen turn off after its only wake lock is released', async () => {
      const services = await createServices()
      services.display.acquireWakeLock()()
      expect(services.controls.calls.wakeLockCount).toBe(0)
    })

    test('keeps the screen on while one of two wake locks is held', async () => {
      const services = await createServices()
      services.display.acquireWakeLock()
      services.display.acquireWakeLock()()
      expect(services.controls.calls.wakeLockCount).toBe(1)
    })
  }
)
