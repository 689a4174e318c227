import { screen, userEvent } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { seedLibrary } from '../../../dev/fakes/seedLibrary'
import { renderScreen } from '../../../test/support/renderScreen'
import { getButton } from '../../../test/support/screenControls'
import { SettingsScreen } from './SettingsScreen'

async function renderSettings(titles: string[] = []) {
  const services = await createFakeServices()
  await seedLibrary(
    services,
    titles.map((title) => ({ title, durationMs: 2_000 }))
  )
  return renderScreen(services, 'Settings', SettingsScreen)
}

describe('SettingsScreen', () => {
  it('turns transcription off', async () => {
    const { app } = await renderSettings()

    await userEvent.press(screen.getByRole('switch'))

    expect(app.preferences.getState().transcriptionEnabled).toBe(false)
  })

  it('shows the count and size of the sounds', async () => {
    await renderSettings(['Harbor', 'Kitchen'])

    expect(await screen.findByText(/^2 sounds · [1-9]/)).toBeOnTheScreen()
  })

  it('shows no storage used after Delete all', async () => {
    await renderSettings(['Harbor'])

    await userEvent.press(getButton('Delete all sounds'))
    await userEvent.press(getButton('Delete all'))

    expect(await screen.findByText('0 sounds · 0 B')).toBeOnTheScreen()
  })

  it('disables Delete all when there is nothing to delete', async () => {
    await renderSettings()

    expect(getButton('Delete all sounds')).toBeDisabled()
  })
})
