import type { SoundSummary } from '@/database/repositories/soundRepository'

/** The key of a video's frame, which never becomes stale. */
export const VIDEO_THUMBNAIL_KEY = 'video'

/** Differs whenever the finished sculpture needs a new thumbnail. */
export function getSculptureKey(
  { visualization, paletteIndex, style }: SoundSummary['thumbnailSettings'],
  speakerCount: number
): string {
  return [visualization, paletteIndex, style, speakerCount].join('/')
}
