import type { SpeakerRange } from '@/domain/time'

import { createAnalysisCore } from '../../node/analysisCore'
import { runWithWavFile } from '../audio'
import { formatPercent, type ReportRow } from '../report'
import {
  generateRecordedConditions,
  generateSplicedConditions,
  type Condition,
} from './conditions'
import {
  measureDiarizationError,
  type DiarizationError,
} from './diarizationError'

/** Returns no segment for a sound without speech. */
async function findSpeech(samples: Float32Array): Promise<SpeakerRange[]> {
  const result = await runWithWavFile(samples, (wavPath) =>
    createAnalysisCore().diarizeAudio({ wavPath, speakerCount: null })
  )
  if (!result.ok) throw new Error(`${result.errorCode}: ${result.detail}`)
  return result.value.hasSpeech ? result.value.segments : []
}

function formatErrorRates(errors: DiarizationError[]): ReportRow {
  const sumField = (field: keyof DiarizationError): number =>
    errors.reduce((sum, error) => sum + error[field], 0)
  const speechMs = sumField('speechMs')
  if (speechMs === 0) return {}

  const missed = sumField('missedMs') / speechMs
  const falseAlarm = sumField('falseAlarmMs') / speechMs
  const confused = sumField('confusedMs') / speechMs
  return {
    DER: formatPercent(missed + falseAlarm + confused),
    missed: formatPercent(missed),
    'false alarm': formatPercent(falseAlarm),
    confused: formatPercent(confused),
  }
}

async function evaluateCondition({
  name,
  recordings,
}: Condition): Promise<ReportRow> {
  const errors: DiarizationError[] = []
  let correctCount = 0
  for (const { samples, turns } of recordings) {
    const segments = await findSpeech(samples)
    errors.push(measureDiarizationError(turns, segments))
    const expectedSpeakers = new Set(turns.map((turn) => turn.speakerId))
    const speakers = new Set(segments.map((segment) => segment.speakerIndex))
    if (speakers.size === expectedSpeakers.size) correctCount++
  }
  return {
    condition: name,
    'correct count': `${correctCount}/${recordings.length}`,
    ...formatErrorRates(errors),
  }
}

export async function evaluateSpeakers(): Promise<ReportRow[]> {
  const rows: ReportRow[] = []
  for (const conditions of [
    generateRecordedConditions(),
    generateSplicedConditions('development'),
    generateSplicedConditions('held-out'),
  ]) {
    for await (const condition of conditions) {
      rows.push(await evaluateCondition(condition))
    }
  }
  return rows
}
