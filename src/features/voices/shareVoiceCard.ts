import type { RefObject } from 'react'
import type { View } from 'react-native'

import type { Result } from '@/domain/result'
import type { Speaker } from '@/domain/speaker'
import type { Services } from '@/services/Services'

import { getSoundCachePath, resolveCachePath } from '../library/libraryPaths'
import { runStorageTask } from '../library/storageErrors'

/** Captures the mounted `card` as a PNG and opens the share sheet with it. */
export function shareVoiceCard(
  { fileSystem, shareSheet, viewCapturer }: Services,
  soundId: string,
  { archetype, index }: Speaker,
  card: RefObject<View | null>
): Promise<Result> {
  const directory = resolveCachePath(fileSystem, getSoundCachePath(soundId))
  const outputPath = `${directory}/voice-${index + 1}-${archetype}.png`
  return runStorageTask(fileSystem, async () => {
    await fileSystem.createDirectory(directory)
    const capture = await viewCapturer.captureView(card, {
      outputPath,
      format: 'png',
    })
    if (capture.ok) await shareSheet.shareFile(outputPath, 'image/png')
    return capture
  })
}
