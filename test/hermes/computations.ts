/** Runs in both Node and the Hermes VM. */
import { findClimaxMs } from '@/analysis/climax'
import { pickOnsets } from '@/analysis/onsets'
import { findPhrases, splitPhrasesBySpeaker } from '@/analysis/phrases'
import { createVoiceProfiles } from '@/analysis/profiles/createVoiceProfiles'
import { breakLines } from '@/analysis/transcript/breakLines'
import { SCENE_STYLES } from '@/domain/viewState'
import { getDirectorCamera } from '@/rendering/director'
import { createRenderer } from '@/rendering/draw/renderer'
import type { Scene } from '@/rendering/scene'
import type { Visualization } from '@/rendering/visualization'

import { createStubSkia } from '../../dev/bench/hermes/stubSkia'
import { createSoundAnalysis } from '../../dev/fakes/soundAnalysis'
import { createScene, getSceneData } from '../support/scenes'

declare function print(line: string): void

const MAX_SAMPLE_COUNT = 48
const CAMERA_INTERVAL_MS = 70

const dialogue = createSoundAnalysis({ durationMs: 30_000 })
const meeting = createSoundAnalysis({ durationMs: 60_000, speakerCount: 4 })
const music = createSoundAnalysis({ durationMs: 10_000, content: 'music' })

function countSkiaCalls(scene: Scene, timeMs: number): number {
  const { skia, canvas, fonts, getCallCount } = createStubSkia()
  createRenderer(skia, fonts).drawFrame(
    canvas,
    scene,
    timeMs,
    getDirectorCamera(scene, timeMs),
    {
      viewport: { width: 360, height: 640 },
      grain: 0.2,
      bloom: 0.5,
    }
  )
  return getCallCount()
}

function describeScene(scene: Scene): unknown {
  return {
    data: getSceneData(scene),
    skiaCallCount: countSkiaCalls(scene, scene.durationMs / 2),
  }
}

export function listComputations(
  visualizations: Visualization[]
): [name: string, compute: () => unknown][] {
  const { frames, segments, transcript } = meeting
  const computations: Record<string, () => unknown> = {
    onsets: () => pickOnsets(frames),
    phrases: () => splitPhrasesBySpeaker(findPhrases(frames), segments),
    climax: () => findClimaxMs(frames),
    'voice profiles': () => [dialogue, meeting, music].map(createVoiceProfiles),
    'line breaking': () =>
      breakLines(
        transcript.lines.flatMap((line) => line.words),
        segments
      ),
    director() {
      const scene = createScene(visualizations[0], dialogue)
      return Array.from(
        { length: scene.durationMs / CAMERA_INTERVAL_MS },
        (_, index) => getDirectorCamera(scene, index * CAMERA_INTERVAL_MS)
      )
    },
  }
  for (const visualization of visualizations) {
    for (const style of SCENE_STYLES) {
      computations[`${visualization.id} in the ${style} style`] = () =>
        describeScene(
          createScene(visualization, dialogue, { style, layer: music })
        )
    }
  }
  return Object.entries(computations)
}

/** Packed colors are split into bytes, so that a tolerance applies to each channel. */
function sampleArray(array: Float32Array | Uint32Array): unknown {
  const stride = Math.ceil(array.length / MAX_SAMPLE_COUNT) | 1
  const samples = []
  for (let index = 0; index < array.length; index += stride) {
    const value = array[index]
    samples.push(
      array instanceof Uint32Array
        ? [0, 8, 16, 24].map((shift) => (value >>> shift) & 255)
        : value
    )
  }
  return { length: array.length, samples }
}

/** JSON with a sample of each typed array, and without a scene's input sound. */
export function serializeResult(result: unknown): string {
  return JSON.stringify(result, (key, value) => {
    if (key === 'sound') return undefined
    return ArrayBuffer.isView(value)
      ? sampleArray(value as Float32Array)
      : value
  })
}

/** Prints one line for each computation: its result, or the error that it threw. */
export function printResults(visualizations: Visualization[]): void {
  for (const [, compute] of listComputations(visualizations)) {
    try {
      print(serializeResult(compute()))
    } catch (error) {
      print(serializeResult({ error: (error as Error).stack }))
    }
  }
}
