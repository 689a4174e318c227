import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import toneMidi from '@tonejs/midi'
import { execa } from 'execa'

import { BARS, BEATS_PER_BAR, BEATS_PER_MINUTE, PARTS } from './score'

/** Debian's `fluid-soundfont-gm` installs it. */
const SOUND_FONT_PATH = '/usr/share/sounds/sf2/FluidR3_GM.sf2'
const PERCUSSION_CHANNEL = 9
const BEAT_SECONDS = 60 / BEATS_PER_MINUTE
const OFFBEAT_GAIN = 0.86
/** Narrows the dynamic range, so that the first bars carry on a phone's speaker. */
const COMPRESSOR_EFFECT = [
  'compand',
  '0.02,0.5',
  '6:-80,-80,-60,-54,-42,-30,-14,-15,0,-9',
  '0',
  '-40',
  '0.02',
]
const LEAD_IN_SECONDS = 0.3
const DECAY_SECONDS = 1.8
const DURATION_SECONDS =
  LEAD_IN_SECONDS + BARS.length * BEATS_PER_BAR * BEAT_SECONDS + DECAY_SECONDS

function encodeScore(): Uint8Array {
  const midi = new toneMidi.Midi()
  for (const [partIndex, part] of PARTS.entries()) {
    const track = midi.addTrack()
    if (part.instrument === 'percussion') {
      track.channel = PERCUSSION_CHANNEL
    } else {
      track.channel = partIndex
      track.instrument.number = part.instrument
    }
    const [firstBarIndex, lastBarIndex] = part.barRange
    for (let barIndex = firstBarIndex; barIndex <= lastBarIndex; barIndex++) {
      const bar = BARS[barIndex]
      for (const [pitch, startBeat, beatCount] of part.getNotes(bar)) {
        const accent = Number.isInteger(startBeat) ? 1 : OFFBEAT_GAIN
        track.addNote({
          midi: pitch,
          time:
            LEAD_IN_SECONDS +
            (barIndex * BEATS_PER_BAR + startBeat) * BEAT_SECONDS,
          duration: beatCount * BEAT_SECONDS,
          velocity: bar.velocity * part.gain * accent,
        })
      }
    }
  }
  return midi.toArray()
}

/** Resolves to the path of a WAV file in `directory`. */
export async function synthesizeMusic(directory: string): Promise<string> {
  const midiPath = join(directory, 'music.mid')
  const dryPath = join(directory, 'music-dry.wav')
  const outputPath = join(directory, 'music.wav')
  await writeFile(midiPath, encodeScore())
  await execa`fluidsynth -ni --reverb=0 --chorus=0 -O s24 -F ${dryPath} ${SOUND_FONT_PATH} ${midiPath}`
  await execa`sox -R ${dryPath} ${outputPath} norm -3 ${COMPRESSOR_EFFECT} pad 0 ${DECAY_SECONDS} reverb 62 fade 0 ${DURATION_SECONDS} ${DECAY_SECONDS}`
  return outputPath
}
