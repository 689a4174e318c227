import { pathToFileURL } from 'node:url'
import { expect, test } from 'vitest'

import { generateMediaFile } from '../support/mediaFiles'
import { getValue } from '../../dev/support/resultValue'
import { LOCAL_IMPLEMENTATIONS } from '../support/serviceImplementations'

test.each(LOCAL_IMPLEMENTATIONS)(
  'VideoThumbnailer: %s writes to an outputPath of any extension',
  async (_name, createServices) => {
    const { fileSystem, videoThumbnailer } = await createServices()
    const videoPath = await generateMediaFile(
      'clip.mp4',
      '-f lavfi -i testsrc=size=64x64:duration=1'
    )
    const outputPath = `${fileSystem.libraryDirectory}/frame.tmp`

    getValue(
      await videoThumbnailer.writeThumbnail({
        sourceUri: pathToFileURL(videoPath).href,
        timeMs: 250,
        outputPath,
      })
    )

    expect(await fileSystem.getFileSize(outputPath)).toBeGreaterThan(0)
  }
)
