import { build, type BuildOptions } from 'esbuild'

import type { VisualizationId } from '@/domain/viewState'

import { PROJECT_ROOT } from '../node/hostBuild'

/** A visualization's module and its export are both named like this. */
export function getModuleName(id: VisualizationId): string {
  return id.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase())
}

/**
 * Bundles a script that calls `functionName` of `modulePath` with the
 * visualizations `ids`. No other visualization is compiled, so an error in one
 * does not affect work on the rest.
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
