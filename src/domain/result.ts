export const ERROR_CODES = [
  'cancelled',
  'interrupted',
  'too_long',
  'too_short',
  'no_audio_track',
  'unsupported_format',
  'empty_file',
  'damaged_file',
  'unreadable_file',
  'low_storage',
  'storage_failed',
  'microphone_unavailable',
  'analysis_failed',
  'diarization_failed',
  'speech_model_unavailable',
  'transcription_failed',
  'encoder_unsupported',
  'encoding_failed',
  'photo_save_failed',
] as const
export type ErrorCode = (typeof ERROR_CODES)[number]

export interface Success<Value> {
  ok: true
  value: Value
}

export interface Failure {
  ok: false
  errorCode: ErrorCode
  /** Technical detail for developers; never shown to users. */
  detail?: string
}

export type Result<Value = void> = Success<Value> | Failure

export function createSuccess<Value>(value: Value): Success<Value> {
  return { ok: true, value }
}

export function createFailure(errorCode: ErrorCode, detail?: string): Failure {
  return { ok: false, errorCode, detail }
}
