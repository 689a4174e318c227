import { getEnglishCardText } from '@/analysis/profiles/cardText'
import { UNVOICED_PITCH_HZ } from '@/domain/frames'
import type { Speaker } from '@/domain/speaker'
import type { SpeakerRange } from '@/domain/time'

import type { AnalyzedFile } from '../node/analyzeFile'

function formatRange({
  speakerIndex,
  startMs,
  endMs,
}: SpeakerRange): SpeakerRange {
  return { speakerIndex, startMs, endMs }
}

function formatSpeaker(speaker: Speaker): object {
  const {
    index,
    archetype,
    weight,
    range,
    texture,
    rhythm,
    contour,
    roughness,
  } = speaker
  const { adjectives, metaphor } = getEnglishCardText(speaker)
  return {
    index,
    archetype,
    weight,
    range,
    texture,
    rhythm,
    contour,
    roughness,
    adjectives,
    metaphor,
  }
}

/** The output of `npm run analyze`; outside scripts depend on its shape. */
export function createAnalysisReport({
  analysis,
  featureCpuMs,
}: AnalyzedFile): object {
  return {
    durationMs: analysis.durationMs,
    climaxMs: analysis.climaxMs,
    onsetsMs: analysis.onsetsMs,
    pitchHz: Array.from(analysis.frames.pitchHz, (pitchHz) =>
      pitchHz === UNVOICED_PITCH_HZ ? null : Number(pitchHz.toFixed(2))
    ),
    speakers: analysis.speakers.map(formatSpeaker),
    segments: analysis.segments.map(formatRange),
    phrases: analysis.phrases.map(formatRange),
    lines: analysis.transcript.lines.map((line) => ({
      ...formatRange(line),
      text: line.text,
    })),
    featureCpuMs,
  }
}
