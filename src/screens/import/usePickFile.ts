import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'

import type { RootNavigation } from '@/navigation/routes'
import { useServices } from '@/services/ServicesContext'

/** Returns a function that opens the system picker and then the Import screen. */
export function usePickFile(method: 'push' | 'replace'): () => void {
  const navigation = useNavigation<RootNavigation>()
  const { externalFiles } = useServices()
  const isPickerOpen = useRef(false)

  async function pickFile(): Promise<void> {
    if (isPickerOpen.current) return
    isPickerOpen.current = true
    const selection = await externalFiles.pickFile()
    isPickerOpen.current = false
    if (selection.ok || selection.errorCode !== 'cancelled') {
      navigation[method]('Import', { selection })
    }
  }

  return () => void pickFile()
}
