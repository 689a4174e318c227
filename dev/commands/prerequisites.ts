import { execa } from 'execa'
import which from 'which'

import { isSpeechModelInstalled } from '../../scripts/speechModel/paths'

/** Each prerequisite is met by any one of its executables. */
const PREREQUISITES = {
  CMake: ['cmake'],
  'A C++ compiler': [process.env.CXX ?? 'c++', 'g++', 'clang++'],
  ffmpeg: ['ffmpeg'],
  'ffprobe (part of ffmpeg)': ['ffprobe'],
}

/** Exits with one line for each program that is not on the `PATH`. */
export function exitIfPrerequisiteIsMissing(): void {
  const missingNames = Object.entries(PREREQUISITES)
    .filter(
      ([, executables]) =>
        !executables.some((name) => which.sync(name, { nothrow: true }))
    )
    .map(([name]) => name)
  for (const name of missingNames) {
    console.error(`${name} is required and is not on the PATH.`)
  }
  if (missingNames.length > 0) process.exit(1)
}

/** Writes only to stderr. If it fails, transcription reports `speech_model_unavailable`. */
export async function installSpeechModelIfMissing(): Promise<void> {
  if (isSpeechModelInstalled()) return
  await execa({
    stdout: process.stderr,
    stderr: 'inherit',
    reject: false,
  })`npm run -s prepare-models`
}
