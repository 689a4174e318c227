import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native'

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

/** Waits for the button, then presses it with the events of a real touch. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }))
}

/** Presses a mounted control at once, so it also works under fake timers. */
export async function pressControl(
  name: string | RegExp,
  role = 'button'
): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })))
}

export async function emitLayout(
  element: ReturnType<typeof screen.getByRole>,
  width: number,
  height: number
): Promise<void> {
  await act(async () =>
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width, height } },
    })
  )
}
