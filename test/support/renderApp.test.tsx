import { screen, userEvent } from '@testing-library/react-native'
import { expect, test } from 'vitest'

import { SettingsScreen } from '@/screens/settings/SettingsScreen'

import { createFakeServices } from '../../dev/fakes/fakeServices'
import { seedLibrary } from '../../dev/fakes/seedLibrary'
import { renderApp } from './renderApp'
import { renderScreen } from './renderScreen'

test('renderApp shows a seeded sound in the Library', async () => {
  const services = await createFakeServices()
  await seedLibrary(services, [{ title: 'Harbor' }])

  await renderApp(services)

  expect(await screen.findByText('Harbor')).toBeOnTheScreen()
})

test('renderScreen puts the Library beneath the screen', async () => {
  const { navigation } = await renderScreen(
    await createFakeServices(),
    'Settings',
    SettingsScreen
  )

  await userEvent.press(screen.getByRole('button', { name: 'Back' }))

  expect(navigation.getCurrentRoute()?.name).toBe('Library')
})
