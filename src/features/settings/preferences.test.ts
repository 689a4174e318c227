import { expect, test, vi } from 'vitest'

import { launchTestApp, relaunchApp } from '../../../test/support/testApp'
import { updatePreferences } from './preferences'

const DEFAULTS = {
  transcriptionEnabled: true,
  lastPalette: 0,
  lastStyle: 'glow',
}

async function launchWithStoredText(text: string) {
  const { services } = await launchTestApp()
  await services.preferenceStorage.setItem('preferences', text)
  return (await relaunchApp(services)).preferences.getState()
}

test('a preference survives a restart', async () => {
  const app = await launchTestApp()
  await updatePreferences(app, { transcriptionEnabled: false })

  expect((await relaunchApp(app.services)).preferences.getState()).toEqual({
    ...DEFAULTS,
    transcriptionEnabled: false,
  })
})

test('an invalid field takes its default and the others are kept', async () => {
  const text = JSON.stringify({
    version: 1,
    state: { lastPalette: 99, lastStyle: 'instrument' },
  })

  expect(await launchWithStoredText(text)).toEqual({
    ...DEFAULTS,
    lastStyle: 'instrument',
  })
})

test('malformed JSON gives the defaults', async () => {
  expect(await launchWithStoredText('{"sta')).toEqual(DEFAULTS)
})

test('a failed write is reported', async () => {
  const app = await launchTestApp()
  vi.spyOn(app.services.preferenceStorage, 'setItem').mockRejectedValue(
    new Error('EIO')
  )

  expect(await updatePreferences(app, { lastPalette: 1 })).toMatchObject({
    errorCode: 'storage_failed',
  })
})
