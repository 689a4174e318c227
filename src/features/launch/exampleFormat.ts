import { z } from 'zod'

import {
  storedAnalysisSchema,
  viewStateSchema,
  type StoredAnalysis,
} from '@/database/domainSchemas'

/** Each is a key under `titles:examples` and the name of an asset directory. */
export const EXAMPLE_NAMES = ['dialogue', 'solo', 'music'] as const
export type ExampleName = (typeof EXAMPLE_NAMES)[number]

export const EXAMPLE_MANIFEST_PATH = 'examples/manifest.json'

const FORMAT_VERSION = 1

const exampleSchema = z.object({
  name: z.enum(EXAMPLE_NAMES),
  /** Any change, such as a new content hash, reinstalls the example. */
  revision: z.string().min(1),
  sampleRate: z.int().positive(),
  viewState: viewStateSchema,
})

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** In display order. */
  examples: z.array(exampleSchema),
})

export type Example = z.infer<typeof exampleSchema>

/**
 * Paths for `BundledAssets`. The analysis is outside the manifest, which is
 * read at every launch.
 */
export function getExampleAssetPaths(
  name: ExampleName
): Record<'audio' | 'features' | 'analysis' | 'thumbnail', string> {
  return {
    audio: `examples/${name}/audio.wav`,
    features: `examples/${name}/features.bin`,
    analysis: `examples/${name}/analysis.json`,
    thumbnail: `examples/${name}/thumbnail.jpg`,
  }
}

function parseJson(bytes: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(bytes))
}

export function parseExampleManifest(bytes: Uint8Array): Example[] {
  return manifestSchema.parse(parseJson(bytes)).examples
}

export function serializeExampleManifest(examples: Example[]): string {
  return JSON.stringify(
    manifestSchema.parse({ formatVersion: FORMAT_VERSION, examples }),
    null,
    2
  )
}

export function parseExampleAnalysis(bytes: Uint8Array): StoredAnalysis {
  return storedAnalysisSchema.parse(parseJson(bytes))
}

/** Accepts a `SoundAnalysis` and omits its frames. */
export function serializeExampleAnalysis(analysis: StoredAnalysis): string {
  return JSON.stringify(storedAnalysisSchema.parse(analysis))
}
