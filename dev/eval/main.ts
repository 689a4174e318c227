import { Argument, program } from 'commander'

import { evaluateOnsets } from './onsets'
import { evaluatePitch } from './pitch'
import { evaluateProfiles } from './profiles'
import type { ReportRow } from './report'
import { evaluateSpeakers } from './speakers/evaluateSpeakers'
import { evaluateTranscription } from './transcription'

const EVALUATIONS_BY_TOPIC: Record<string, () => Promise<ReportRow[]>> = {
  pitch: evaluatePitch,
  onsets: evaluateOnsets,
  profiles: evaluateProfiles,
  speakers: evaluateSpeakers,
  transcription: evaluateTranscription,
}

async function printTopics(topicNames: string[]): Promise<void> {
  if (!process.env.CORPUS_DIRECTORY) {
    program.error('Set CORPUS_DIRECTORY to the evaluation corpus.')
  }
  for (const name of topicNames.length > 0
    ? topicNames
    : Object.keys(EVALUATIONS_BY_TOPIC)) {
    console.log(`\n${name}`)
    console.table(await EVALUATIONS_BY_TOPIC[name]())
  }
}

await program
  .name('npm run eval --')
  .description('Prints accuracy figures measured on $CORPUS_DIRECTORY.')
  .addArgument(
    new Argument('[topics...]', 'all if omitted').choices(
      Object.keys(EVALUATIONS_BY_TOPIC)
    )
  )
  .action(printTopics)
  .parseAsync()
