import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { expect, test } from 'vitest'

import { listExportJobs } from '@/database/repositories/exportJobRepository'
import type { Viewpoint } from '@/features/scene/userCamera'

import { createBlankGraphics } from '../../../dev/fakes/blankGraphics'
import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { type SeededSound, seedLibrary } from '../../../dev/fakes/seedLibrary'
import { renderScreen } from '../../../test/support/renderScreen'
import { pressControl } from '../../../test/support/screenControls'
import { ExportScreen } from './ExportScreen'

async function openExport(
  sound: Partial<SeededSound> = {},
  viewpoint?: Viewpoint
) {
  const services = await createFakeServices()
  services.graphics = createBlankGraphics(services.graphics)
  const [soundId] = await seedLibrary(services, [
    { title: 'Kitchen talk', durationMs: 1_000, ...sound },
  ])
  const { navigation } = await renderScreen(services, 'Export', ExportScreen, {
    soundId,
    viewpoint,
  })
  await screen.findByText('Render video')
  return {
    navigation,
    controls: services.controls,
    calls: services.controls.calls,
    listJobs: () => listExportJobs(services.database),
  }
}

async function renderVideo() {
  await pressControl('Render video')
  await screen.findByText('Your video is ready')
}

/** The job waits in the background, so it is still running on return. */
async function startPausedRender() {
  const context = await openExport()
  await act(async () => context.controls.foreground.emit(false))
  await pressControl('Render video')
  await waitFor(() => expect(context.calls.encodings).toHaveLength(1))
  return context
}

async function incrementSlider(name: string) {
  await act(async () =>
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
  )
}

test('the estimate follows the settings', async () => {
  await openExport({ durationMs: 15_000 })
  await pressControl('60 fps', 'radio')
  expect(screen.getByText('1080 × 1920 · about 34 MB')).toBeTruthy()
})

test('the encoder receives the chosen settings', async () => {
  const { calls } = await openExport({ durationMs: 2_000 })
  await pressControl('16:9', 'radio')
  await pressControl('720p', 'radio')
  await incrementSlider('Start')
  await renderVideo()
  expect(calls.encodings).toMatchObject([
    {
      width: 1280,
      height: 720,
      fps: 30,
      appendedFrameCount: 30,
      audioRange: { startMs: 1_000, endMs: 2_000 },
    },
  ])
})

test('a ten-minute sound is trimmed to a tenth of a second', async () => {
  await openExport({ durationMs: 600_000 })
  await pressControl('End earlier')
  expect(screen.getByText('9:59.9')).toBeTruthy()
})

test('the ending is off until it is chosen', async () => {
  await openExport()
  expect(screen.getByText('1 s')).toBeTruthy()
  await pressControl('End on the sculpture', 'switch')
  expect(screen.getByText('4 s')).toBeTruthy()
})

test("the user's angle is offered if the Viewer had one", async () => {
  await openExport({}, { timeMs: 0, angle: { yaw: 1, pitch: 0, zoom: 1 } })
  expect(
    screen.getByRole('switch', { name: 'Use my angle', checked: false })
  ).toBeTruthy()
})

test('music explains why it has no subtitles', async () => {
  await openExport({ content: 'music' })
  expect(screen.getByText('There’s no speech in this sound.')).toBeTruthy()
})

test('the preview plays from the start of the trim and stops at its end', async () => {
  const { calls, controls } = await openExport({ durationMs: 4_000 })
  await incrementSlider('Start')
  await pressControl('End earlier')
  await pressControl('Play preview')
  expect(calls.playbacks[0]).toMatchObject({
    isPlaying: true,
    positionMs: 1_000,
  })
  await act(async () => controls.audioClock.emit(2_950))
  await screen.findByRole('button', { name: 'Play preview' })
  expect(calls.playbacks[0].isPlaying).toBe(false)
})

test('Save to Photos saves the video', async () => {
  const { calls } = await openExport()
  await renderVideo()
  await pressControl('Save to Photos')
  expect(calls.savedMedia).toEqual([
    { path: calls.encodings[0].outputPath, mediaType: 'video' },
  ])
  expect(screen.getByText('Saved to Photos')).toBeTruthy()
})

test('with Photos denied, Settings and Share are offered', async () => {
  const { calls, controls } = await openExport()
  controls.permissions.photos = false
  await renderVideo()
  await pressControl('Save to Photos')
  expect(screen.getByText(/isn’t allowed to add to your photos/)).toBeTruthy()
  await pressControl('Open Settings')
  await pressControl('Share')
  expect(calls).toMatchObject({
    openedSettingsCount: 1,
    savedMedia: [],
    sharedFiles: [{ mimeType: 'video/mp4' }],
  })
})

test('the sound plays after an export has finished', async () => {
  const { calls } = await openExport()
  await renderVideo()
  await pressControl('Play preview')
  expect(calls.playbacks.at(-1)?.isPlaying).toBe(true)
})

test('the last video can still be shared from the editor', async () => {
  const { calls } = await openExport()
  await renderVideo()
  await pressControl('Edit')
  await pressControl('Your last video')
  await pressControl('Share')
  expect(calls.sharedFiles[0].path).toBe(calls.encodings[0].outputPath)
})

test('the sound plays after a confirmed cancel', async () => {
  const { calls, controls, listJobs } = await startPausedRender()
  await pressControl('Cancel')
  await pressControl('Stop')
  await act(async () => controls.foreground.emit(true))
  await pressControl('Play preview')
  expect(listJobs()).toMatchObject([{ state: 'cancelled' }])
  expect(calls.playbacks.at(-1)?.isPlaying).toBe(true)
})

test('going back can be declined while rendering', async () => {
  const { listJobs } = await startPausedRender()
  await pressControl('Back')
  await pressControl('Keep rendering')
  expect(listJobs()).toMatchObject([{ state: 'rendering' }])
})

test('a confirmed back action cancels the job', async () => {
  const { navigation, listJobs } = await startPausedRender()
  await pressControl('Back')
  await pressControl('Stop')
  await waitFor(() =>
    expect(listJobs()).toMatchObject([{ state: 'cancelled' }])
  )
  expect(navigation.getCurrentRoute()?.name).toBe('Library')
})

test('low storage names the space that is needed', async () => {
  const { controls } = await openExport({ durationMs: 20_000 })
  controls.freeByteCount = 40e6
  await pressControl('Render video')
  expect(await screen.findByText(/needs 46 MB of free space/)).toBeTruthy()
})

test('an unsupported setting offers a lower one', async () => {
  const { calls, controls } = await openExport()
  controls.failures.videoEncoder = 'encoder_unsupported'
  await pressControl('Render video')
  await screen.findByText('Try a lower setting')
  controls.failures = {}
  await pressControl('Render at 720p, 30 fps')
  await screen.findByText(/720 × 1280 · 30 fps/)
  expect(calls.encodings).toMatchObject([{ width: 720, fps: 30 }])
})

test('an interruption is explained', async () => {
  const { controls } = await openExport()
  controls.failures.videoEncoder = 'interrupted'
  await pressControl('Render video')
  expect(await screen.findByText('Rendering was interrupted')).toBeTruthy()
})

test('a still is saved as a photo', async () => {
  const { calls } = await openExport()
  await pressControl('Still')
  await pressControl('Finished sculpture', 'radio')
  await pressControl('Save to Photos')
  await screen.findByText('Saved to Photos')
  expect(calls.savedMedia).toEqual([
    { path: expect.stringMatching(/Kitchen talk\.png$/), mediaType: 'photo' },
  ])
})
