import { Option, program } from 'commander'

import { MAX_SPEAKER_COUNT } from '@/domain/speaker'

import { analyzeFile } from '../node/analyzeFile'
import { createAnalysisReport } from './analysisReport'
import {
  createProcessDirectory,
  createProgressPrinter,
  reportFailure,
  resolveUserPath,
} from './commandEnvironment'
import {
  exitIfPrerequisiteIsMissing,
  installSpeechModelIfMissing,
} from './prerequisites'

const SPEAKER_COUNTS = Array.from({ length: MAX_SPEAKER_COUNT }, (_, index) =>
  String(index + 1)
)

const { transcript, speakerCount } = program
  .name('npm run -s analyze --')
  .description(
    'Prints the analysis of an audio or video file as one JSON object.'
  )
  .argument('<file>', 'audio or video file, from 1 s to 10 min')
  .option('--no-transcript', 'skip speech recognition')
  .addOption(
    new Option(
      '--speaker-count <count>',
      'number of speakers, estimated by default'
    ).choices(SPEAKER_COUNTS)
  )
  .parse()
  .opts<{ transcript: boolean; speakerCount?: string }>()

exitIfPrerequisiteIsMissing()
if (transcript) await installSpeechModelIfMissing()
const result = await analyzeFile(
  resolveUserPath(program.args[0]),
  createProcessDirectory(),
  {
    skipTranscript: !transcript,
    speakerCount: speakerCount ? Number(speakerCount) : undefined,
    onProgress: createProgressPrinter('Processing'),
  }
)
if (result.ok) console.log(JSON.stringify(createAnalysisReport(result.value)))
else reportFailure(result)
