import { createRequire } from 'node:module'

import { build, type BuildOptions } from 'esbuild'

import type { VisualizationId } from '@/domain/viewState'

import { PROJECT_ROOT } from '../node/projectPaths'

/** For a script that runs in Chromium with CanvasKit. */
export const PAGE_BUILD_OPTIONS = {
  define: { global: 'globalThis', __DEV__: 'false' },
  // CanvasKit requires these only under Node.
  external: ['fs', 'path', 'node:*'],
} satisfies BuildOptions

export const CANVASKIT_PATH = createRequire(import.meta.url).resolve(
  'canvaskit-wasm/bin/full/canvaskit.wasm'
)

/** A visualization's module and its export are both named like this. */
function getModuleName(id: VisualizationId): string {
  return id.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase())
}

/**
 * Bundles a script that calls `functionName` of `modulePath` with the
 * visualizations `ids`. No other visualization is compiled.
 */
export async function bundleWithVisualizations(
  modulePath: string,
  functionName: string,
  ids: VisualizationId[],
  options: BuildOptions = {}
): Promise<string> {
  const names = ids.map(getModuleName)
  const contents = [
    `import { ${functionName} } from './${modulePath}'`,
    ...names.map(
      (name) => `import { ${name} } from '@/rendering/visualizations/${name}'`
    ),
    `${functionName}([${names.join()}])`,
  ].join('\n')
  const { outputFiles } = await build({
    ...options,
    stdin: { contents, resolveDir: PROJECT_ROOT },
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    write: false,
    logLevel: 'silent',
  })
  return outputFiles[0].text
}
