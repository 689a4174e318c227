import { join } from 'node:path'

import { execa } from 'execa'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'

import { generateToneFile, probeStreams } from '../support/mediaFiles'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { openPreview, pressControl } from './support/openPreview'

const HANDLE_WIDTH = 12
const SOUND_DURATION_SECONDS = 60

async function dragTrimHandle(
  page: Page,
  fromSeconds: number,
  toSeconds: number
) {
  const bar = (await page.getByTestId('trim-bar').boundingBox())!
  const getX = (seconds: number) =>
    bar.x +
    HANDLE_WIDTH +
    ((bar.width - 2 * HANDLE_WIDTH) * seconds) / SOUND_DURATION_SECONDS
  const y = bar.y + bar.height / 2
  await page.mouse.move(getX(fromSeconds), y)
  await page.mouse.down()
  await page.mouse.move(getX(toSeconds), y, { steps: 4 })
  await page.mouse.up()
}

test('a section trimmed with the handles is saved as an MP4', async () => {
  const { page } = await openPreview({ scenarios: ['dialogue'] })
  await page.getByText('Kitchen conversation').click()
  await pressControl(page, 'Pause')
  await pressControl(page, 'Export')

  await pressControl(page, '1:1', 'radio')
  await pressControl(page, '720p', 'radio')
  await dragTrimHandle(page, 0, 10)
  await dragTrimHandle(page, SOUND_DURATION_SECONDS, 5)
  await page.getByText('1 s', { exact: true }).waitFor()
  await pressControl(page, 'Render video')
  await page.getByText('Your video is ready').waitFor({ timeout: 180_000 })
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Save to Photos'),
  ])

  expect(await probeStreams(await download.path())).toMatchObject([
    {
      codec_name: 'h264',
      width: 720,
      height: 720,
      nb_frames: '30',
      avg_frame_rate: '30/1',
    },
    { codec_name: 'aac' },
  ])
})

async function runRenderCommand(trim: string) {
  const filePath = await generateToneFile('tone.flac', 2)
  const outputPath = join(await createTemporaryDirectory(), 'tone.mp4')
  const { exitCode, stdout, stderr } = await execa({
    reject: false,
  })`npm run -s render -- ${filePath}
    --output ${outputPath} --aspect 1:1 --resolution 720 --trim-ms ${trim}`
  return { exitCode, stdout, stderr, outputPath }
}

test('the render command writes the trimmed section with its audio', async () => {
  const { exitCode, stderr, outputPath } = await runRenderCommand('500:1500')
  expect(exitCode, stderr).toBe(0)
  expect(await probeStreams(outputPath)).toMatchObject([
    { width: 720, height: 720, nb_frames: '30' },
    { codec_name: 'aac' },
  ])
})

test('the render command refuses a section under a second', async () => {
  expect(await runRenderCommand('1500:9000')).toMatchObject({
    exitCode: 1,
    stdout: '{"errorCode":"too_short"}',
  })
})
