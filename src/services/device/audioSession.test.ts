import { beforeEach, expect, test, vi } from 'vitest'

import { startAudio, stopAudio } from './audioSession'

const session = vi.hoisted(() => ({ isActive: false, category: '' }))

vi.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions: () => {},
    setAudioSessionOptions: ({ iosCategory }: { iosCategory: string }) => {
      session.category = iosCategory
    },
    // As on iOS, deactivation takes longer than activation.
    setAudioSessionActivity: async (isActive: boolean) => {
      await new Promise((resolve) => setTimeout(resolve, isActive ? 0 : 10))
      session.isActive = isActive
    },
  },
}))

const player = {}
const recorder = {}
const doNothing = async () => {}

beforeEach(() => startAudio(player, 'playback', doNothing))

test('playback uses the category that ignores the silent switch', () => {
  expect(session).toEqual({ isActive: true, category: 'playback' })
})

test('the owner ends the session when it stops', async () => {
  await stopAudio(player, doNothing)
  expect(session.isActive).toBe(false)
})

test('a player that closes late does not end a recording', async () => {
  await startAudio(recorder, 'recording', doNothing)
  await stopAudio(player, doNothing)
  expect(session).toEqual({ isActive: true, category: 'record' })
})

test('a pause followed at once by play leaves the session active', async () => {
  await Promise.all([
    stopAudio(player, doNothing),
    startAudio(player, 'playback', doNothing),
  ])
  expect(session.isActive).toBe(true)
})

test('a failed start does not block later transitions', async () => {
  const start = startAudio(player, 'playback', () =>
    Promise.reject(new Error('busy'))
  )
  await expect(start).rejects.toThrow('busy')
  await stopAudio(player, doNothing)
  expect(session.isActive).toBe(false)
})
