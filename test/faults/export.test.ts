import { expect } from 'vitest'

import { exportVideo } from '@/features/export/exportVideo'
import { listStoredVideos } from '@/features/export/storedVideos'

import { createBlankGraphics } from '../../dev/fakes/blankGraphics'
import { STUB_FILE_BYTES } from '../../dev/fakes/codecs'
import { addExport } from '../support/exportFixture'
import { createVideoSource } from '../support/videoSource'
import { testFaults } from './faultSuite'

testFaults('exporting over an earlier video', {
  async prepare({ services }, soundId) {
    services.graphics = createBlankGraphics(services.graphics)
    await addExport(services, soundId)
  },
  runAction: (app, soundId) => exportVideo(app, createVideoSource(soundId)),
  async verify({ services }, { outcome }) {
    const videos = await listStoredVideos(services)
    const newByteCounts = videos
      .filter(({ path }) => path.endsWith('Interview.mp4'))
      .map(({ byteCount }) => byteCount)
    expect(newByteCounts).toEqual(outcome.ok ? [STUB_FILE_BYTES.length] : [])
    expect(videos).not.toEqual([])
  },
})
