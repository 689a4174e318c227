import type { Unsubscribe } from './task'

export interface QueuedEmitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe
  emit(value: Value): void
}

/** A value emitted while there is no listener waits for the next one. */
export function createQueuedEmitter<Value>(): QueuedEmitter<Value> {
  const listeners = new Set<(value: Value) => void>()
  const undeliveredValues: Value[] = []

  function deliverValues(): void {
    if (listeners.size === 0) return
    for (const value of undeliveredValues.splice(0)) {
      for (const listener of listeners) listener(value)
    }
  }

  return {
    subscribe(listener) {
      listeners.add(listener)
      deliverValues()
      return () => void listeners.delete(listener)
    },
    emit(value) {
      undeliveredValues.push(value)
      deliverValues()
    },
  }
}
