import { describe, expect, test } from 'vitest'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'KeyValueStorage: %s',
  (_name, createServices) => {
    test('has null for an unknown key', async () => {
      const { preferenceStorage } = await createServices()
      expect(await preferenceStorage.getItem('unknown')).toBeNull()
    })

    test.each(['{"title":"🎧"}', ''])(
      'replaces a value with "%s"',
      async (value) => {
        const { preferenceStorage } = await createServices()
        await preferenceStorage.setItem('key', 'old')
        await preferenceStorage.setItem('key', value)
        expect(await preferenceStorage.getItem('key')).toBe(value)
      }
    )

    test('has null for a removed key', async () => {
      const { preferenceStorage } = await createServices()
      await preferenceStorage.setItem('key', 'value')
      await preferenceStorage.removeItem('key')
      expect(await preferenceStorage.getItem('key')).toBeNull()
    })
  }
)
