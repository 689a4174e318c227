import { writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

import { execa } from 'execa'

import type { VisualizationId } from '@/domain/viewState'

import { bundleWithVisualizations } from '../render/bundle'

const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}
/** This VM has no `console` or `Intl`, and i18next logs that for each plural. */
const CONSOLE_STUB = 'var console = {};'
/** React Native's Hermes has had `at` since 0.71; this VM is from 0.70. */
const ARRAY_AT_POLYFILL = `Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index] },
});`

const requireModule = createRequire(import.meta.url)
const hermesPath = join(
  dirname(requireModule.resolve('hermes-engine-cli/package.json')),
  HERMES_DIRECTORIES[process.platform] ?? '',
  'hermes'
)

export interface HermesProgram {
  /** Relative to the project's root. */
  modulePath: string
  /** An export of the module that takes the visualizations. */
  functionName: string
  visualizationIds: VisualizationId[]
  /** Receives the bundled script. */
  scriptDirectory: string
  /** ES5 source that runs first, to define globals. */
  prelude?: string
}

/** This Hermes VM predates classes and block scoping. */
function transpileForHermes(source: string): string {
  return requireModule('@babel/core').transformSync(source, {
    configFile: false,
    compact: true,
    plugins: [
      '@babel/plugin-transform-classes',
      '@babel/plugin-transform-block-scoping',
    ],
  }).code
}

/** Runs a function in the Hermes VM, and yields each line that it prints. */
export async function* runInHermes({
  modulePath,
  functionName,
  visualizationIds,
  scriptDirectory,
  prelude = '',
}: HermesProgram): AsyncGenerator<string> {
  const source = await bundleWithVisualizations(
    modulePath,
    functionName,
    visualizationIds,
    { target: 'es2016' }
  )
  const scriptPath = join(scriptDirectory, `${functionName}.js`)
  await writeFile(
    scriptPath,
    CONSOLE_STUB + ARRAY_AT_POLYFILL + prelude + transpileForHermes(source)
  )
  yield* execa(hermesPath, ['-O', '-w', scriptPath], {
    buffer: { stdout: false },
  })
}
