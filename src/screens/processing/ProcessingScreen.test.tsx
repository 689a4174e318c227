import { act, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { processSound } from '@/features/processing/processSound'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { renderScreen } from '../../../test/support/renderScreen'
import { pressButton } from '../../../test/support/screenControls'
import { getItem, importDraft } from '../../../test/support/testApp'
import { ProcessingScreen } from './ProcessingScreen'

async function renderProcessing(settings = {}, stopReason = undefined) {
  const services = await createFakeServices()
  const { app, navigation } = await renderScreen(
    services,
    'Processing',
    ProcessingScreen,
    { soundId: 'absent' }
  )
  const soundId = await act(() => importDraft(app))
  Object.assign(services.controls, settings)
  await act(async () => {
    navigation.navigate('Processing', { soundId, stopReason })
    void processSound(app, soundId)
  })
  const expectRoute = (name: string) =>
    waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name))
  return { app, soundId, controls: services.controls, expectRoute }
}

describe('ProcessingScreen', () => {
  it('opens the Viewer when the sound is ready', async () => {
    const { expectRoute } = await renderProcessing()

    await expectRoute('Viewer')
  })

  it('deletes the draft on Cancel', async () => {
    const { app, soundId, expectRoute } = await renderProcessing({
      taskDurationMs: 30_000,
    })

    await pressButton('Cancel')

    await expectRoute('Library')
    expect(getItem(app, soundId)).toBeUndefined()
  })

  it('keeps processing after Hide', async () => {
    const { app, soundId, expectRoute } = await renderProcessing({
      taskDurationMs: 1_000,
    })

    await pressButton(/Keep processing/)

    await expectRoute('Library')
    expect(getItem(app, soundId)?.status).toBe('processing')
  })

  it('finishes on Retry after an engine failure', async () => {
    const { controls, expectRoute } = await renderProcessing({
      failures: { diarizer: 'diarization_failed' },
    })
    await screen.findByText('The voices couldn’t be told apart')
    controls.failures = {}

    await pressButton('Retry')

    await expectRoute('Viewer')
  })

  it('can continue without a transcript when the model fails to load', async () => {
    const { expectRoute } = await renderProcessing({
      failures: { transcriber: 'speech_model_unavailable' },
    })

    await pressButton('Continue without transcript')

    await expectRoute('Viewer')
  })

  it('offers no Cancel once the sound is ready', async () => {
    await renderProcessing({}, 'interruption')

    await screen.findByRole('button', { name: 'Open the sculpture' })

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull()
  })

  it('keeps the reason for an early stop on screen after it finishes', async () => {
    await renderProcessing({}, 'interruption')

    await screen.findByRole('button', { name: 'Open the sculpture' })

    expect(screen.getByText(/Recording was interrupted/)).toBeOnTheScreen()
  })
})
