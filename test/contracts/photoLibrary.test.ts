import { beforeEach, describe, expect, test } from 'vitest'

import type { FakeServices } from '../../dev/fakes/fakeServices'
import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'PhotoLibrary: %s',
  (_name, createServices) => {
    let services: FakeServices
    let path: string

    beforeEach(async () => {
      services = await createServices()
      path = `${services.fileSystem.cacheDirectory}/Anna's #1 100% 🎧.mp4`
      await services.fileSystem.writeFile(path, Uint8Array.of(1))
    })

    test('saves a file whose name has reserved URI characters', async () => {
      await services.photoLibrary.saveMedia(path, 'video')
      expect(services.controls.calls.savedMedia).toEqual([
        { path, mediaType: 'video' },
      ])
    })

    test('resolves to a success', async () => {
      expect(
        await services.photoLibrary.saveMedia(path, 'video')
      ).toMatchObject({ ok: true })
    })

    test('resolves to photo_save_failed if the system refuses', async () => {
      services.controls.failures.photoLibrary = 'photo_save_failed'
      expect(
        await services.photoLibrary.saveMedia(path, 'video')
      ).toMatchObject({ errorCode: 'photo_save_failed' })
    })

    test('resolves to photo_save_failed after the cache was cleared', async () => {
      await services.fileSystem.removePath(path)
      expect(
        await services.photoLibrary.saveMedia(path, 'video')
      ).toMatchObject({ errorCode: 'photo_save_failed' })
    })
  }
)
