import { setImmediate as waitForEvents } from 'node:timers/promises'
import { describe, expect, test, vi } from 'vitest'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

const FILE = {
  uri: 'content://media/external/audio/7',
  name: 'a #1 100% 🎧.mp3',
}

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'ExternalFiles: %s',
  (_name, createServices) => {
    test('resolves to the picked file with its display name', async () => {
      const { controls, externalFiles } = await createServices()
      controls.pickedFile = FILE
      expect(await externalFiles.pickFile()).toEqual({ ok: true, value: FILE })
    })

    test('resolves to cancelled if the picker is dismissed', async () => {
      const { controls, externalFiles } = await createServices()
      controls.pickedFile = null
      expect(await externalFiles.pickFile()).toMatchObject({
        errorCode: 'cancelled',
      })
    })

    test('reports a shared file once', async () => {
      const { controls, externalFiles } = await createServices()
      const listener = vi.fn()
      externalFiles.subscribeToSharedFiles(listener)
      controls.sharedFile.emit(FILE)
      await waitForEvents()
      expect(listener.mock.calls).toEqual([[FILE]])
    })

    test('reports nothing to a listener that has unsubscribed', async () => {
      const { controls, externalFiles } = await createServices()
      const listener = vi.fn()
      externalFiles.subscribeToSharedFiles(listener)()
      controls.sharedFile.emit(FILE)
      await waitForEvents()
      expect(listener).not.toHaveBeenCalled()
    })

    test('holds a shared file for the first later subscription only', async () => {
      const { controls, externalFiles } = await createServices()
      controls.sharedFile.emit(FILE)
      await waitForEvents()
      const listener = vi.fn()
      externalFiles.subscribeToSharedFiles(listener)()
      externalFiles.subscribeToSharedFiles(listener)
      expect(listener.mock.calls).toEqual([[FILE]])
    })
  }
)
