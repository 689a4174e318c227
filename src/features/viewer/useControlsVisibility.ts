import { useCallback, useEffect, useState } from 'react'

export const HIDE_DELAY_MS = 4_000

export interface ControlsVisibility {
  areControlsVisible: boolean
  toggleControls(): void
}

/**
 * While `canHide` is true, the controls hide after `HIDE_DELAY_MS` or on a
 * toggle. They return on a toggle, and whenever `canHide` becomes false.
 */
export function useControlsVisibility(canHide: boolean): ControlsVisibility {
  const [isHidden, setIsHidden] = useState(false)
  if (isHidden && !canHide) setIsHidden(false)

  useEffect(() => {
    if (!canHide || isHidden) return
    const timer = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [canHide, isHidden])

  return {
    areControlsVisible: !isHidden,
    toggleControls: useCallback(() => setIsHidden((value) => !value), []),
  }
}
