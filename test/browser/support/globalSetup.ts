import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { execa } from 'execa'
import express from 'express'
import type { TestProject } from 'vitest/node'

import { EXPO_ENVIRONMENT } from '../../../dev/node/expoCli'
import { startPreviewServer } from '../../../dev/preview/server/previewServer'

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string
    previewDataDirectory: string
  }
}

async function buildBundle(outputDirectory: string): Promise<void> {
  const bundlePath = join(outputDirectory, 'dev/preview/index.bundle')
  await mkdir(dirname(bundlePath), { recursive: true })
  await execa({
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
  })`expo export:embed
    --platform web --dev false --minify false --entry-file dev/preview/index.ts
    --bundle-output ${bundlePath} --assets-dest ${outputDirectory}`
}

/** Builds one bundle and starts one server for all browser tests. */
export default async function startPreview(
  project: TestProject
): Promise<() => Promise<void>> {
  const directory = await mkdtemp(join(tmpdir(), 'phonolith-browser-'))
  const bundleDirectory = join(directory, 'bundle')
  const dataDirectory = join(directory, 'libraries')
  await buildBundle(bundleDirectory)
  const server = await startPreviewServer({
    port: 0,
    dataDirectory,
    serveBundle: express.static(bundleDirectory),
  })
  project.provide('previewUrl', server.url)
  project.provide('previewDataDirectory', dataDirectory)

  return async () => {
    await server.close()
    await rm(directory, { recursive: true, force: true, maxRetries: 3 })
  }
}
