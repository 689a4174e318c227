import { cleanupAsync, screen, userEvent } from '@testing-library/react-native'
import { describe, expect, it, vi } from 'vitest'

import { createFakeServices } from '../dev/fakes/fakeServices'
import { renderApp } from '../test/support/renderApp'
import { createAppInstance } from './features/launch/appInstance'

describe('App', () => {
  it('opens the library on Retry after a failed launch', async () => {
    const services = await createFakeServices()
    vi.spyOn(services.database, 'run').mockImplementationOnce(() => {
      throw new Error('SQLITE_FULL')
    })
    await renderApp(services)

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }))

    expect(await screen.findByText('No sounds yet')).toBeOnTheScreen()
  })

  it('keeps the file of a running import when it is mounted again', async () => {
    const services = await createFakeServices()
    const { fileSystem } = services
    const app = createAppInstance(services)
    await renderApp(services, app)
    const path = `${fileSystem.libraryDirectory}/sounds/importing.wav`
    await fileSystem.writeFile(path, Uint8Array.of(1))

    await cleanupAsync()
    await renderApp(services, app)

    expect(await fileSystem.getFileSize(path)).toBe(1)
  })

  it('offers a way back to the library after a render error', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const services = await createFakeServices()
    vi.spyOn(
      services.externalFiles,
      'subscribeToSharedFiles'
    ).mockImplementationOnce(() => {
      throw new Error('Subscription failed')
    })
    await renderApp(services)

    await userEvent.press(
      screen.getByRole('button', { name: 'Back to the library' })
    )

    expect(await screen.findByText('No sounds yet')).toBeOnTheScreen()
  })
})
