import { join } from 'node:path'

import { execa } from 'execa'

type Voice = 'light' | 'heavy'

/** The recognizer gets each word right, and each line fits one transcript line. */
export const DIALOGUE_LINES: [voice: Voice, text: string][] = [
  ['light', 'If my voice had a shape, what would it be?'],
  ['heavy', 'Perhaps a little bird over the water.'],
  ['light', 'You sound more like a big mountain.'],
  ['heavy', 'I was hoping for a warm loaf of bread.'],
  ['light', "You're always thinking about breakfast."],
  ['heavy', 'Sometimes I think about dinner.'],
  ['light', 'I think about the moon and the stars.'],
  ['heavy', 'The moon looks like a birthday cake.'],
  ['light', 'We can take the last train to the coast.'],
  ['heavy', 'I will bring coffee and my old guitar.'],
  ['light', 'What if it rains?'],
  ['heavy', 'Then the garden will sing along with us.'],
  ['light', 'What if the winter comes early?'],
  ['heavy', 'Then we will play in the snow.'],
  ['light', 'All of these words have started to glow!'],
  ['heavy', 'Every little sound can leave a trace.'],
  ['light', 'I wonder who will speak next.'],
  ['heavy', 'I think somebody is listening.'],
  ['light', 'Come on, tell us a story of your own.'],
]

/** Makes a line start at 0:42, which a test in test/acceptance seeks to. */
const LINE_PAUSE_SECONDS = 0.7
const LEAD_IN_SECONDS = 0.3

/** A voice's weight depends on its brightness as well as its pitch. */
const EQUALIZER_EFFECTS: Record<Voice, string[]> = {
  light: ['bass', '-6', '300', 'treble', '+6', '2500'],
  heavy: ['bass', '+2', '220'],
}
const TRIM_START = ['silence', '1', '0.01', '0.1%']
const TRIM_SILENCE = [...TRIM_START, 'reverse', ...TRIM_START, 'reverse']

async function synthesizeLine(
  voice: Voice,
  text: string,
  wavPath: string
): Promise<void> {
  if (voice === 'light') {
    await execa({
      input: text,
    })`text2wave -eval (voice_cmu_us_slt_arctic_hts) -o ${wavPath}`
  } else {
    await execa`flite -voice rms -t ${text} -o ${wavPath}`
  }
}

/** Resolves to the path of a WAV file in `directory`. */
export async function synthesizeDialogue(directory: string): Promise<string> {
  const rawPath = join(directory, 'raw-line.wav')
  const linePaths: string[] = []
  for (const [index, [voice, text]] of DIALOGUE_LINES.entries()) {
    const linePath = join(directory, `line-${index}.wav`)
    await synthesizeLine(voice, text, rawPath)
    await execa`sox -R ${rawPath} -b 24 ${linePath} gain -9 rate 32k ${EQUALIZER_EFFECTS[voice]} norm -3 ${TRIM_SILENCE} pad 0 ${LINE_PAUSE_SECONDS}`
    linePaths.push(linePath)
  }
  const outputPath = join(directory, 'dialogue.wav')
  await execa`sox -R ${linePaths} ${outputPath} pad ${LEAD_IN_SECONDS}`
  return outputPath
}
