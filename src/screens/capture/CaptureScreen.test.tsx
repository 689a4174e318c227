import { act, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { renderScreen } from '../../../test/support/renderScreen'
import { pressButton } from '../../../test/support/screenControls'
import { CaptureScreen } from './CaptureScreen'

async function renderCapture(isMicrophoneGranted = true) {
  const services = await createFakeServices()
  const { controls } = services
  controls.permissions.microphone = isMicrophoneGranted
  const { app, navigation } = await renderScreen(
    services,
    'Capture',
    CaptureScreen
  )
  return { app, controls, navigation }
}

async function renderRecording(recordedMs: number) {
  const rendered = await renderCapture()
  await screen.findByText('Recording')
  await act(async () => rendered.controls.audioClock.emit(recordedMs))
  return rendered
}

describe('CaptureScreen', () => {
  it('shows the recorded time', async () => {
    await renderRecording(27_000)

    expect(screen.getByText('00:27')).toBeOnTheScreen()
  })

  it('offers to resume while paused', async () => {
    await renderRecording(2_000)

    await pressButton('Pause')

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen()
  })

  it('moves on to Processing on Stop', async () => {
    const { navigation } = await renderRecording(2_000)

    await pressButton('Stop')

    await waitFor(() =>
      expect(navigation.getCurrentRoute()?.name).toBe('Processing')
    )
  })

  it('passes an interruption on to Processing', async () => {
    const { controls, navigation } = await renderRecording(2_000)

    await act(async () => controls.audioInterruption.emit())

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Processing',
        params: { stopReason: 'interruption' },
      })
    )
  })

  it('asks before a back action discards the recording', async () => {
    const { navigation } = await renderRecording(2_000)

    act(() => navigation.goBack())

    expect(screen.getByText('Discard this recording?')).toBeOnTheScreen()
  })

  it('keeps no sound after Discard', async () => {
    const { app, navigation } = await renderRecording(2_000)

    await pressButton('Cancel')
    await pressButton('Discard')

    expect(navigation.getCurrentRoute()?.name).toBe('Library')
    expect(app.library.getState().items).not.toContainEqual(
      expect.objectContaining({ source: 'recording' })
    )
  })

  it('explains a recording under one second', async () => {
    await renderRecording(300)

    await pressButton('Stop')

    expect(await screen.findByText('That was too short')).toBeOnTheScreen()
  })

  it('links to the system settings when the microphone is denied', async () => {
    const { controls } = await renderCapture(false)
    await screen.findByText('The microphone is off')

    await pressButton('Open Settings')

    expect(controls.calls.openedSettingsCount).toBe(1)
  })
})
