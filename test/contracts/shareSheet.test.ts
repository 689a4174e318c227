import { describe, expect, test } from 'vitest'

import { SYSTEM_IMPLEMENTATIONS } from '../support/android/implementations'

describe.each(SYSTEM_IMPLEMENTATIONS)(
  'ShareSheet: %s',
  (_name, createServices) => {
    test('offers a file whose name has reserved URI characters', async () => {
      const { controls, fileSystem, shareSheet } = await createServices()
      const path = `${fileSystem.cacheDirectory}/Anna's #1 100% 🎧.srt`
      await shareSheet.shareFile(path, 'application/x-subrip')
      expect(controls.calls.sharedFiles).toEqual([
        { path, mimeType: 'application/x-subrip' },
      ])
    })

    test('offers text that looks like a URI as text', async () => {
      const { controls, shareSheet } = await createServices()
      await shareSheet.shareText('file:///a%20b')
      expect(controls.calls.sharedTexts).toEqual(['file:///a%20b'])
    })
  }
)
