import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { dirname, join } from 'node:path'

import { describe, expect, it, onTestFinished } from 'vitest'

import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import {
  createDirectorySource,
  createDownloadSource,
  installModel,
} from './installModel'

const FILES = { README: 'A test model', 'am/final.mdl': 'weights' }
const CHECKSUMS = Object.entries(FILES)
  .map(
    ([path, content]) =>
      `${createHash('sha256').update(content).digest('hex')}  ${path}\n`
  )
  .join('')

async function serveFiles(files) {
  const server = createServer((request, response) => {
    const content = files[request.url.slice(1)]
    response.writeHead(content === undefined ? 404 : 200).end(content)
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close())
  return createDownloadSource(`http://127.0.0.1:${server.address().port}`)
}

async function createRequest(source) {
  const outputDirectory = join(await createTemporaryDirectory(), 'model')
  return { source, checksums: CHECKSUMS, outputDirectory }
}

function readWeights({ outputDirectory }) {
  return readFile(join(outputDirectory, 'am/final.mdl'), 'utf8')
}

describe('installModel', () => {
  it('downloads the model', async () => {
    const request = await createRequest(await serveFiles(FILES))
    await installModel(request)
    expect(await readWeights(request)).toBe('weights')
  })

  it('copies the model from a directory', async () => {
    const sourceDirectory = await createTemporaryDirectory()
    await mkdir(join(sourceDirectory, 'am'))
    for (const [path, content] of Object.entries(FILES)) {
      await writeFile(join(sourceDirectory, path), content)
    }
    const request = await createRequest(createDirectorySource(sourceDirectory))
    await installModel(request)
    expect(await readWeights(request)).toBe('weights')
  })

  it('needs no source when the model is current', async () => {
    const request = await createRequest(await serveFiles(FILES))
    await installModel(request)
    expect(
      await installModel({ ...request, source: await serveFiles({}) })
    ).toBe('current')
  })

  it('repairs a modified file', async () => {
    const request = await createRequest(await serveFiles(FILES))
    await installModel(request)
    await writeFile(join(request.outputDirectory, 'am/final.mdl'), 'modified')
    await installModel(request)
    expect(await readWeights(request)).toBe('weights')
  })

  it('names a file with the wrong checksum', async () => {
    const request = await createRequest(
      await serveFiles({ ...FILES, 'am/final.mdl': 'weig' })
    )
    await expect(installModel(request)).rejects.toThrow(
      'am/final.mdl does not have SHA-256'
    )
  })

  it('leaves only an empty directory after a failed download', async () => {
    const request = await createRequest(
      await serveFiles({ README: FILES.README })
    )
    await expect(installModel(request)).rejects.toThrow('status 404')
    expect(
      await readdir(dirname(request.outputDirectory), { recursive: true })
    ).toEqual(['model'])
  })
})
