import { act, screen, userEvent } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { seedLibrary } from '../../../dev/fakes/seedLibrary'
import { renderScreen } from '../../../test/support/renderScreen'
import { getButton } from '../../../test/support/screenControls'
import { createExampleAssets } from '../../../test/support/testApp'
import { LibraryScreen } from './LibraryScreen'

async function renderLibrary(titles: string[] = []) {
  const services = await createFakeServices()
  services.bundledAssets = createExampleAssets(services.fileSystem, ['music'])
  await seedLibrary(
    services,
    titles.map((title) => ({ title, durationMs: 2_000 }))
  )
  const { navigation } = await renderScreen(services, 'Library', LibraryScreen)
  return { controls: services.controls, navigation }
}

async function searchFor(query: string) {
  await userEvent.press(getButton('Search'))
  await userEvent.paste(screen.getByPlaceholderText(/Titles/), query)
}

describe('LibraryScreen', () => {
  it('shows the empty state while it holds only examples', async () => {
    await renderLibrary()

    expect(screen.getByText('No sounds yet')).toBeOnTheScreen()
  })

  it('opens a ready sound in the Viewer', async () => {
    const { navigation } = await renderLibrary(['Harbor'])

    await userEvent.press(getButton(/^Harbor/))

    expect(navigation.getCurrentRoute()?.name).toBe('Viewer')
  })

  it('renames a sound from its long-press menu', async () => {
    await renderLibrary(['Harbor'])

    await userEvent.longPress(getButton(/^Harbor/))
    await userEvent.press(getButton('Rename'))
    await userEvent.paste(screen.getByDisplayValue('Harbor'), 'Quay')
    await userEvent.press(getButton('Save'))

    expect(getButton(/^Quay/)).toBeOnTheScreen()
  })

  it('deletes a sound after a confirmation', async () => {
    await renderLibrary(['Harbor'])

    await userEvent.longPress(getButton(/^Harbor/))
    await userEvent.press(getButton('Delete'))
    await userEvent.press(getButton('Delete'))

    expect(await screen.findByText('No sounds yet')).toBeOnTheScreen()
  })

  it('keeps a sound when its deletion is cancelled', async () => {
    await renderLibrary(['Harbor'])

    await userEvent.longPress(getButton(/^Harbor/))
    await userEvent.press(getButton('Delete'))
    await userEvent.press(getButton('Cancel'))

    expect(getButton(/^Harbor/)).toBeOnTheScreen()
  })

  it('has no menu for an example', async () => {
    await renderLibrary()

    await userEvent.longPress(getButton(/Example,/))

    expect(screen.queryByText('Delete')).toBeNull()
  })

  it('lists only the sounds that match the search', async () => {
    await renderLibrary(['Harbor', 'Kitchen'])

    await searchFor('kitch')

    expect(await screen.findByText('1 result')).toBeOnTheScreen()
    expect(screen.queryByText('Harbor')).toBeNull()
  })

  it('says so when the search finds nothing', async () => {
    await renderLibrary(['Harbor'])

    await searchFor('zzz')

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen()
  })

  it('stays open when the picker is dismissed', async () => {
    const { controls, navigation } = await renderLibrary()
    controls.pickedFile = null

    await userEvent.press(getButton('Import'))

    expect(navigation.getCurrentRoute()?.name).toBe('Library')
  })

  it('imports a file shared from another app', async () => {
    const { controls, navigation } = await renderLibrary()
    const file = { uri: 'content://memos/1', name: 'Memo.m4a' }

    act(() => controls.sharedFile.emit(file))

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Import',
      params: { selection: { value: file } },
    })
  })
})
