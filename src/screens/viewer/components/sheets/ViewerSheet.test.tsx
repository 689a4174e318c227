import { StackActions } from '@react-navigation/native'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { getVisualization } from '@/rendering'

import { pressControl } from '../../../../../test/support/screenControls'
import { openViewer } from '../../../../../test/support/viewerFixture'

const TWO_SOUNDS = [
  { title: 'Kitchen talk' },
  { title: 'Piano', durationMs: 30_000, content: 'music' as const },
]

describe('Look and Mappings', () => {
  async function pickOption(fieldName: string, value: string) {
    await pressControl(fieldName)
    fireEvent(screen.getByTestId('picker-wheel'), 'valueChange', value)
    await pressControl('Choose')
  }

  it('restore the palette and style on reopening', async () => {
    const { navigation, soundIds } = await openViewer()
    await pressControl('Look')
    await pressControl('Gilt', 'radio')
    await pressControl('Instrument', 'radio')
    await act(async () => navigation.dispatch(StackActions.pop()))
    await act(async () =>
      navigation.navigate('Viewer', { soundId: soundIds[0] })
    )
    expect(
      await screen.findByRole('img', { name: /Gilt palette, Instrument style/ })
    ).toBeTruthy()
  })

  it('save a slider that moved just before the screen closed', async () => {
    const { navigation, readStoredSound } = await openViewer()
    await pressControl('Look')
    fireEvent(screen.getByLabelText('Grain'), 'valueChange', 0.9)
    await act(async () => navigation.dispatch(StackActions.pop()))
    expect((await readStoredSound()).viewState.grain).toBe(0.9)
  })

  it('map pitch to height', async () => {
    const { readStoredSound } = await openViewer()
    await pressControl('Mappings')
    await pickOption('Feature that drives Height', 'pitchHz')
    const { mappings } = (await readStoredSound()).viewState
    expect(mappings['sound-rings']).toContainEqual({
      feature: 'pitchHz',
      property: 'height',
    })
  })

  it('remove a mapping', async () => {
    await openViewer()
    await pressControl('Mappings')
    await pressControl(/^Remove .* to Height/)
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(
      getVisualization('sound-rings').defaultMappings.length - 1
    )
  })

  it('reset only the current visualization', async () => {
    const { readStoredSound } = await openViewer()
    for (const name of ['Sound Vessel', 'Sound Rings']) {
      await pressControl(/^Visualization/)
      await pressControl(name, 'radio')
      await pressControl('Done')
      await pressControl('Mappings')
      fireEvent.press(screen.getAllByRole('button', { name: /^Remove/ })[0])
      await pressControl('Done')
    }
    await pressControl('Mappings')
    await pressControl('Reset to defaults')
    const { mappings } = (await readStoredSound()).viewState
    expect(Object.keys(mappings)).toEqual(['sound-vessel'])
  })
})

describe('Layer', () => {
  async function openLayeredViewer() {
    const viewer = await openViewer(TWO_SOUNDS)
    await pressControl('Layer')
    await pressControl('Piano', 'radio')
    await waitFor(() => expect(viewer.getOutput().wavPaths).toHaveLength(2))
    return viewer
  }

  it('lasts as long as the longer sound', async () => {
    await openLayeredViewer()
    await pressControl('Done')
    expect(screen.getByText('0:30')).toBeTruthy()
  })

  it('plays one sound after the layer is removed', async () => {
    const { getOutput } = await openLayeredViewer()
    await pressControl('Remove layer')
    await waitFor(() =>
      expect(getOutput()).toMatchObject({
        wavPaths: [expect.any(String)],
        isPlaying: true,
      })
    )
  })

  it('retains nothing after ten openings', async () => {
    const { app, controls, navigation, soundIds } = await openLayeredViewer()
    for (let count = 0; count < 10; count += 1) {
      await act(async () => navigation.dispatch(StackActions.pop()))
      await act(async () =>
        navigation.navigate('Viewer', { soundId: soundIds[0] })
      )
      await screen.findByRole('img', { name: /Layered with Piano/ })
    }
    await act(async () => navigation.dispatch(StackActions.pop()))
    expect(app.loadedSounds.getState()).toEqual({})
    expect(
      controls.calls.playbacks.filter(({ isClosed }) => !isClosed)
    ).toEqual([])
  })

  it('explains an empty list', async () => {
    await openViewer()
    await pressControl('Layer')
    expect(screen.getByText('No other sounds yet')).toBeTruthy()
  })
})
