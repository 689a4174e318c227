import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { program } from 'commander'
import { execa } from 'execa'
import { createProxyMiddleware } from 'http-proxy-middleware'

import { buildModuleExecutable } from '../node/cmakeBuild'
import { EXPO_ENVIRONMENT } from '../node/expoCli'
import { buildHostExecutable } from '../node/hostBuild'
import { PROJECT_ROOT } from '../node/projectPaths'
import { startPreviewServer } from '../preview/server/previewServer'
import { exitIfPrerequisiteIsMissing } from './prerequisites'

const METRO_POLL_INTERVAL_MS = 250

async function waitForMetro(metroUrl: string): Promise<void> {
  while (!(await fetch(`${metroUrl}/status`).catch(() => null))?.ok) {
    await setTimeout(METRO_POLL_INTERVAL_MS)
  }
}

const { port, metroPort } = program
  .name('npm run dev --')
  .description('Starts Metro for a phone and serves the browser preview.')
  .option('--port <number>', 'port of the preview', '8080')
  .option('--metro-port <number>', 'port of Metro', '8081')
  .parse()
  .opts<{ port: string; metroPort: string }>()

exitIfPrerequisiteIsMissing()
await execa({ stdio: 'inherit' })`npm run -s prepare-models`
console.log('Building the host executables…')
await buildHostExecutable()
await buildModuleExecutable('media')

const metroUrl = `http://localhost:${metroPort}`
const server = await startPreviewServer({
  port: Number(port),
  dataDirectory: join(PROJECT_ROOT, '.cache/preview'),
  serveBundle: createProxyMiddleware({ target: metroUrl }),
}).catch((error: Error) =>
  program.error(
    `The preview cannot start (${error.message}); pass another --port.`
  )
)

void execa({
  preferLocal: true,
  stdio: 'inherit',
  reject: false,
  env: EXPO_ENVIRONMENT,
})`expo start --dev-client --scheme phonolith --port ${metroPort}`.then(
  ({ exitCode }) => process.exit(exitCode ?? 1)
)

await waitForMetro(metroUrl)
console.log(`\nPreview: ${server.url}\nMetro, for a phone: ${metroUrl}\n`)
