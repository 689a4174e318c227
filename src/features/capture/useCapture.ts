import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { useAppInstance } from '../launch/appInstance'
import { createCaptureSession, type CaptureSession } from './captureSession'
import type { CaptureState } from './captureState'

/** Starts recording on mount. Unmounting keeps what was recorded. */
export function useCapture(): { state: CaptureState; session: CaptureSession } {
  const app = useAppInstance()
  const [session] = useState(() => createCaptureSession(app))
  useEffect(() => {
    void session.start()
    return () => void session.stop()
  }, [session])
  return { state: useStore(session.store), session }
}
