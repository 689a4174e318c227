import type { ExportAspect } from '@/domain/exportJob'
import { createSuccess, type Result } from '@/domain/result'
import type { Sound } from '@/domain/sound'
import type { Services } from '@/services/Services'

import { getSoundCachePath, resolveCachePath } from '../library/libraryPaths'
import { createShareFileName } from '../library/shareFileName'
import { runStorageTask } from '../library/storageErrors'
import { getSceneFonts } from '../scene/sceneFonts'
import { type Composition, withFramePainter } from './framePainter'
import { createSurface } from './frameSurface'
import { type FrameSize, getFrameSize } from './videoFormat'

const STILL_SHORT_SIDE = 1440

export function getStillSize(aspect: ExportAspect): FrameSize {
  return getFrameSize(aspect, STILL_SHORT_SIDE)
}

async function encodePng(
  services: Services,
  composition: Composition,
  timeMs: number,
  size: FrameSize
): Promise<Uint8Array> {
  const fonts = await getSceneFonts(services)
  return withFramePainter(
    services.graphics.skia,
    fonts,
    composition,
    async (paintFrame) => {
      const surface = createSurface(services.graphics, size)
      try {
        paintFrame(surface.getCanvas(), timeMs, size)
        surface.flush()
        const image = surface.makeImageSnapshot()
        const png = image.encodeToBytes()
        image.dispose()
        return png
      } finally {
        surface.dispose()
      }
    }
  )
}

/** Resolves to the path of a PNG, which replaces the sound's previous still. */
export function exportStill(
  services: Services,
  sound: Pick<Sound, 'id' | 'title'>,
  composition: Composition,
  timeMs: number,
  size: FrameSize
): Promise<Result<string>> {
  const { fileSystem } = services
  const directory = resolveCachePath(fileSystem, getSoundCachePath(sound.id))
  const path = `${directory}/${createShareFileName(sound.title, 'png')}`
  return runStorageTask(fileSystem, async () => {
    await fileSystem.createDirectory(directory)
    await fileSystem.writeFile(
      path,
      await encodePng(services, composition, timeMs, size)
    )
    return createSuccess(path)
  })
}
