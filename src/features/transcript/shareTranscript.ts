import { formatPlainText, formatSrt } from '@/analysis/transcript/format'
import { createSuccess, type Result } from '@/domain/result'
import type { Sound, SoundAnalysis } from '@/domain/sound'
import { formatSpeakerLabel } from '@/i18n/format'
import type { Services } from '@/services/Services'

import { getSoundCachePath, resolveCachePath } from '../library/libraryPaths'
import { createShareFileName } from '../library/shareFileName'
import { runStorageTask } from '../library/storageErrors'

export type TranscriptFormat = 'text' | 'srt'

const SRT_MIME_TYPE = 'application/x-subrip'

/** Opens the share sheet with the transcript as text, or as a SubRip file. */
export function shareTranscript(
  { fileSystem, shareSheet }: Pick<Services, 'fileSystem' | 'shareSheet'>,
  sound: Pick<Sound, 'id' | 'title'>,
  { transcript, speakers, hasSpeech }: SoundAnalysis,
  format: TranscriptFormat
): Promise<Result> {
  function getSpeakerName(speakerIndex: number): string {
    return formatSpeakerLabel(speakers[speakerIndex], hasSpeech)
  }

  return runStorageTask(fileSystem, async () => {
    if (format === 'text') {
      await shareSheet.shareText(
        formatPlainText(transcript.lines, getSpeakerName)
      )
    } else {
      const srt = formatSrt(
        transcript.lines,
        speakers.length > 1 ? getSpeakerName : undefined
      )
      const directory = resolveCachePath(
        fileSystem,
        getSoundCachePath(sound.id)
      )
      const path = `${directory}/${createShareFileName(sound.title, 'srt')}`
      await fileSystem.createDirectory(directory)
      await fileSystem.writeFile(path, new TextEncoder().encode(srt))
      await shareSheet.shareFile(path, SRT_MIME_TYPE)
    }
    return createSuccess(undefined)
  })
}
