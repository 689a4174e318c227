export const FFMPEG_LOG_ARGUMENTS = ['-hide_banner', '-loglevel', 'error']

/** Excludes playlists, which open other files, and pictures and text, which ffmpeg also "decodes". */
const MEDIA_FORMATS =
  'aac,ac3,aiff,amr,asf,au,avi,caf,eac3,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,w64,wav'

/** The prefix keeps a leading dash or a colon from being read as an option or a protocol. */
export function formatFileArgument(path: string): string {
  return `file:${path}`
}

/** The arguments that open a user's media file, for ffmpeg and ffprobe. */
export function createInputArguments(path: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    MEDIA_FORMATS,
    '-i',
    formatFileArgument(path),
  ]
}
