import type { AudioAnalyzer, Diarizer, Transcriber } from './engines'
import type {
  AudioDecoder,
  AudioPlayer,
  AudioRecorder,
  VideoEncoder,
  VideoThumbnailer,
} from './media'
import type {
  BundledAssets,
  Database,
  FileSystem,
  KeyValueStorage,
} from './storage'
import type {
  AppLifecycle,
  Display,
  ExternalFiles,
  Graphics,
  Haptics,
  Localization,
  Permissions,
  PhotoLibrary,
  ShareSheet,
  ViewCapturer,
} from './system'

/** Everything outside the app's own TypeScript; an entry point supplies it. */
export interface Services {
  audioAnalyzer: AudioAnalyzer
  diarizer: Diarizer
  transcriber: Transcriber
  videoEncoder: VideoEncoder

  audioDecoder: AudioDecoder
  audioRecorder: AudioRecorder
  audioPlayer: AudioPlayer
  videoThumbnailer: VideoThumbnailer

  database: Database
  fileSystem: FileSystem
  bundledAssets: BundledAssets
  preferenceStorage: KeyValueStorage

  appLifecycle: AppLifecycle
  display: Display
  externalFiles: ExternalFiles
  graphics: Graphics
  haptics: Haptics
  localization: Localization
  permissions: Permissions
  photoLibrary: PhotoLibrary
  shareSheet: ShareSheet
  viewCapturer: ViewCapturer
}
