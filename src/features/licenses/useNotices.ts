import { useEffect, useState } from 'react'

import { useServices } from '@/services/ServicesContext'

import { type Notices, NOTICES_PATH } from '@/features/licenses/noticesFormat'

type NoticesState =
  { status: 'loading' } | { status: 'failed' } | ({ status: 'ready' } & Notices)

/** Reads the bundled notices on mount, which keeps them out of the JavaScript bundle. */
export function useNotices(): { state: NoticesState; retry: () => void } {
  const { bundledAssets } = useServices()
  const [state, setState] = useState<NoticesState>({ status: 'loading' })
  const isLoading = state.status === 'loading'

  useEffect(() => {
    if (!isLoading) return
    bundledAssets
      .readAsset(NOTICES_PATH)
      .then((bytes) => JSON.parse(new TextDecoder().decode(bytes)) as Notices)
      .then((notices) => setState({ status: 'ready', ...notices }))
      .catch(() => setState({ status: 'failed' }))
  }, [bundledAssets, isLoading])

  return { state, retry: () => setState({ status: 'loading' }) }
}
