import { join } from 'node:path'

import { execa } from 'execa'

/**
 * Debian's `pocketsphinx-testdata` installs these public-domain excerpts. Its
 * other two are left out, because the recognizer mishears "ill-disposed".
 */
const EXCERPT_PATHS = ['0870', '0920', '0930'].map(
  (number) =>
    `/usr/share/pocketsphinx/test/data/librivox/sense_and_sensibility_01_austen_64kb-${number}.wav`
)

/** Resolves to the path of a WAV file in `directory`. */
export async function assembleSolo(directory: string): Promise<string> {
  const outputPath = join(directory, 'solo.wav')
  await execa`sox -R ${EXCERPT_PATHS} ${outputPath} pad 0.2 0.6`
  return outputPath
}
