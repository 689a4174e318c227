import { afterEach, expect, test, vi } from 'vitest'

import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import { exitIfPrerequisiteIsMissing } from './prerequisites'

afterEach(() => {
  vi.unstubAllEnvs()
  vi.restoreAllMocks()
})

test('names a program that is not on the PATH and exits', async () => {
  vi.stubEnv('PATH', await createTemporaryDirectory())
  const printError = vi.spyOn(console, 'error').mockReturnValue()

  // Vitest turns process.exit into an error.
  expect(exitIfPrerequisiteIsMissing).toThrow('process.exit')

  expect(printError).toHaveBeenCalledWith(
    'ffmpeg is required and is not on the PATH.'
  )
})
