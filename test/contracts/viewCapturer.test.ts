import { describe, expect, test } from 'vitest'

import type { Services } from '@/services/Services'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

function captureCard({ fileSystem, viewCapturer }: Services) {
  return viewCapturer.captureView(
    { current: null },
    { outputPath: `${fileSystem.cacheDirectory}/card #1.png`, format: 'png' }
  )
}

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'ViewCapturer: %s',
  (_name, createServices) => {
    test('leaves only the file at outputPath', async () => {
      const services = await createServices()
      const { fileSystem } = services
      await captureCard(services)
      expect(
        await fileSystem.listDirectory(fileSystem.cacheDirectory)
      ).toMatchObject([{ name: 'card #1.png' }])
    })

    test('resolves to storage_failed if the view cannot be captured', async () => {
      const services = await createServices()
      services.controls.failures.viewCapturer = 'storage_failed'
      expect(await captureCard(services)).toMatchObject({
        errorCode: 'storage_failed',
      })
    })
  }
)
