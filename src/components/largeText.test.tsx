import { render, screen } from '@testing-library/react-native'
import { Dimensions, ScrollView } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { expect, it, onTestFinished } from 'vitest'

import { Button } from './Button'
import { Dialog } from './Dialog'
import { Icon } from './Icon'

function setFontScale(fontScale: number) {
  const window = Dimensions.get('window')
  Dimensions.set({ window: { ...window, fontScale } })
  onTestFinished(() => Dimensions.set({ window }))
}

it.each([
  [1, 1],
  [2, 0],
])(
  'at a font scale of %d, a button has %d icons',
  (fontScale, expectedCount) => {
    setFontScale(fontScale)

    render(<Button label="Record" icon="mic" onPress={() => {}} />)

    expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(expectedCount)
  }
)

it('keeps the actions of a dialog out of its scrolling content', () => {
  render(
    <SafeAreaProvider>
      <Dialog
        title="Delete?"
        onClose={() => {}}
        actions={<Button label="Delete" onPress={() => {}} />}
      />
    </SafeAreaProvider>
  )

  expect(screen.UNSAFE_getByType(ScrollView).findAllByType(Button)).toEqual([])
  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen()
})
