import { describe, expect, test, vi } from 'vitest'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'AppLifecycle: %s',
  (_name, createServices) => {
    test('reports leaving and returning, in order', async () => {
      const { appLifecycle, controls } = await createServices()
      const listener = vi.fn()
      appLifecycle.subscribeToForeground(listener)
      controls.foreground.emit(false)
      controls.foreground.emit(true)
      expect(listener.mock.calls).toEqual([[false], [true]])
    })

    test('has the new state while a listener runs', async () => {
      const { appLifecycle, controls } = await createServices()
      const listener = vi.fn(() => appLifecycle.isInForeground())
      appLifecycle.subscribeToForeground(listener)
      controls.foreground.emit(false)
      expect(listener).toHaveReturnedWith(false)
    })

    test('reports nothing to a listener that has unsubscribed', async () => {
      const { appLifecycle, controls } = await createServices()
      const listener = vi.fn()
      appLifecycle.subscribeToForeground(listener)()
      controls.foreground.emit(false)
      expect(listener).not.toHaveBeenCalled()
    })
  }
)
