import { Picture } from '@shopify/react-native-skia'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { HIDE_DELAY_MS } from '@/features/viewer/useControlsVisibility'

import { performGesture } from '../../../test/support/gestures'
import { emitLayout, pressControl } from '../../../test/support/screenControls'
import { openViewer } from '../../../test/support/viewerFixture'

const queryButton = (name: string) => screen.queryByRole('button', { name })
const getScrubber = () =>
  screen.getByRole('slider', { name: 'Playback position' })
const orbitScene = () =>
  act(() =>
    performGesture('orbit', {
      changeX: 80,
      changeY: 0,
      velocityX: 0,
      velocityY: 0,
    })
  )
const waitForMs = (durationMs: number) =>
  act(() => new Promise((resolve) => setTimeout(resolve, durationMs)))

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

describe('playback', () => {
  it('starts when the sound opens', async () => {
    const { getOutput } = await openViewer()
    expect(getOutput()).toMatchObject({ isPlaying: true, positionMs: 0 })
  })

  it('shows the time of the audio clock', async () => {
    const { advanceAudio } = await openViewer()
    await advanceAudio(7_200)
    expect(await screen.findByText('0:07')).toBeTruthy()
  })

  it('seeks to a touch on the waveform', async () => {
    const { getOutput } = await openViewer()
    await emitLayout(getScrubber(), 200, 50)
    await act(async () => performGesture('scrubber', { x: 150 }))
    expect(getOutput()).toMatchObject({ isPlaying: true, positionMs: 15_000 })
  })

  it('seeks with a screen reader action', async () => {
    await openViewer()
    await act(async () =>
      fireEvent(getScrubber(), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      })
    )
    expect(
      screen.getByRole('slider', { value: { text: '0:01 of 0:20' } })
    ).toBeTruthy()
  })

  it('replays from the start after the end', async () => {
    const { advanceAudio, getOutput } = await openViewer()
    await advanceAudio(20_000)
    await pressControl('Replay')
    expect(getOutput()).toMatchObject({ isPlaying: true, positionMs: 0 })
  })

  it('pauses when headphones are unplugged', async () => {
    const { controls } = await openViewer()
    act(() => controls.audioInterruption.emit())
    expect(queryButton('Play')).not.toBeNull()
  })

  it('stays paused after the app was in the background', async () => {
    const { controls, getOutput } = await openViewer()
    await act(async () => controls.foreground.emit(false))
    await act(async () => controls.foreground.emit(true))
    expect(getOutput().isPlaying).toBe(false)
  })

  it('plays again from the same position after an export', async () => {
    const { advanceAudio, getOutput, navigation } = await openViewer()
    await advanceAudio(4_000)
    await pressControl('Export')
    expect(getOutput().isClosed).toBe(true)
    await act(async () => navigation.goBack())
    await pressControl('Play')
    await waitFor(() =>
      expect(getOutput()).toMatchObject({ isPlaying: true, positionMs: 4_000 })
    )
  })

  it('keeps the display on only while playing', async () => {
    const { controls } = await openViewer()
    expect(controls.calls.wakeLockCount).toBe(1)
    await pressControl('Pause')
    expect(controls.calls.wakeLockCount).toBe(0)
  })

  it('says so when the audio output fails', async () => {
    await openViewer(undefined, ({ audioPlayer }) =>
      vi
        .spyOn(audioPlayer, 'openPlayback')
        .mockRejectedValue(new Error('No session'))
    )
    expect(screen.getByText(/couldn’t be played/)).toBeTruthy()
  })
})

describe('controls', () => {
  async function playWithFakeTimers() {
    await openViewer()
    await pressControl('Pause')
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    await pressControl('Play')
    act(() => void vi.advanceTimersByTime(HIDE_DELAY_MS))
  }

  it('fade during playback', async () => {
    await playWithFakeTimers()
    expect(queryButton('Pause')).toBeNull()
  })

  it('return on a tap', async () => {
    await playWithFakeTimers()
    act(() => performGesture('single-tap'))
    expect(queryButton('Pause')).not.toBeNull()
  })

  it('stay with a screen reader', async () => {
    vi.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true)
    await playWithFakeTimers()
    expect(queryButton('Pause')).not.toBeNull()
  })

  it('close a sheet, not the screen, on Android back', async () => {
    const { navigation } = await openViewer()
    await pressControl('Look')
    act(() => navigation.goBack())
    expect(queryButton('Done')).toBeNull()
    expect(navigation.getCurrentRoute()?.name).toBe('Viewer')
  })

  it('leave the screen by the arrow while the transcript is open', async () => {
    const { navigation } = await openViewer()
    await pressControl('Transcript')
    await pressControl('Back')
    expect(navigation.getCurrentRoute()?.name).toBe('Library')
  })
})

