import type { ErrorCode } from '@/domain/result'
import type { Services } from '@/services/Services'

import type { FakeSettings } from '../fakes/controls'
import type { PortableFakes } from '../fakes/portableFakes'
import type { SeededSound } from '../fakes/seedLibrary'
import {
  addUnsavedRecording,
  rejectDirectoryCreation,
  removeExamples,
  replaceFeaturesReading,
} from './storageScenarios'

export interface Scenario {
  /** The services that their fakes replace; the others stay real. */
  fakes?: (keyof PortableFakes)[]
  settings?: Partial<FakeSettings>
  /** Sounds that are in the library at launch. */
  sounds?: SeededSound[]
  /** Runs last before the launch, and returns the services for the app. */
  prepareServices?: (services: Services) => Services | Promise<Services>
}

const IMPORT_FAKES: Scenario['fakes'] = [
  'externalFiles',
  'audioDecoder',
  'audioAnalyzer',
  'diarizer',
  'transcriber',
]
const CAPTURE_FAKES: Scenario['fakes'] = [
  ...IMPORT_FAKES,
  'permissions',
  'audioRecorder',
]

function createImportRefusal(errorCode: ErrorCode): Scenario {
  return createImportScenario({ failures: { audioDecoder: errorCode } })
}

function createImportScenario(settings: Scenario['settings']): Scenario {
  return { fakes: IMPORT_FAKES, settings }
}

const DIALOGUE: SeededSound = {
  title: 'Kitchen conversation',
  durationMs: 60_000,
}
const FOUR_SPEAKERS: SeededSound = {
  title: 'Team meeting',
  durationMs: 90_000,
  speakerCount: 4,
}
const MONOLOGUE: SeededSound = { title: 'Morning note', speakerCount: 1 }
const MUSIC: SeededSound = {
  title: 'Piano sketch',
  durationMs: 45_000,
  content: 'music',
}

/** `?scenario=a,b` applies both `a` and `b`. */
export const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  dialogue: { sounds: [DIALOGUE] },
  'one-speaker': { sounds: [MONOLOGUE] },
  'four-speakers': { sounds: [FOUR_SPEAKERS] },
  music: { sounds: [MUSIC] },
  silence: { sounds: [{ title: 'Empty room', content: 'silence' }] },
  'ten-minutes': { sounds: [{ title: 'Long interview', durationMs: 600_000 }] },
  'several-sounds': { sounds: [MUSIC, MONOLOGUE, FOUR_SPEAKERS, DIALOGUE] },
  '200-sounds': {
    sounds: Array.from({ length: 200 }, (_, index) => ({
      title: `Voice memo ${index + 1}`,
      durationMs: 2000,
      speakerCount: 1 + (index % 4),
    })),
  },
  'long-titles': {
    sounds: [
      {
        title:
          'Sunday lunch with the whole family, on the terrace, before the storm came in',
      },
      {
        title: 'AUD-20260314-WA0007_final_edit_v2_normalized_copy',
        speakerCount: 4,
      },
      { title: '雨の日の台所での会話 🌧️ حديث في المطبخ' },
    ],
  },

  'no-examples': { prepareServices: removeExamples },
  'recovered-recording': { prepareServices: addUnsavedRecording },

  'launch-failure': { prepareServices: rejectDirectoryCreation },
  'sound-loading': {
    prepareServices: (services) =>
      replaceFeaturesReading(services, () => new Promise(() => {})),
  },
  'sound-damaged': {
    prepareServices: (services) =>
      replaceFeaturesReading(services, async () => new Uint8Array()),
  },

  'fake-input': { fakes: CAPTURE_FAKES, settings: { taskDurationMs: 400 } },
  'microphone-denied': {
    fakes: ['permissions'],
    settings: { permissions: { microphone: false, photos: true } },
  },
  'microphone-unavailable': {
    fakes: CAPTURE_FAKES,
    settings: { failures: { audioRecorder: 'microphone_unavailable' } },
  },
  'low-storage': { fakes: CAPTURE_FAKES, settings: { freeByteCount: 100_000 } },

  'import-too-long': createImportScenario({
    media: { durationMs: 660_000, hasVideo: false },
  }),
  'import-too-short': createImportScenario({
    media: { durationMs: 400, hasVideo: false },
  }),
  'import-no-audio-track': createImportRefusal('no_audio_track'),
  'import-unsupported-format': createImportRefusal('unsupported_format'),
  'import-empty-file': createImportRefusal('empty_file'),
  'import-damaged-file': createImportRefusal('damaged_file'),
  'import-unreadable-file': createImportRefusal('unreadable_file'),

  'slow-processing': createImportScenario({ taskDurationMs: 8000 }),
  'engine-failure': createImportScenario({
    failures: { diarizer: 'diarization_failed' },
  }),
  'speech-model-missing': createImportScenario({
    failures: { transcriber: 'speech_model_unavailable' },
  }),

  'fake-encoder': { fakes: ['videoEncoder'] },
  'encoder-unsupported': {
    fakes: ['videoEncoder'],
    settings: { failures: { videoEncoder: 'encoder_unsupported' } },
  },
  'photos-denied': {
    fakes: ['permissions'],
    settings: { permissions: { microphone: true, photos: false } },
  },
  'photo-save-failure': {
    fakes: ['photoLibrary'],
    settings: { failures: { photoLibrary: 'photo_save_failed' } },
  },
}
