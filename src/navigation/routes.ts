import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

import type { Result } from '@/domain/result'
import type { StopReason } from '@/features/capture/captureState'
import type { Viewpoint } from '@/features/scene/userCamera'
import type { Notice } from '@/features/licenses/noticesFormat'
import type { ExternalFile } from '@/services/system'

export type RouteParameters = {
  Library: undefined
  Capture: undefined
  /** The outcome of the system picker, or a file shared from another app. */
  Import: { selection: Result<ExternalFile> }
  Processing: { soundId: string; stopReason?: StopReason }
  Viewer: { soundId: string }
  Voices: { soundId: string }
  Export: { soundId: string; viewpoint?: Viewpoint }
  Settings: undefined
  Licenses: undefined
  LicenseText: { notice: Notice; paragraphs: string[] }
}

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>

export type RootNavigation = NativeStackNavigationProp<RouteParameters>
