import type { ErrorCode } from '@/domain/result'
import type { EncodingRequest } from '@/services/media'
import type {
  ExternalFile,
  HapticEffect,
  PermissionName,
} from '@/services/system'

import { createEmitter, type Emitter } from './emitter'
import type { SoundContent } from './soundAnalysis'

export type FallibleService =
  | 'audioDecoder'
  | 'audioAnalyzer'
  | 'diarizer'
  | 'transcriber'
  | 'audioRecorder'
  | 'videoEncoder'
  | 'videoThumbnailer'
  | 'viewCapturer'
  | 'photoLibrary'

/** The state that the fakes read on every call; assign to it at any time. */
export interface FakeSettings {
  /** What the picker returns; null dismisses it. */
  pickedFile: ExternalFile | null
  /** What every external file decodes to. */
  media: { durationMs: number; hasVideo: boolean }
  /** What the engines find in every sound. */
  content: SoundContent
  speakerCount: number
  permissions: Record<PermissionName, boolean>
  freeByteCount: number
  /** A service with an entry resolves to that error code. */
  failures: Partial<Record<FallibleService, ErrorCode>>
  /** Duration of each call that reports progress. */
  taskDurationMs: number
}

/** What the app asked of the system, in order. */
interface RecordedCalls {
  requestedPermissions: PermissionName[]
  openedSettingsCount: number
  releasedFiles: ExternalFile[]
  savedMedia: { path: string; mediaType: 'photo' | 'video' }[]
  sharedFiles: { path: string; mimeType: string }[]
  sharedTexts: string[]
  hapticEffects: HapticEffect[]
  encodings: (EncodingRequest & { appendedFrameCount: number })[]
  playbacks: FakePlaybackState[]
  wakeLockCount: number
  isSplashScreenHidden: boolean
}

interface FakePlaybackState {
  wavPaths: string[]
  positionMs: number
  isPlaying: boolean
  isClosed: boolean
}

export interface FakeControls extends FakeSettings {
  calls: RecordedCalls
  /** Emits false when the app moves to the background. */
  foreground: Emitter<boolean>
  /** Emits a file that another app shares. */
  sharedFile: Emitter<ExternalFile>
  /** A call or unplugged headphones, for recordings and playbacks. */
  audioInterruption: Emitter<void>
  /** Emits elapsed milliseconds; recordings and playbacks advance only by it. */
  audioClock: Emitter<number>
}

export function createFakeControls(
  settings: Partial<FakeSettings> = {}
): FakeControls {
  return {
    pickedFile: { uri: 'file:///picked/Interview.m4a', name: 'Interview.m4a' },
    media: { durationMs: 20_000, hasVideo: false },
    content: 'speech',
    speakerCount: 2,
    permissions: { microphone: true, photos: true },
    freeByteCount: 32e9,
    failures: {},
    taskDurationMs: 0,
    ...settings,
    calls: {
      requestedPermissions: [],
      openedSettingsCount: 0,
      releasedFiles: [],
      savedMedia: [],
      sharedFiles: [],
      sharedTexts: [],
      hapticEffects: [],
      encodings: [],
      playbacks: [],
      wakeLockCount: 0,
      isSplashScreenHidden: false,
    },
    foreground: createEmitter(),
    sharedFile: createEmitter(),
    audioInterruption: createEmitter(),
    audioClock: createEmitter(),
  }
}
