import { StackActions } from '@react-navigation/native'
import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { describe, expect, it, vi } from 'vitest'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { renderScreen } from '../../../test/support/renderScreen'
import { listTitles } from '../../../test/support/testApp'
import { ImportScreen } from './ImportScreen'

const file = { uri: 'file:///picked/Toast.m4a', name: 'Toast.m4a' }

async function renderImport(settings = {}) {
  const services = await createFakeServices()
  Object.assign(services.controls, settings)
  const rendered = await renderScreen(services, 'Import', ImportScreen, {
    selection: { ok: true, value: file },
  })
  return { ...rendered, controls: services.controls }
}

describe('ImportScreen', () => {
  it('moves on to Processing after decoding', async () => {
    const { navigation } = await renderImport()

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Processing')
    )
  })

  it('imports a second file that arrives during decoding too', async () => {
    const { app, navigation } = await renderImport({ taskDurationMs: 300 })
    const value = { uri: 'file:///shared/Song.m4a', name: 'Song.m4a' }

    act(() =>
      navigation.dispatch(
        StackActions.push('Import', { selection: { ok: true, value } })
      )
    )

    await waitFor(() =>
      expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
        'Library',
        'Processing',
        'Processing',
      ])
    )
    expect(listTitles(app).sort()).toEqual(['Song', 'Toast'])
  })

  it.each([
    ['too_long', 'This file is too long'],
    ['too_short', 'This file is too short'],
    ['no_audio_track', 'This file has no sound'],
    ['unsupported_format', 'This phone can’t read this format'],
    ['empty_file', 'This file is empty'],
    ['damaged_file', 'This file is damaged'],
    ['unreadable_file', 'This file can’t be opened'],
    ['low_storage', 'Not enough free space'],
  ])('names the cause of %s', async (errorCode, expectedTitle) => {
    await renderImport({ failures: { audioDecoder: errorCode } })

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('announces a refusal to screen readers', async () => {
    const announce = vi
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear()

    await renderImport({ failures: { audioDecoder: 'empty_file' } })

    await waitFor(() =>
      expect(announce).toHaveBeenCalledWith(
        expect.stringContaining('This file is empty')
      )
    )
  })

  it('adds nothing to the library when cancelled', async () => {
    const { app, controls } = await renderImport({ taskDurationMs: 30_000 })

    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }))

    await waitFor(() => expect(controls.calls.releasedFiles).toEqual([file]))
    expect(listTitles(app)).not.toContain('Toast')
  })
})
