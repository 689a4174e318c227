type GestureCallback = (event: object) => void

const callbacksByTestId = new Map<string, Record<string, GestureCallback>>()

/** A builder that accepts every option and records the `on...` callbacks. */
export function createGestureBuilder(): object {
  const callbacks: Record<string, GestureCallback> = {}
  const builder: object = new Proxy(callbacks, {
    get: (_, name) =>
      typeof name === 'symbol'
        ? undefined
        : (argument: string & GestureCallback) => {
            if (name === 'withTestId')
              callbacksByTestId.set(argument, callbacks)
            if (name.startsWith('on')) callbacks[name] = argument
            return builder
          },
  })
  return builder
}

/**
 * Runs one whole gesture, with a single `event`, on the latest gesture built
 * `withTestId(testId)`. Call it inside `act`.
 */
export function performGesture(testId: string, event: object = {}): void {
  const callbacks = callbacksByTestId.get(testId)
  if (!callbacks) throw new Error(`No gesture has testId "${testId}"`)
  for (const phase of [
    'Begin',
    'Start',
    'Update',
    'Change',
    'End',
    'Finalize',
  ]) {
    callbacks[`on${phase}`]?.(event)
  }
}
