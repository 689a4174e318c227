import { screen, userEvent } from '@testing-library/react-native'
import { describe, expect, it, vi } from 'vitest'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { renderApp } from '../../../test/support/renderApp'

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByLabelText(name))
}

async function openSettings() {
  const services = await createFakeServices()
  const readAsset = vi.spyOn(services.bundledAssets, 'readAsset')
  await renderApp(services)
  await pressButton('Settings')
  return readAsset
}

async function openLicenses(): Promise<void> {
  await openSettings()
  await pressButton('Models and licenses')
}

describe('LicensesScreen', () => {
  it('credits a model with its maker and license', async () => {
    await openLicenses()

    expect(
      await screen.findByLabelText('Vosk small English')
    ).toHaveTextContent(/Alpha Cephei.*Apache-2\.0/)
  })

  it('says which voices are synthetic', async () => {
    await openLicenses()

    expect(
      await screen.findByText(/Both voices in “Two voices” are synthetic/)
    ).toBeOnTheScreen()
  })

  it('opens the license text of a library', async () => {
    await openLicenses()

    await pressButton('Skia')

    expect(
      await screen.findByText(/^Redistribution and use in source/)
    ).toBeOnTheScreen()
  })

  it('does not read the notices before it opens', async () => {
    const readAsset = await openSettings()

    expect(readAsset).not.toHaveBeenCalledWith('notices.json')
  })

  it('shows the list on Retry after a failed read', async () => {
    const readAsset = await openSettings()
    readAsset.mockRejectedValueOnce(new Error('read failed'))
    await pressButton('Models and licenses')

    await userEvent.press(await screen.findByText('Retry'))

    expect(await screen.findByText('Silero VAD v6')).toBeOnTheScreen()
  })
})
