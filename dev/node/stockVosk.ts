import { getValue } from '../support/resultValue'
import { runHostCommand } from './hostCommand'
import { SPEECH_MODEL_DIRECTORY } from './projectPaths'

/** Transcribes a mono WAV file with unmodified Vosk, as a baseline. */
export async function runStockVosk(wavPath: string): Promise<string> {
  const result = await runHostCommand<string[]>(
    ['stock-vosk', wavPath, SPEECH_MODEL_DIRECTORY],
    'transcription_failed'
  )
  return getValue(result).join(' ')
}
