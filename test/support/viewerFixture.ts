import { act, screen, waitFor } from '@testing-library/react-native'
import { expect } from 'vitest'

import { ViewerScreen } from '@/screens/viewer/ViewerScreen'

import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/fakeServices'
import { type SeededSound, seedLibrary } from '../../dev/fakes/seedLibrary'
import { renderScreen } from './renderScreen'
import { readSound } from './testApp'

/** Opens the first of `sounds`, in a library without examples. */
export async function openViewer(
  sounds: SeededSound[] = [{ title: 'Kitchen talk' }],
  prepare?: (services: FakeServices, soundIds: string[]) => unknown
) {
  const services = await createFakeServices()
  const soundIds = await seedLibrary(services, sounds)
  await prepare?.(services, soundIds)
  const [soundId] = soundIds
  const { app, navigation } = await renderScreen(
    services,
    'Viewer',
    ViewerScreen,
    { soundId }
  )
  await waitFor(() =>
    expect(screen.queryByLabelText('Opening the sound')).toBeNull()
  )
  await act(async () => {})
  const { controls } = services
  return {
    app,
    controls,
    navigation,
    services,
    soundIds,
    /** The stored sound, as the next launch would load it. */
    readStoredSound: () => readSound(app, soundId),
    getOutput: () => controls.calls.playbacks.at(-1)!,
    advanceAudio: (elapsedMs: number) =>
      act(async () => controls.audioClock.emit(elapsedMs)),
  }
}
