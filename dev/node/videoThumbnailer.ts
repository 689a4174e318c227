import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { execa } from 'execa'

import { createFailure, createSuccess } from '@/domain/result'
import type { VideoThumbnailer } from '@/services/media'

import {
  createInputArguments,
  FFMPEG_LOG_ARGUMENTS,
  formatFileArgument,
} from './ffmpeg'

const SCALE_FILTER = 'scale=720:720:force_original_aspect_ratio=decrease'

export function createVideoThumbnailer(): VideoThumbnailer {
  return {
    async writeThumbnail({ sourceUri, timeMs, outputPath }) {
      const { failed, stderr } = await execa({
        reject: false,
      })`ffmpeg -nostdin ${FFMPEG_LOG_ARGUMENTS} -y
        -ss ${timeMs}ms ${createInputArguments(fileURLToPath(sourceUri))}
        -frames:v 1 -vf ${SCALE_FILTER} -q:v 3 -f mjpeg ${formatFileArgument(outputPath)}`
      return failed || !existsSync(outputPath)
        ? createFailure('damaged_file', stderr)
        : createSuccess(undefined)
    },
  }
}
