import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'
import { Modal, StatusBar } from 'react-native'
import { describe, expect, it } from 'vitest'

import { listSounds } from '@/database/repositories/soundRepository'

import { createBlankGraphics } from '../../dev/fakes/blankGraphics'
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { seedLibrary } from '../../dev/fakes/seedLibrary'
import { renderApp } from '../../test/support/renderApp'
import { pressControl } from '../../test/support/screenControls'

const RENDER_TIMEOUT_MS = 20_000

async function openLibrary() {
  const services = await createFakeServices()
  services.graphics = createBlankGraphics(services.graphics)
  await seedLibrary(services, [{ title: 'Harbor', durationMs: 1_000 }])
  await renderApp(services)
  return services
}

async function openViewer() {
  const services = await openLibrary()
  await pressControl(/^Harbor/)
  await screen.findByRole('button', { name: 'Export' })
  return services
}

async function typeNewTitle(title: string) {
  await userEvent.longPress(screen.getByRole('button', { name: /^Harbor/ }))
  await pressControl('Rename')
  fireEvent.changeText(screen.getByDisplayValue('Harbor'), title)
}

/** The refusal keeps the Import screen on top until Back is pressed. */
async function shareEmptyFile({ controls }: FakeServices) {
  controls.failures.audioDecoder = 'empty_file'
  await act(async () =>
    controls.sharedFile.emit({ uri: 'content://memos/1', name: 'Memo.m4a' })
  )
  await screen.findByText('This file is empty')
}

describe('a shared file', () => {
  it('hides an open dialog', async () => {
    const services = await openLibrary()
    await typeNewTitle('Quay')

    await shareEmptyFile(services)

    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false)
  })

  it('leaves the text of a dialog for afterwards', async () => {
    const services = await openLibrary()
    await typeNewTitle('Quay')

    await shareEmptyFile(services)
    await pressControl('Back')

    expect(screen.getByDisplayValue('Quay')).toBeOnTheScreen()
  })

  it('stops and keeps a recording', async () => {
    const services = await openLibrary()
    await pressControl('Record')
    await screen.findByText('Recording')
    await act(async () => services.controls.audioClock.emit(2_000))

    await shareEmptyFile(services)

    await waitFor(() =>
      expect(
        listSounds(services.database, { source: 'recording' })
      ).toMatchObject([{ durationMs: 2_000 }])
    )
  })

  it('lets an export finish', async () => {
    const services = await openViewer()
    await pressControl('Export')
    await act(async () => services.controls.foreground.emit(false))
    await pressControl('Render video')

    await shareEmptyFile(services)
    await act(async () => services.controls.foreground.emit(true))
    await pressControl('Back')

    expect(
      await screen.findByText(
        'Your video is ready',
        {},
        { timeout: RENDER_TIMEOUT_MS }
      )
    ).toBeOnTheScreen()
  })
})

it('lets only the top screen style the status bar', async () => {
  await openViewer()

  const styles = screen
    .UNSAFE_getAllByType(StatusBar)
    .map(({ props }) => props.barStyle)

  expect(styles).toEqual(['light-content'])
})

it.each([
  ['Settings', 'Back'],
  [/^Harbor/, 'Back'],
  ['Record', 'Cancel'],
])('opens one screen on a double tap on %s', async (name, exitName) => {
  await openLibrary()
  const button = screen.getByRole('button', { name })

  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })

  expect(
    screen.getAllByRole('button', {
      name: exitName,
      includeHiddenElements: true,
    })
  ).toHaveLength(1)
})
