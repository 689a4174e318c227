import { readFile } from 'node:fs/promises'
import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'

import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'
import { execa } from 'execa'
import { AccessibilityInfo, Image } from 'react-native'
import sharp from 'sharp'
import { beforeEach, expect, test, vi } from 'vitest'

import { listSounds } from '@/database/repositories/soundRepository'

import { createBlankGraphics } from '../../dev/fakes/blankGraphics'
import type { FakeServices } from '../../dev/fakes/fakeServices'
import { seedLibrary } from '../../dev/fakes/seedLibrary'
import { createBundledAssets } from '../../dev/node/bundledAssets'
import { resolveExamplePath } from '../../dev/node/examplePaths'
import { createNodeServices } from '../../dev/node/nodeServices'
import { generateMediaFile, probeStreams } from '../support/mediaFiles'
import { renderApp } from '../support/renderApp'
import { describeWithSpeechModel } from '../support/speechModel'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { listFiles } from '../support/testApp'
import { createClippedGraphics } from './support/clippedGraphics'

/** The middle of the last subtitle row of a 1080 x 1920 frame. */
const SUBTITLE_AREA = { x: 460, y: 1416, width: 160, height: 24 }
const MIN_TEXT_LUMA = 128

vi.setConfig({ testTimeout: 240_000 })

// With a screen reader the Viewer's controls never hide.
beforeEach(() => {
  vi.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true)
})

/** The real engines, codecs, files and examples. */
async function createServices() {
  const services = await createNodeServices(await createTemporaryDirectory())
  services.bundledAssets = createBundledAssets(services.fileSystem)
  return services
}

async function readLibrary({ database, fileSystem }: FakeServices) {
  return { sounds: listSounds(database), files: await listFiles(fileSystem) }
}

async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }))
}

async function importPath({ controls }: FakeServices, path: string) {
  controls.pickedFile = { uri: pathToFileURL(path).href, name: basename(path) }
  await pressControl('Import')
}

async function readUsedKilobytes() {
  await pressControl('Settings')
  const label = await screen.findByTestId('storage-used')
  await waitFor(() => expect(label).toHaveTextContent(/^[\d.]+ kB$/))
  const kilobytes = parseFloat(label.props.children)
  await pressControl('Back')
  return kilobytes
}

function stepSlider(name: string, actionName: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  }
}

/** The fraction of `SUBTITLE_AREA` that is as bright as text, over all frames. */
async function measureTextFraction(videoPath: string) {
  const { x, y, width, height } = SUBTITLE_AREA
  const { stdout: lumas } = await execa({
    encoding: 'buffer',
  })`ffmpeg -i ${videoPath}
    -vf crop=${width}:${height}:${x}:${y} -f rawvideo -pix_fmt gray -`
  return lumas.filter((luma) => luma > MIN_TEXT_LUMA).length / lumas.length
}

test('check 2: a denied microphone shows a settings link and creates no draft', async () => {
  const services = await createServices()
  services.controls.permissions.microphone = false
  await renderApp(services)
  const libraryBefore = await readLibrary(services)

  await pressControl('Record')
  await screen.findByText('The microphone is off')
  await pressControl('Open Settings')

  expect(services.controls.calls.openedSettingsCount).toBe(1)
  expect(await readLibrary(services)).toEqual(libraryBefore)
})

test('check 4: an 11-minute file is refused for its duration and the library is unchanged', async () => {
  const services = await createServices()
  await renderApp(services)
  const libraryBefore = await readLibrary(services)

  await importPath(
    services,
    await generateMediaFile(
      'Lecture.flac',
      '-f lavfi -i anullsrc=r=8000:cl=mono:d=660'
    )
  )

  expect(await screen.findByText(/up to ten minutes/)).toBeOnTheScreen()
  expect(await readLibrary(services)).toEqual(libraryBefore)
})

