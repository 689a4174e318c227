import { AudioManager, type SessionOptions } from 'react-native-audio-api'

import type { Unsubscribe } from '../task'

type AudioUse = 'playback' | 'recording'

const SESSION_OPTIONS: Record<AudioUse, SessionOptions> = {
  // This category plays while the silent switch is on.
  playback: { iosCategory: 'playback', iosMode: 'default' },
  recording: { iosCategory: 'record', iosMode: 'default' },
}

/** The latest user; an earlier one that stops later must not end its session. */
let currentOwner: object | null = null
let lastTransition: Promise<unknown> = Promise.resolve()

/** The library runs its own calls on thread pools, in no fixed order. */
function enqueueTransition(transition: () => Promise<void>): Promise<void> {
  const result = lastTransition.then(transition)
  lastTransition = result.catch(() => undefined)
  return result
}

/** Takes the iOS audio session or the Android audio focus, then runs `start`. */
export function startAudio(
  owner: object,
  use: AudioUse,
  start: () => Promise<void>
): Promise<void> {
  return enqueueTransition(async () => {
    currentOwner = owner
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[use])
    AudioManager.observeAudioInterruptions(
      // Exclusive focus also silences notification sounds.
      use === 'recording' ? 'gainTransientExclusive' : 'gain'
    )
    await AudioManager.setAudioSessionActivity(true)
    await start()
  })
}

/** Runs `stop`, then lets other apps resume their audio. */
export function stopAudio(
  owner: object,
  stop: () => Promise<unknown>
): Promise<void> {
  return enqueueTransition(async () => {
    await stop()
    if (currentOwner !== owner) return
    currentOwner = null
    AudioManager.observeAudioInterruptions(false)
    // This rejects during a call, when the system has already ended the session.
    await AudioManager.setAudioSessionActivity(false).catch(console.warn)
  })
}

/** Reports that a call or another app has taken the audio. */
export function subscribeToAudioLoss(listener: () => void): Unsubscribe {
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') listener()
    }
  )
  return () => subscription.remove()
}
