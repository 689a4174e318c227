import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import type { SheetName } from './components/sheets/ViewerSheet'

/**
 * Holds the name of the open sheet. Android's back action (`GO_BACK`) closes
 * the sheet; the header's arrow and the iOS swipe (`POP`) leave the screen.
 */
export function useSheet(): [
  SheetName | null,
  (name: SheetName | null) => void,
] {
  const navigation = useNavigation()
  const [sheetName, setSheetName] = useState<SheetName | null>(null)

  useEffect(() => {
    if (sheetName === null) return
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return
      event.preventDefault()
      setSheetName(null)
    })
  }, [navigation, sheetName])

  return [sheetName, setSheetName]
}
