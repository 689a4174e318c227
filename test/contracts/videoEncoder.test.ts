import { beforeEach, describe, expect, test } from 'vitest'

import type { Services } from '@/services/Services'

import { startTestEncoding, type TestEncoding } from '../support/encoding'
import { getValue } from '../../dev/support/resultValue'
import { SERVICE_IMPLEMENTATIONS } from '../support/serviceImplementations'

describe.each(SERVICE_IMPLEMENTATIONS)(
  'VideoEncoder: %s',
  (_name, createServices) => {
    let services: Services
    let encoding: TestEncoding

    async function listCachedFiles() {
      const entries = await services.fileSystem.listDirectory(
        services.fileSystem.cacheDirectory
      )
      return entries.map((entry) => entry.name)
    }

    beforeEach(async () => {
      services = await createServices()
      encoding = await startTestEncoding(services)
    })

    test('leaves only the output file after finish', async () => {
      await encoding.appendFrames(encoding.request.frameCount)
      getValue(await encoding.session.finish())
      expect(await listCachedFiles()).toEqual(['video.mp4'])
    })

    test('leaves no file after two cancellations', async () => {
      await encoding.appendFrames(10)
      await encoding.session.cancel()
      await encoding.session.cancel()
      expect(await listCachedFiles()).toEqual([])
    })

    test('fails to finish with frames missing', async () => {
      await encoding.appendFrames(10)
      expect(await encoding.session.finish()).toMatchObject({
        errorCode: 'encoding_failed',
      })
      expect(await listCachedFiles()).toEqual([])
    })

    test('refuses a frame of the wrong size', async () => {
      expect(
        await encoding.session.appendFrame(new Uint8Array(16))
      ).toMatchObject({ errorCode: 'encoding_failed' })
    })
  }
)
