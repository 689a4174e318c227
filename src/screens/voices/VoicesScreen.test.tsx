import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { describe, expect, test } from 'vitest'

import { OPPOSITE_ARCHETYPES } from '@/analysis/profiles/archetypes'
import { getCardText } from '@/analysis/profiles/cardText'
import { getAnalysis } from '@/database/repositories/analysisRepository'
import { createSuccess } from '@/domain/result'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { seedLibrary, type SeededSound } from '../../../dev/fakes/seedLibrary'
import { renderScreen } from '../../../test/support/renderScreen'
import { pressButton } from '../../../test/support/screenControls'
import { VoicesScreen } from './VoicesScreen'

async function openVoices(sound: Partial<SeededSound> = {}) {
  const services = await createFakeServices()
  const [soundId] = await seedLibrary(services, [{ title: 'Talk', ...sound }])
  await renderScreen(services, 'Voices', VoicesScreen, { soundId })
  await screen.findByText('How to read a card')
  return {
    services,
    controls: services.controls,
    readSpeakers: () => getAnalysis(services.database, soundId).speakers,
  }
}

async function selectCount(name: string) {
  await pressButton(/^Number of voices/)
  await userEvent.press(screen.getByRole('radio', { name }))
}

function countCards() {
  return screen.getAllByRole('button', { name: /^Rename/ }).length
}

describe('cards', () => {
  test('two speakers show opposite archetypes', async () => {
    const [{ archetype }] = (await openVoices()).readSpeakers()

    for (const name of [archetype, OPPOSITE_ARCHETYPES[archetype]]) {
      expect(
        screen.getByRole('heading', { name: new RegExp(name, 'i') })
      ).toBeOnTheScreen()
    }
  })

  test('a card shows its adjectives, metaphor and five scores', async () => {
    const [speaker] = (await openVoices({ speakerCount: 1 })).readSpeakers()
    const { adjectives, metaphor } = getCardText(speaker)

    expect(screen.getByLabelText(adjectives.join(', '))).toBeOnTheScreen()
    expect(screen.getByText(metaphor)).toBeOnTheScreen()
    expect(screen.getAllByLabelText(/: \d\.\d\d out of 1$/)).toHaveLength(5)
  })

  test('music has a Source card and an explanation', async () => {
    await openVoices({ content: 'music' })

    expect(screen.getByText('Source')).toBeOnTheScreen()
    expect(screen.getByText(/No speech was found/)).toBeOnTheScreen()
  })

  test('a chosen count finds the voices in a sound that was taken for music', async () => {
    const { controls } = await openVoices({ content: 'music' })
    controls.content = 'speech'

    await selectCount('2 voices')

    await waitFor(() => expect(countCards()).toBe(2))
  })

  test('a chosen count that finds no voice is explained', async () => {
    const { controls } = await openVoices({ content: 'music' })
    controls.content = 'music'

    await selectCount('2 voices')

    expect(await screen.findByText(/found no voice either/)).toBeOnTheScreen()
  })

  test('a missing sound leads back to the Library', async () => {
    const { navigation } = await renderScreen(
      await createFakeServices(),
      'Voices',
      VoicesScreen,
      { soundId: 'missing' }
    )

    await pressButton('Back to the library')

    expect(navigation.getCurrentRoute()?.name).toBe('Library')
  })

  test('a new name is shown and stored', async () => {
    const { readSpeakers } = await openVoices()

    await pressButton('Rename Speaker 2')
    await userEvent.paste(screen.getByDisplayValue('Speaker 2'), 'Guest')
    await pressButton('Save')

    expect(screen.getByText('Guest')).toBeOnTheScreen()
    expect(readSpeakers()[1].label).toBe('Guest')
  })
})

describe('number of voices', () => {
  test('is automatic by default', async () => {
    await openVoices()

    await pressButton('Number of voices: 2 voices')

    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked()
  })

  test('a new count replaces the cards', async () => {
    await openVoices()

    await selectCount('3 voices')

    await waitFor(() => expect(countCards()).toBe(3))
  })

  test('Cancel ends the progress and keeps the cards', async () => {
    const { controls } = await openVoices()
    controls.taskDurationMs = 60_000
    await selectCount('3 voices')
    await screen.findByRole('progressbar')

    await pressButton('Cancel')

    await waitFor(() =>
      expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
    )
    expect(countCards()).toBe(2)
    expect(screen.queryByText(/Nothing was changed/)).toBeNull()
  })

  test('Retry repeats a failed change', async () => {
    const { controls } = await openVoices()
    controls.failures.diarizer = 'diarization_failed'
    await selectCount('4 voices')
    await screen.findByText(/Nothing was changed/)
    controls.failures = {}

    await pressButton('Retry')

    await waitFor(() => expect(countCards()).toBe(4))
  })

  test('fewer voices than requested are explained', async () => {
    const { services } = await openVoices()
    services.diarizer.diarizeAudio = async () =>
      createSuccess({
        hasSpeech: true,
        segments: [{ speakerIndex: 0, startMs: 0, endMs: 500 }],
      })

    await selectCount('4 voices')

    expect(
      await screen.findByText('There’s only enough speech for 1 voice.')
    ).toBeOnTheScreen()
  })
})

describe('sharing', () => {
  test('opens the share sheet with a PNG of the chosen card', async () => {
    const { controls } = await openVoices()

    await pressButton('Share the card of Speaker 2')
    await pressButton('Share image')

    await waitFor(() =>
      expect(controls.calls.sharedFiles).toEqual([
        {
          path: expect.stringMatching(/voice-2-\w+\.png$/),
          mimeType: 'image/png',
        },
      ])
    )
  })

  test('a failed capture is reported and shares nothing', async () => {
    const { controls } = await openVoices()
    controls.failures.viewCapturer = 'storage_failed'

    await pressButton('Share the card of Speaker 1')
    await pressButton('Share image')

    expect(await screen.findByText(/couldn’t be made/)).toBeOnTheScreen()
    expect(controls.calls.sharedFiles).toEqual([])
  })
})
