import which from 'which'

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