describe('scene', () => {
  /** Lays out the canvas, and returns a function that counts recorded frames. */
  async function startDrawing({
    services,
  }: Awaited<ReturnType<typeof openViewer>>) {
    const recorder = vi.spyOn(services.graphics.skia, 'PictureRecorder')
    await emitLayout(screen.getByTestId('scene-canvas'), 90, 160)
    await waitFor(() => expect(recorder).toHaveBeenCalled(), {
      timeout: 20_000,
    })
    return () => recorder.mock.calls.length
  }

  it('draws nothing while another screen covers it', async () => {
    const countFrames = await startDrawing(await openViewer())
    await pressControl('Voices')
    const frameCount = countFrames()
    await waitForMs(100)
    expect(countFrames()).toBe(frameCount)
  })

  it('draws the finished sculpture again when it is orbited', async () => {
    const viewer = await openViewer()
    await viewer.advanceAudio(20_000)
    const countFrames = await startDrawing(viewer)
    const frameCount = countFrames()
    orbitScene()
    await waitFor(() => expect(countFrames()).toBeGreaterThan(frameCount))
  })

  it('disposes a picture when the next frame replaces it', async () => {
    const countFrames = await startDrawing(await openViewer())
    const picture = screen.UNSAFE_getByType(Picture).props.picture.get()
    const dispose = vi.spyOn(picture, 'dispose')
    const frameCount = countFrames()
    await waitFor(() => expect(countFrames()).toBeGreaterThan(frameCount))
    expect(dispose).toHaveBeenCalledOnce()
  })

  it('gives the camera back on a double tap', async () => {
    await openViewer()
    orbitScene()
    expect(queryButton('Auto camera')).not.toBeNull()
    act(() => performGesture('double-tap'))
    expect(queryButton('Auto camera')).toBeNull()
  })

  it('passes the time and the user’s angle to Export', async () => {
    const { advanceAudio, navigation } = await openViewer()
    await advanceAudio(4_000)
    act(() => performGesture('zoom', { scaleChange: 2 }))
    await pressControl('Export')
    expect(navigation.getCurrentRoute()?.params).toMatchObject({
      viewpoint: { timeMs: 4_000, angle: { zoom: 2 } },
    })
  })

  it('has a spoken description', async () => {
    const { advanceAudio } = await openViewer()
    await advanceAudio(20_000)
    expect(
      screen.getByRole('img', {
        name: /^Finished Sound Rings.*Afterglow.*Speaker 1, Speaker 2\.$/,
      })
    ).toBeTruthy()
  })

  it('says so when a two-voice visualization meets four voices', async () => {
    await openViewer([{ title: 'Meeting', speakerCount: 4 }])
    await pressControl(/^Visualization/)
    await pressControl('Dialogue Score', 'radio')
    await pressControl('Done')
    expect(
      screen.getByText('Dialogue Score shows the first 2 of the 4 voices.')
    ).toBeTruthy()
  })

  it('opens on Retry after a failed load', async () => {
    await openViewer(undefined, ({ fileSystem }) =>
      vi.spyOn(fileSystem, 'readFile').mockRejectedValue(new Error('EIO'))
    )
    expect(screen.getByText('This sound couldn’t be opened')).toBeTruthy()
    vi.restoreAllMocks()
    await pressControl('Retry')
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeTruthy()
  })

  it('offers the standard look after a drawing error', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const { services, readStoredSound } = await openViewer()
    await pressControl('Look')
    await pressControl('Gilt', 'radio')
    vi.spyOn(services.graphics.skia, 'PictureRecorder').mockImplementationOnce(
      () => {
        throw new Error('Out of memory')
      }
    )
    await emitLayout(screen.getByTestId('scene-canvas'), 90, 160)
    await screen.findByText(
      'This scene couldn’t be drawn',
      {},
      { timeout: 20_000 }
    )
    await pressControl('Use the standard look')
    expect((await readStoredSound()).viewState.paletteIndex).toBe(0)
  })
})

describe('the caption', () => {
  it.each([
    [2, 1],
    [1, 0],
  ])(
    'with %d speakers, shows %d names',
    async (speakerCount, expectedCount) => {
      const { advanceAudio, readStoredSound } = await openViewer([
        { title: 'Talk', speakerCount },
      ])
      const [line] = (await readStoredSound()).analysis.transcript.lines
      await advanceAudio(line.startMs + 1)
      await screen.findByText(line.text)
      expect(screen.queryAllByText('Speaker 1')).toHaveLength(expectedCount)
    }
  )
})
