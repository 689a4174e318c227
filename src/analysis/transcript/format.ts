import type { TranscriptLine } from '@/domain/transcript'

export type GetSpeakerName = (speakerIndex: number) => string

/** A shorter cue is extended into the pause after it, to be readable. */
const MIN_CUE_DURATION_MS = 1000
const WORD_JOINER = '\u2060'

/** Writes one paragraph for each speaker turn, headed by the speaker's name. */
export function formatPlainText(
  lines: TranscriptLine[],
  getSpeakerName: GetSpeakerName
): string {
  return lines
    .map((line, index) => {
      if (!isTurnStart(lines, index)) {
        return `${line.text}\n`
      }
      const separator = index === 0 ? '' : '\n'
      return `${separator}${getSpeakerName(line.speakerIndex)}:\n${line.text}\n`
    })
    .join('')
}

/** Writes SubRip; `getSpeakerName` names the speaker at the start of a turn. */
export function formatSrt(
  lines: TranscriptLine[],
  getSpeakerName?: GetSpeakerName
): string {
  return lines
    .map((line, index) => {
      const nextStartMs = lines[index + 1]?.startMs ?? Infinity
      const endMs = Math.max(
        line.endMs,
        Math.min(line.startMs + MIN_CUE_DURATION_MS, nextStartMs)
      )
      const timing = `${formatTimestamp(line.startMs)} --> ${formatTimestamp(endMs)}`
      const text =
        getSpeakerName && isTurnStart(lines, index)
          ? `${getSpeakerName(line.speakerIndex)}: ${line.text}`
          : line.text
      return `${index + 1}\n${timing}\n${escapeCueText(text)}\n\n`
    })
    .join('')
}

function isTurnStart(lines: TranscriptLine[], index: number): boolean {
  return lines[index].speakerIndex !== lines[index - 1]?.speakerIndex
}

function formatTimestamp(timeMs: number): string {
  return new Date(Math.round(timeMs))
    .toISOString()
    .slice('YYYY-MM-DDT'.length, -'Z'.length)
    .replace('.', ',')
}

/**
 * SubRip has no escape syntax. An invisible word joiner keeps a player from
 * reading `<i>`, `{\an8}`, `\N` or `-->` as markup or timing.
 */
function escapeCueText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[<{\\]|--(?=>)/g, `$&${WORD_JOINER}`)
}
