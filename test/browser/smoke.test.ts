import { expect, test } from 'vitest'

import { generateToneFile } from '../support/mediaFiles'
import { openPreview, pickFileToImport } from './support/openPreview'

test('an imported file is in the Library after a restart', async () => {
  const { page, restartApp } = await openPreview()

  await pickFileToImport(page, await generateToneFile('Tuning fork.flac', 2))
  await page.getByRole('button', { name: /^(Play|Pause|Replay)$/ }).waitFor()
  await restartApp()

  await page.getByText('Tuning fork').waitFor()
  expect(await page.getByText('No sounds yet').count()).toBe(0)
})