describeWithSpeechModel('video import', () => {
  test('check 5: a video with speech appears with a thumbnail and a transcript', async () => {
    const services = await createServices()
    await renderApp(services)

    await importPath(
      services,
      await generateMediaFile(
        'Clip.mp4',
        `-f lavfi -i color=red:size=64x64 -i ${resolveExamplePath('dialogue', 'audio')} -t 8`
      )
    )
    await pressControl('Transcript')
    expect(
      await screen.findByRole('button', { name: /little bird over the water/ })
    ).toBeOnTheScreen()

    await pressControl('Back')
    const tile = await screen.findByRole('button', { name: /^Clip, 0:08/ })
    const thumbnail = await readFile(
      new URL(tile.findByType(Image).props.source.uri)
    )
    const { dominant } = await sharp(thumbnail).stats()
    expect(dominant.r - dominant.g).toBeGreaterThan(200)
  })
})

test('check 6: a tap on the line at 0:42 seeks there and highlights it', async () => {
  const services = await createServices()
  await renderApp(services)
  await pressControl(/^Two voices/)
  await pressControl('Transcript')

  await pressControl(/, 0:42\./)

  const { positionMs } = services.controls.calls.playbacks.at(-1)!
  expect(Math.floor(positionMs / 1000)).toBe(42)
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    /, 0:42\./
  )
})

// The section is 0:10 to 0:11, because a longer one takes minutes without a GPU.
test('check 10: a 9:16, 1080p, 60 fps section with subtitles is saved to Photos', async () => {
  const services = await createServices()
  services.graphics = createClippedGraphics(services.graphics, SUBTITLE_AREA)
  await renderApp(services)
  await pressControl(/^Two voices/)
  await pressControl(/^Visualization/)
  await pressControl('Sound Rings', 'radio')
  await pressControl('Done')
  await pressControl('Export')

  for (const name of ['9:16', '1080p', '60 fps'])
    await pressControl(name, 'radio')
  stepSlider('Start', 'increment', 10)
  stepSlider('End', 'decrement', 44)
  expect(screen.getByRole('switch', { name: /^Subtitles/ })).toBeChecked()
  await pressControl('Render video')
  await pressControl('Save to Photos')

  await screen.findByText('Saved to Photos')
  const [{ path }] = services.controls.calls.savedMedia
  expect(await probeStreams(path)).toMatchObject([
    {
      codec_name: 'h264',
      width: 1080,
      height: 1920,
      avg_frame_rate: '60/1',
      duration: '1.000000',
    },
    { codec_name: 'aac' },
  ])
  expect(await measureTextFraction(path)).toBeGreaterThan(0.1)
})

test('check 11: denied Photos access is explained, and Share still offers the file', async () => {
  const services = await createServices()
  const { controls } = services
  services.graphics = createBlankGraphics(services.graphics)
  controls.permissions.photos = false
  await seedLibrary(services, [{ title: 'Memo', durationMs: 1_000 }])
  await renderApp(services)
  await pressControl(/^Memo/)
  await pressControl('Export')
  await pressControl('1:1', 'radio')
  await pressControl('720p', 'radio')
  await pressControl('Render video')

  await pressControl('Save to Photos')
  expect(
    await screen.findByText(/isn’t allowed to add to your photos/)
  ).toBeOnTheScreen()
  expect(controls.calls.savedMedia).toEqual([])

  await pressControl('Share')
  await waitFor(() => expect(controls.calls.sharedFiles).toHaveLength(1))
  expect(await probeStreams(controls.calls.sharedFiles[0].path)).toMatchObject([
    { codec_name: 'h264' },
    { codec_name: 'aac' },
  ])
})

test('check 12: a deleted sound disappears and the storage used drops', async () => {
  const services = await createServices()
  await seedLibrary(
    services,
    ['Harbor', 'Kitchen'].map((title) => ({ title, durationMs: 10_000 }))
  )
  await renderApp(services)
  const kilobytesBefore = await readUsedKilobytes()

  await userEvent.longPress(screen.getByRole('button', { name: /^Harbor/ }))
  await pressControl('Delete')
  await pressControl('Delete')

  await waitFor(() =>
    expect(screen.queryByText('Harbor')).not.toBeOnTheScreen()
  )
  expect((await readUsedKilobytes()) / kilobytesBefore).toBeCloseTo(0.5, 1)
})
