import { act, render, waitFor } from '@testing-library/react-native'
import { expect } from 'vitest'

import { App } from '@/App'
import { createAppInstance } from '@/features/launch/appInstance'

import type { FakeServices } from '../../dev/fakes/fakeServices'

/** Renders the whole app and resolves after its splash screen is hidden. */
export async function renderApp(
  services: FakeServices,
  app = createAppInstance(services)
): Promise<void> {
  services.controls.calls.isSplashScreenHidden = false
  render(<App app={app} />)
  await waitFor(() =>
    expect(services.controls.calls.isSplashScreenHidden).toBe(true)
  )
  await act(async () => {})
}
