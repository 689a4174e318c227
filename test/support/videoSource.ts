import type { VideoSource } from '@/features/export/exportVideo'
import type { ExportOptions } from '@/features/export/videoFormat'

/** The smallest video that the app offers: 30 frames of 720 x 720. */
export const SMALLEST_OPTIONS: ExportOptions = {
  aspect: '1:1',
  resolution: 720,
  fps: 30,
  trimStartMs: 0,
  trimEndMs: 1_000,
  subtitles: false,
  angle: null,
  hasEnding: false,
}

/** A source whose frames are empty. */
export function createVideoSource(
  soundId: string,
  options: Partial<ExportOptions> = {}
): VideoSource {
  return {
    sound: { id: soundId, title: 'Interview' },
    wavPaths: ['/library/sound.wav'],
    options: { ...SMALLEST_OPTIONS, ...options },
    paintFrame: () => {},
  }
}
