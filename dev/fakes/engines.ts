import type { SoundAnalysis } from '@/domain/sound'
import type { Services } from '@/services/Services'
import type { FileSystem } from '@/services/storage'

import type { FakeControls } from './controls'
import { createSoundAnalysis } from './soundAnalysis'
import { runFakeTask } from './task'
import { createTranscriptLines, embedText } from './transcript'
import { readWavDurationMs } from '../support/wavDuration'

const FAKE_LINE_COUNT = 3

export function createFakeEngines(
  controls: FakeControls,
  fileSystem: FileSystem
): Pick<Services, 'audioAnalyzer' | 'diarizer' | 'transcriber'> {
  async function synthesizeAnalysis(
    wavPath: string,
    speakerCount: number | null = null
  ): Promise<SoundAnalysis> {
    return createSoundAnalysis({
      durationMs: await readWavDurationMs(fileSystem, wavPath),
      content: controls.content,
      speakerCount: speakerCount ?? controls.speakerCount,
    })
  }

  return {
    audioAnalyzer: {
      analyzeAudio: (wavPath, options) =>
        runFakeTask(controls, 'audioAnalyzer', options, async () => {
          const { frames, onsetsMs, phrases, climaxMs } =
            await synthesizeAnalysis(wavPath)
          return {
            frames,
            onsetsMs,
            phrases: phrases.map(({ startMs, endMs }) => ({ startMs, endMs })),
            climaxMs,
            featureCpuMs: 0,
          }
        }),
    },
    diarizer: {
      diarizeAudio: ({ wavPath, speakerCount }, options) =>
        runFakeTask(controls, 'diarizer', options, async () => {
          const { hasSpeech, segments } = await synthesizeAnalysis(
            wavPath,
            speakerCount
          )
          return { hasSpeech, segments }
        }),
    },
    transcriber: {
      transcribeAudio: ({ wavPath, segments }, options) =>
        runFakeTask(controls, 'transcriber', options, async () => ({
          status: 'ready',
          lines: createTranscriptLines(
            segments.slice(0, FAKE_LINE_COUNT),
            wavPath
          ),
        })),
      embedTexts: async (texts) => texts.map(embedText),
    },
  }
}
