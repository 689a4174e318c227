import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ExternalFile } from '@/services/system'

export type RouteParameters = {
  Library: undefined
  Capture: undefined
  /** Without `file`, the screen opens the system picker. */
  Import: { file: ExternalFile } | undefined
  Processing: { soundId: string }
  Viewer: { soundId: string }
  Voices: { soundId: string }
  Export: { soundId: string }
  Settings: undefined
  Licenses: undefined
}

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>
