import { useEffect } from 'react'

import { useExitGuard } from '@/components/useExitGuard'

/** While mounted, the system's back action calls `onBack` and keeps the screen. */
export function useBackAction(onBack: () => void): void {
  const { isExitPending } = useExitGuard(true)
  useEffect(() => {
    if (isExitPending) onBack()
  }, [isExitPending, onBack])
}
